import { FakeArchiver } from '../../fakes/FakeArchiver';
import { PreviewMediaStore } from './photos/PreviewMediaStore';
import { PreviewDocumentPicker } from './PreviewDocumentPicker';
import { PreviewFileSystem } from './PreviewFileSystem';
import { PreviewSharer } from './PreviewSharer';

/** On a phone, every service reads the same disk. The preview's photo store reads only URLs. */
function connectMediaStore(fileSystem: PreviewFileSystem): void {
  const { put } = PreviewMediaStore.prototype;
  PreviewMediaStore.prototype.put = function (photoId, localUri) {
    return put.call(this, photoId, fileSystem.getBrowserUrl(localUri));
  };
}

export async function createPreviewFileServices() {
  const fileSystem = new PreviewFileSystem();
  connectMediaStore(fileSystem);
  return {
    archiver: new FakeArchiver(fileSystem),
    documentPicker: new PreviewDocumentPicker(fileSystem),
    fileSystem,
    sharer: new PreviewSharer(async uri => fileSystem.getBrowserUrl(uri)),
  };
}
