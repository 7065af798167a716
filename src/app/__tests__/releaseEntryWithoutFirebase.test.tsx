import { screen, userEvent } from '@testing-library/react-native';
import { loadReleaseEntry } from '../../../dev/testing/releaseEntry';
import { KEY_PREFIXES } from '../../store/persistence/storageKeys';

jest.mock('../../../firebase.config.json', () => ({ apiKey: '', appId: '', projectId: '' }));
// The entry point never stops the app, so its timers would outlive the test file.
jest.useFakeTimers();

const renderRoot = loadReleaseEntry();

it('stores a new cutting in AsyncStorage', async () => {
  renderRoot();
  await userEvent.press(await screen.findByRole('button', { name: 'Add your first cutting' }));
  await userEvent.type(await screen.findByLabelText('Parent plant'), 'Pothos');

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  await screen.findByRole('tab', { name: 'Journal' });
  const storedKeys = await jest
    .requireMock('@react-native-async-storage/async-storage')
    .getAllKeys();
  expect(storedKeys.filter(key => key.startsWith(KEY_PREFIXES.head))).toHaveLength(1);
});

it('shows sync as unavailable', async () => {
  renderRoot();

  await userEvent.press(await screen.findByRole('tab', { name: 'Settings' }));

  expect(await screen.findByText('Sync unavailable')).toBeOnTheScreen();
});
