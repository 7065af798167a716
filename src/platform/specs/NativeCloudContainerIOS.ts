import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type CloudFileStatus = {
  isUploaded: boolean;
  isDownloaded: boolean;
  uploadError: string | null;
  downloadError: string | null;
};

/** Every method rejects when iCloud Drive is unavailable. */
export interface Spec extends TurboModule {
  /** Resolves to null when the container has neither the file nor a placeholder for it. */
  getFileStatus(fileName: string): Promise<CloudFileStatus | null>;
  copyToContainer(fileName: string, sourcePath: string): Promise<void>;
  copyFromContainer(fileName: string, destinationPath: string): Promise<void>;
  /** Resolves when the download has started, not when it has finished. */
  startDownload(fileName: string): Promise<void>;
  removeFile(fileName: string): Promise<void>;
  removeAllFiles(): Promise<void>;
}

export default TurboModuleRegistry.get<Spec>('SniplingCloudContainerIOS');
