import type { FileServices } from '../services/FileServices';
import { phoneArchiver } from './phoneArchiver';
import { phoneDocumentPicker } from './phoneDocumentPicker';
import { phoneFileSystem } from './phoneFileSystem';

export function createFileServices(): FileServices {
  return {
    archiver: phoneArchiver,
    documentPicker: phoneDocumentPicker,
    fileSystem: phoneFileSystem,
  };
}
