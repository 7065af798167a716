import {
  appendFile,
  CachesDirectoryPath,
  copyFile,
  exists,
  getFSInfo,
  mkdir,
  moveFile,
  read,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { FileSystem } from '../services/FileSystem';

const TEMPORARY_ROOT_URI = `file://${CachesDirectoryPath}/temporary`;
const SHARED_COPIES_URI = `file://${CachesDirectoryPath}/shared`;
/** Small enough that decoding one chunk does not drop frames. */
const READ_CHUNK_BYTES = 256 * 1024;

async function deleteIfPresent(uri: string): Promise<void> {
  if (await exists(uri)) {
    await unlink(uri);
  }
}

async function getFileSize(uri: string): Promise<number> {
  return (await stat(uri)).size;
}

async function readBytes(uri: string): Promise<Uint8Array> {
  const bytes = new Uint8Array(await getFileSize(uri));
  for (let offset = 0; offset < bytes.length; offset += READ_CHUNK_BYTES) {
    const length = Math.min(READ_CHUNK_BYTES, bytes.length - offset);
    // The library's 'ascii' is Latin-1: one character for each byte.
    const chunk = await read(uri, length, offset, 'ascii');
    for (let index = 0; index < chunk.length; index++) {
      bytes[offset + index] = chunk.charCodeAt(index);
    }
  }
  return bytes;
}

export const phoneFileSystem: FileSystem = {
  async resetTemporaryDirectory(name) {
    const uri = `${TEMPORARY_ROOT_URI}/${name}`;
    await deleteIfPresent(uri);
    await mkdir(uri);
    return uri;
  },
  deleteTemporaryDirectory: name => deleteIfPresent(`${TEMPORARY_ROOT_URI}/${name}`),
  async clearTemporaryFiles() {
    await deleteIfPresent(TEMPORARY_ROOT_URI);
    await deleteIfPresent(SHARED_COPIES_URI);
  },
  createDirectory: uri => mkdir(uri),
  writeText: (uri, text) => writeFile(uri, text, 'utf8'),
  appendText: (uri, text) => appendFile(uri, text, 'utf8'),
  readText: uri => readFile(uri, 'utf8'),
  readBytes,
  copyFile: (sourceUri, destinationUri) => copyFile(sourceUri, destinationUri),
  moveDirectory: (sourceUri, destinationUri) => moveFile(sourceUri, destinationUri),
  getFileSize,
  getFreeSpace: async () => (await getFSInfo()).freeSpace,
};
