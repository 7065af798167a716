import {
  DOWNLOAD_POLL_INTERVAL_MS,
  DOWNLOAD_TIMEOUT_MS,
  iCloudContainer,
} from '../iCloudContainer';
import * as containerSpec from '../specs/NativeCloudContainerIOS';

jest.mock('../specs/NativeCloudContainerIOS', () => ({ __esModule: true, default: null }));

const nativeContainer = {
  getFileStatus: jest.fn<Promise<containerSpec.CloudFileStatus | null>, [string]>(),
  copyToContainer: jest.fn(),
  copyFromContainer: jest.fn(),
  startDownload: jest.fn(),
  removeFile: jest.fn(),
  removeAllFiles: jest.fn(),
};
const localFile = { isUploaded: false, isDownloaded: true, uploadError: null, downloadError: null };
const uploadedFile = { ...localFile, isUploaded: true };
const placeholder = { ...localFile, isDownloaded: false };

const operations = Object.entries({
  uploadFile: () => iCloudContainer.uploadFile('a.jpg', '/photos/a.jpg'),
  getFileState: () => iCloudContainer.getFileState('a.jpg'),
  downloadFile: () => iCloudContainer.downloadFile('a.jpg', '/photos/a.jpg'),
  removeFile: () => iCloudContainer.removeFile('a.jpg'),
  removeAllFiles: () => iCloudContainer.removeAllFiles(),
});

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  jest.replaceProperty(containerSpec, 'default', nativeContainer);
});

afterEach(() => jest.useRealTimers());

it.each(operations)('%s rejects on Android, where the module is absent', async (_name, run) => {
  jest.replaceProperty(containerSpec, 'default', null);
  await expect(run()).rejects.toThrow('only on iOS');
});

it.each(operations)('%s rejects when iCloud is unavailable', async (_name, run) => {
  for (const method of Object.values<jest.Mock>(nativeContainer)) {
    method.mockRejectedValue(new Error('The container is unavailable'));
  }
  await expect(run()).rejects.toThrow('unavailable');
});

it('uploads a file by copying it into the container', async () => {
  await iCloudContainer.uploadFile('a.jpg', '/photos/a.jpg');
  expect(nativeContainer.copyToContainer).toHaveBeenCalledWith('a.jpg', '/photos/a.jpg');
});

it.each([
  ['a missing file', 'absent', null],
  ['a file that only this device has', 'uploading', localFile],
  ['a file with an upload error', 'failed', { ...localFile, uploadError: 'Quota exceeded' }],
  ['an uploaded file', 'uploaded', uploadedFile],
  ['a placeholder', 'uploaded', placeholder],
])('reports %s as %s', async (_description, expectedState, status) => {
  nativeContainer.getFileStatus.mockResolvedValue(status);
  await expect(iCloudContainer.getFileState('a.jpg')).resolves.toBe(expectedState);
});

describe('downloadFile', () => {
  const downloadFile = () => iCloudContainer.downloadFile('a.jpg', '/photos/a.jpg');

  it('returns false when the container has no such file', async () => {
    nativeContainer.getFileStatus.mockResolvedValue(null);
    await expect(downloadFile()).resolves.toBe(false);
  });

  it('copies a downloaded file without starting a download', async () => {
    nativeContainer.getFileStatus.mockResolvedValue(uploadedFile);
    await expect(downloadFile()).resolves.toBe(true);
    expect(nativeContainer.copyFromContainer).toHaveBeenCalledWith('a.jpg', '/photos/a.jpg');
    expect(nativeContainer.startDownload).not.toHaveBeenCalled();
  });

  it('copies a placeholder only after its download has finished', async () => {
    nativeContainer.getFileStatus.mockResolvedValue(placeholder);
    const download = downloadFile();
    await jest.advanceTimersByTimeAsync(3 * DOWNLOAD_POLL_INTERVAL_MS);
    expect(nativeContainer.startDownload).toHaveBeenCalledWith('a.jpg');
    expect(nativeContainer.copyFromContainer).not.toHaveBeenCalled();

    nativeContainer.getFileStatus.mockResolvedValue(uploadedFile);
    await jest.advanceTimersByTimeAsync(DOWNLOAD_POLL_INTERVAL_MS);
    await expect(download).resolves.toBe(true);
    expect(nativeContainer.copyFromContainer).toHaveBeenCalled();
  });

  it('rejects with the download error', async () => {
    nativeContainer.getFileStatus.mockResolvedValue({ ...placeholder, downloadError: 'Offline' });
    await Promise.all([
      expect(downloadFile()).rejects.toThrow('Download of "a.jpg" failed: Offline'),
      jest.advanceTimersByTimeAsync(DOWNLOAD_POLL_INTERVAL_MS),
    ]);
  });

  it('rejects after the timeout', async () => {
    nativeContainer.getFileStatus.mockResolvedValue(placeholder);
    await Promise.all([
      expect(downloadFile()).rejects.toThrow('timed out'),
      jest.advanceTimersByTimeAsync(DOWNLOAD_TIMEOUT_MS),
    ]);
  });
});

it('removes a file that exists only as a placeholder', async () => {
  nativeContainer.getFileStatus.mockResolvedValue(placeholder);
  await iCloudContainer.removeFile('a.jpg');
  expect(nativeContainer.removeFile).toHaveBeenCalledWith('a.jpg');
});

it('does not try to remove a missing file', async () => {
  nativeContainer.getFileStatus.mockResolvedValue(null);
  await iCloudContainer.removeFile('a.jpg');
  expect(nativeContainer.removeFile).not.toHaveBeenCalled();
});

it('removes all files', async () => {
  await iCloudContainer.removeAllFiles();
  expect(nativeContainer.removeAllFiles).toHaveBeenCalled();
});
