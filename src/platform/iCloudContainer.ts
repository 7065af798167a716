import type { CloudContainer } from '../services/CloudContainer';
import NativeCloudContainerIOS from './specs/NativeCloudContainerIOS';

export const DOWNLOAD_POLL_INTERVAL_MS = 500;
export const DOWNLOAD_TIMEOUT_MS = 30_000;

function getNativeContainer() {
  if (!NativeCloudContainerIOS) {
    throw new Error('The iCloud container is available only on iOS');
  }
  return NativeCloudContainerIOS;
}

async function waitUntilDownloaded(fileName: string): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < DOWNLOAD_TIMEOUT_MS; elapsedMs += DOWNLOAD_POLL_INTERVAL_MS) {
    await new Promise<void>(resolve => setTimeout(resolve, DOWNLOAD_POLL_INTERVAL_MS));
    const status = await getNativeContainer().getFileStatus(fileName);
    if (status?.isDownloaded) {
      return;
    }
    if (status?.downloadError) {
      throw new Error(`Download of "${fileName}" failed: ${status.downloadError}`);
    }
  }
  throw new Error(`Download of "${fileName}" timed out after ${DOWNLOAD_TIMEOUT_MS} ms`);
}

/** iOS only: on Android every method rejects. */
export const iCloudContainer: CloudContainer = {
  async uploadFile(fileName, sourcePath) {
    await getNativeContainer().copyToContainer(fileName, sourcePath);
  },

  async getFileState(fileName) {
    const status = await getNativeContainer().getFileStatus(fileName);
    if (!status) {
      return 'absent';
    }
    // A file that is not downloaded is a placeholder for one that iCloud already holds.
    if (status.isUploaded || !status.isDownloaded) {
      return 'uploaded';
    }
    return status.uploadError ? 'failed' : 'uploading';
  },

  async downloadFile(fileName, destinationPath) {
    const container = getNativeContainer();
    const status = await container.getFileStatus(fileName);
    if (!status) {
      return false;
    }
    if (!status.isDownloaded) {
      await container.startDownload(fileName);
      await waitUntilDownloaded(fileName);
    }
    await container.copyFromContainer(fileName, destinationPath);
    return true;
  },

  async removeFile(fileName) {
    const container = getNativeContainer();
    if (await container.getFileStatus(fileName)) {
      await container.removeFile(fileName);
    }
  },

  async removeAllFiles() {
    await getNativeContainer().removeAllFiles();
  },
};
