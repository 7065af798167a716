import type { Archiver } from './Archiver';
import type { DocumentPicker } from './DocumentPicker';
import type { FileSystem } from './FileSystem';

export interface FileServices {
  archiver: Archiver;
  documentPicker: DocumentPicker;
  fileSystem: FileSystem;
}
