import { unlink } from '@dr.pogodin/react-native-fs';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { phonePhotoPicker } from '../phonePhotoPicker';
import NativeCameraIOS from '../specs/NativeCameraIOS';

jest.mock('@dr.pogodin/react-native-fs', () => ({ unlink: jest.fn() }));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('../specs/NativeCameraIOS', () => ({
  __esModule: true,
  default: { requestAuthorization: jest.fn() },
}));

const requestAuthorization = NativeCameraIOS?.requestAuthorization as jest.Mock;
const uri = 'file:///app/tmp/1.jpg';

beforeEach(() => {
  jest.resetAllMocks();
  requestAuthorization.mockResolvedValue(true);
  jest.mocked(launchCamera).mockResolvedValue({ assets: [{ uri }] });
});

it('takes a photo without the option that asks for the library permission', async () => {
  await expect(phonePhotoPicker.pickPhotos('camera')).resolves.toEqual({
    status: 'picked',
    photos: [{ uri, takenAt: null }],
  });
  expect(launchCamera).toHaveBeenCalledWith({
    mediaType: 'photo',
    presentationStyle: 'fullScreen',
  });
});

it('does not open the camera when its authorization is denied', async () => {
  requestAuthorization.mockResolvedValue(false);
  await expect(phonePhotoPicker.pickPhotos('camera')).resolves.toEqual({
    status: 'permission_denied',
  });
  expect(launchCamera).not.toHaveBeenCalled();
});

it('asks the library for several photos with their timestamps', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [{ uri }, { uri }] });
  await expect(phonePhotoPicker.pickPhotos('library')).resolves.toHaveProperty('photos.length', 2);
  expect(launchImageLibrary).toHaveBeenCalledWith({
    mediaType: 'photo',
    selectionLimit: 20,
    includeExtra: true,
  });
});

it.each([
  ['2027-03-05T14:30:00.000+0100', Date.UTC(2027, 2, 5, 13, 30)],
  ['2027-03-05T14:30:00.000-0330', Date.UTC(2027, 2, 5, 18, 0)],
  ['0000:00:00 00:00:00', null],
  [undefined, null],
])('reads the timestamp %s as %s', async (timestamp, takenAt) => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [{ uri, timestamp }] });
  await expect(phonePhotoPicker.pickPhotos('library')).resolves.toMatchObject({
    photos: [{ takenAt }],
  });
});

it.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'permission_denied'],
  [{ errorCode: 'camera_unavailable' }, 'camera_unavailable'],
] as const)('maps the response %j to the status %s', async (response, status) => {
  jest.mocked(launchCamera).mockResolvedValue(response);
  await expect(phonePhotoPicker.pickPhotos('camera')).resolves.toEqual({ status });
});

it('rejects with the message of any other error', async () => {
  jest.mocked(launchCamera).mockResolvedValue({ errorCode: 'others', errorMessage: 'No activity' });
  await expect(phonePhotoPicker.pickPhotos('camera')).rejects.toThrow('No activity');
});

it('rejects when no asset has a file', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [{}] });
  await expect(phonePhotoPicker.pickPhotos('library')).rejects.toThrow('returned no file');
});

it('removes the file of a discarded photo', async () => {
  jest.mocked(unlink).mockResolvedValue();
  await phonePhotoPicker.discardPhoto({ uri, takenAt: null });
  expect(unlink).toHaveBeenCalledWith(uri);
});

it('resolves when the file of a discarded photo is already gone', async () => {
  jest.mocked(unlink).mockRejectedValue(new Error('ENOENT'));
  await expect(phonePhotoPicker.discardPhoto({ uri, takenAt: null })).resolves.toBeUndefined();
});
