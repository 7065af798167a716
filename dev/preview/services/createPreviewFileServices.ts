import { FakeArchiver } from '../../fakes/FakeArchiver';
import { FakeFileSystem } from '../../fakes/FakeFileSystem';
import { PreviewDocumentPicker } from './PreviewDocumentPicker';
import { PreviewSharer } from './PreviewSharer';

export async function createPreviewFileServices() {
  const fileSystem = new FakeFileSystem();
  const getFileUrl = async (uri: string) =>
    fileSystem.hasFile(uri) ? URL.createObjectURL(new Blob([fileSystem.getBytes(uri)])) : uri;
  return {
    archiver: new FakeArchiver(fileSystem),
    documentPicker: new PreviewDocumentPicker(fileSystem),
    fileSystem,
    sharer: new PreviewSharer(getFileUrl),
  };
}
