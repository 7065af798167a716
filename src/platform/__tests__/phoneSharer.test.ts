import { copyFile, exists, unlink } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { phoneSharer } from '../phoneSharer';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/app/cache',
  copyFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const openShareSheet = jest.mocked(Share.open);
const csvFile = { uri: 'file:///app/cache/a.csv', fileName: 'a.csv', mimeType: 'text/csv' };
const photo = {
  uri: 'file:///app/files/photos/1.jpg',
  fileName: 'Pothos.jpg',
  mimeType: 'image/jpeg',
};

beforeEach(() => {
  jest.resetAllMocks();
  openShareSheet.mockResolvedValue({ success: true, message: '' });
});

it('shares a file in the cache directory without copying it', async () => {
  await expect(phoneSharer.shareFile(csvFile)).resolves.toBe('shared');
  expect(openShareSheet).toHaveBeenCalledWith({
    url: csvFile.uri,
    type: 'text/csv',
    failOnCancel: false,
  });
  expect(copyFile).not.toHaveBeenCalled();
});

it('shares a file in app storage through a copy in the cache directory', async () => {
  await phoneSharer.shareFile(photo);
  expect(copyFile).toHaveBeenCalledWith(photo.uri, '/app/cache/shared/Pothos.jpg');
  expect(openShareSheet.mock.lastCall?.[0].url).toBe('file:///app/cache/shared/Pothos.jpg');
});

it('keeps a fileName with path and URI delimiters inside the share directory', async () => {
  await phoneSharer.shareFile({ ...photo, fileName: '../Hoya #2.jpg' });
  expect(copyFile).toHaveBeenCalledWith(photo.uri, '/app/cache/shared/..-Hoya #2.jpg');
  expect(openShareSheet.mock.lastCall?.[0].url).toBe('file:///app/cache/shared/..-Hoya%20%232.jpg');
});

it('removes the previous copy', async () => {
  jest.mocked(exists).mockResolvedValue(true);
  await phoneSharer.shareFile(photo);
  expect(unlink).toHaveBeenCalledWith('/app/cache/shared');
});

it('rejects without opening the sheet when the copy fails', async () => {
  jest.mocked(copyFile).mockRejectedValue(new Error('ENOSPC'));
  await expect(phoneSharer.shareFile(photo)).rejects.toThrow('ENOSPC');
  expect(openShareSheet).not.toHaveBeenCalled();
});

it('shares text as a message', async () => {
  await expect(phoneSharer.shareText('Day 10')).resolves.toBe('shared');
  expect(openShareSheet).toHaveBeenCalledWith({ message: 'Day 10', failOnCancel: false });
});

it('returns cancelled when the sheet is dismissed', async () => {
  openShareSheet.mockResolvedValue({ success: false, dismissedAction: true, message: '' });
  await expect(phoneSharer.shareFile(csvFile)).resolves.toBe('cancelled');
});

it('rejects when the sheet fails', async () => {
  openShareSheet.mockRejectedValue(new Error('not_available'));
  await expect(phoneSharer.shareText('Day 10')).rejects.toThrow('not_available');
});
