import { exists, mkdir, read, stat, unlink, type StatResultT } from '@dr.pogodin/react-native-fs';
import { phoneFileSystem } from '../phoneFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/app/cache',
  exists: jest.fn(),
  mkdir: jest.fn(),
  read: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

it('replaces a temporary directory with an empty one in the cache', async () => {
  jest.mocked(exists).mockResolvedValue(true);

  const uri = await phoneFileSystem.resetTemporaryDirectory('export');

  expect(uri).toBe('file:///app/cache/temporary/export');
  expect(unlink).toHaveBeenCalledWith(uri);
  expect(mkdir).toHaveBeenCalledWith(uri);
});

it('does not unlink an absent directory, which would reject', async () => {
  jest.mocked(exists).mockResolvedValue(false);
  await phoneFileSystem.deleteTemporaryDirectory('restore');
  expect(unlink).not.toHaveBeenCalled();
});

it('clears the temporary directories and the share sheet’s copies', async () => {
  jest.mocked(exists).mockResolvedValue(true);
  await phoneFileSystem.clearTemporaryFiles();
  expect(jest.mocked(unlink).mock.calls).toEqual([
    ['file:///app/cache/temporary'],
    ['file:///app/cache/shared'],
  ]);
});

it('reads every byte value of a file that spans several chunks', async () => {
  const content = Buffer.from(Array.from({ length: 300_000 }, (_, index) => (index * 7) % 257));
  jest.mocked(stat).mockResolvedValue({ size: content.length } as StatResultT);
  jest
    .mocked(read)
    .mockImplementation(async (_path, length = 0, position = 0) =>
      content.toString('latin1', position, position + length),
    );

  expect(content.equals(await phoneFileSystem.readBytes('file:///a.csv'))).toBe(true);
});
