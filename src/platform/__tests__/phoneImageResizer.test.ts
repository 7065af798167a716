import NativeImageResizer from '@bam.tech/react-native-image-resizer';
import { unlink } from '@dr.pogodin/react-native-fs';
import { phoneImageResizer } from '../phoneImageResizer';

jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({ unlink: jest.fn() }));

const createResizedImage = jest.mocked(NativeImageResizer.createResizedImage);
const image = { uri: 'file:///app/cache/2.jpeg', width: 1536, height: 2048 };

beforeEach(() => {
  jest.resetAllMocks();
  createResizedImage.mockResolvedValue({ ...image, path: '', name: '2.jpeg', size: 1 });
});

it('requests a JPEG at quality 80 that is not enlarged, rotated further or given metadata', async () => {
  await phoneImageResizer.resizeImage('file:///app/tmp/1.heic', 2048);
  expect(createResizedImage).toHaveBeenCalledWith(
    'file:///app/tmp/1.heic',
    2048,
    2048,
    'JPEG',
    80,
    0,
    null,
    false,
    { mode: 'contain', onlyScaleDown: true },
  );
});

it('returns the upright size that the library reports', async () => {
  await expect(phoneImageResizer.resizeImage('file:///1.jpg', 2048)).resolves.toEqual(image);
});

it('rejects when the library cannot decode the file', async () => {
  createResizedImage.mockRejectedValue(new Error('Unable to load source image from path'));
  await expect(phoneImageResizer.resizeImage('file:///1.jpg', 2048)).rejects.toThrow('Unable');
});

it('resolves when a temporary file cannot be removed', async () => {
  jest.mocked(unlink).mockRejectedValue(new Error('ENOENT'));
  await expect(phoneImageResizer.discardImage(image)).resolves.toBeUndefined();
  expect(unlink).toHaveBeenCalledWith(image.uri);
});
