import { DiskFileStorage } from './DiskFileStorage';
import { FakeArchiver } from './FakeArchiver';
import { FakeDocumentPicker } from './FakeDocumentPicker';
import { FakeFileSystem } from './FakeFileSystem';

export function createFileFakes() {
  const fileSystem = new FakeFileSystem(new DiskFileStorage());
  return {
    archiver: new FakeArchiver(fileSystem),
    documentPicker: new FakeDocumentPicker(fileSystem),
    fileSystem,
  };
}
