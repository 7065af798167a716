import { FakeArchiver } from '../../fakes/FakeArchiver';
import { PreviewDocumentPicker } from './PreviewDocumentPicker';
import { PreviewFileSystem } from './PreviewFileSystem';
import { PreviewSharer } from './PreviewSharer';

export async function createPreviewFileServices() {
  const fileSystem = new PreviewFileSystem();
  return {
    archiver: new FakeArchiver(fileSystem),
    documentPicker: new PreviewDocumentPicker(fileSystem),
    fileSystem,
    sharer: new PreviewSharer(async uri => fileSystem.getBrowserUrl(uri)),
  };
}
