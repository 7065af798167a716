import { subscribe, unzip, zip } from 'react-native-zip-archive';
import { phoneArchiver } from '../phoneArchiver';

jest.mock('react-native-zip-archive', () => ({
  BEST_SPEED: 1,
  subscribe: jest.fn(),
  unzip: jest.fn(),
  zip: jest.fn(),
}));

const removeSubscription = jest.fn();
const job = { signal: new AbortController().signal, onProgress: jest.fn() };

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(subscribe).mockReturnValue({ remove: removeSubscription });
});

it('passes the directory as a list, the form that iOS can cancel', async () => {
  await phoneArchiver.createArchive('file:///cache/backup', 'file:///cache/a.zip', job);
  expect(zip).toHaveBeenCalledWith(['file:///cache/backup'], 'file:///cache/a.zip', {
    compressionLevel: 1,
    signal: job.signal,
  });
});

it('extracts only the named paths', async () => {
  await phoneArchiver.extractEntries('file:///a.zip', ['records'], 'file:///restore', job);
  expect(unzip).toHaveBeenCalledWith('file:///a.zip', 'file:///restore', {
    entries: ['records'],
    signal: job.signal,
  });
});

it('forwards progress events', async () => {
  jest.mocked(zip).mockImplementation(async () => {
    jest.mocked(subscribe).mock.lastCall?.[0]({ progress: 0.5, filePath: '' });
    return '/a.zip';
  });
  await phoneArchiver.createArchive('file:///backup', 'file:///a.zip', job);
  expect(job.onProgress).toHaveBeenCalledWith(0.5);
});

it('unsubscribes from progress when a job fails', async () => {
  jest.mocked(unzip).mockRejectedValue(new Error('ERR_UNZIP'));
  await expect(
    phoneArchiver.extractEntries('file:///a.zip', ['records'], 'file:///restore', job),
  ).rejects.toThrow('ERR_UNZIP');
  expect(removeSubscription).toHaveBeenCalledTimes(1);
});
