import { screen, userEvent } from '@testing-library/react-native';
import { loadReleaseEntry } from '../../../dev/testing/releaseEntry';

jest.mock('../../../firebase.config.json', () => ({
  apiKey: 'api-key',
  appId: 'app-id',
  projectId: 'demo-snipling',
}));
jest.mock('../../../identity.config.json', () => ({
  cloudKitApiToken: 'api-token',
  googleServerClientId: 'client-id',
}));
// The entry point never stops the app, so its timers would outlive the test file.
jest.useFakeTimers();

// No request leaves the test: each one fails as it does without a network.
const fetchSpy = jest
  .spyOn(globalThis, 'fetch')
  .mockRejectedValue(new TypeError('Network request failed'));
// Compiling the SDK on a cold cache takes longer than a query's timeout.
jest.requireActual('firebase/firestore');
jest.requireActual('firebase/auth');
const renderRoot = loadReleaseEntry();

it('sends the iCloud token to the configured project, and keeps working when that fails', async () => {
  renderRoot();

  await userEvent.press(await screen.findByRole('tab', { name: 'Settings' }));

  expect(await screen.findByText('iCloud unavailable')).toBeOnTheScreen();
  expect(fetchSpy).toHaveBeenCalledWith(
    expect.stringMatching(/demo-snipling.*\/exchangeIdentityToken$/),
    expect.objectContaining({
      body: JSON.stringify({ data: { provider: 'icloud', token: 'web-auth-token' } }),
    }),
  );
});
