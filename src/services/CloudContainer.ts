export type CloudFileState = 'absent' | 'uploading' | 'uploaded' | 'failed';

/** The app's iCloud container, which mirrors photo files between the user's iOS devices. */
export interface CloudContainer {
  /** Copies the file at `sourcePath` into the container. Rejects when iCloud is unavailable. */
  uploadFile(fileName: string, sourcePath: string): Promise<void>;
  getFileState(fileName: string): Promise<CloudFileState>;
  /**
   * Downloads `fileName` and copies it to `destinationPath`. Resolves to false when the container
   * has no such file, and rejects when the download fails or times out.
   */
  downloadFile(fileName: string, destinationPath: string): Promise<boolean>;
  /** Resolves without effect when the container has no such file. */
  removeFile(fileName: string): Promise<void>;
  removeAllFiles(): Promise<void>;
}
