import type { FileServices } from '../services/FileServices';

export function createFileServices(): FileServices {
  return {};
}
