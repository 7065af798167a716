/** Each job has one temporary directory, so its next run replaces what the last one left. */
export type TemporaryDirectoryName = 'export' | 'pickedDocument' | 'backup' | 'restore';

/**
 * Temporary files. A URI is a directory's URI followed by `/` and names, none percent-encoded.
 * Text is UTF-8.
 */
export interface FileSystem {
  /** Returns the URI of the directory, which exists and is empty. */
  resetTemporaryDirectory(name: TemporaryDirectoryName): Promise<string>;
  /** Does nothing if the directory is absent. */
  deleteTemporaryDirectory(name: TemporaryDirectoryName): Promise<void>;
  /** Deletes every temporary directory and the share sheet's copies. */
  clearTemporaryFiles(): Promise<void>;
  createDirectory(uri: string): Promise<void>;
  writeText(uri: string, text: string): Promise<void>;
  appendText(uri: string, text: string): Promise<void>;
  readText(uri: string): Promise<string>;
  readBytes(uri: string): Promise<Uint8Array>;
  copyFile(sourceUri: string, destinationUri: string): Promise<void>;
  moveDirectory(sourceUri: string, destinationUri: string): Promise<void>;
  /** Returns bytes. */
  getFileSize(uri: string): Promise<number>;
  /** Returns the bytes available to temporary files. */
  getFreeSpace(): Promise<number>;
}
