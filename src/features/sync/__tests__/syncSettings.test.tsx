import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { createFakeServices, type FakeServices } from '../../../../dev/fakes/createFakeServices';
import { FakeDevice } from '../../../../dev/fakes/FakeDevice';
import { FakeIdentity } from '../../../../dev/fakes/FakeIdentity';
import { addCutting } from '../../../../dev/testing/cuttings';
import { launchApp } from '../../../../dev/testing/launchApp';
import { renderApp } from '../../../../dev/testing/renderApp';
import { MemoryEnvironment } from '../../../../dev/testing/sync/MemoryEnvironment';
import { MonitoredBackend } from '../../../../dev/testing/sync/MonitoredBackend';
import { selectActiveCount } from '../../../store/library/librarySelectors';

let environment: MemoryEnvironment;

beforeEach(() => {
  environment = new MemoryEnvironment();
});

async function openSettings(overrides: Partial<FakeServices> = {}) {
  const syncBackend = environment.createBackend();
  const app = await launchApp({ ...createFakeServices(), syncBackend, ...overrides });
  await addCutting(app);
  renderApp(app);
  await userEvent.press(await screen.findByRole('tab', { name: 'Settings' }));
  return app;
}

it('does not connect before the first render', async () => {
  const syncBackend = new MonitoredBackend(environment.createBackend());
  const app = await launchApp({ ...createFakeServices(), syncBackend });
  expect(syncBackend.connectionCount).toBe(0);

  renderApp(app);

  await waitFor(() => expect(syncBackend.connectionCount).toBe(1));
});

it('shows sync as unavailable in a build without Firebase settings', async () => {
  await openSettings({ syncBackend: null });

  expect(await screen.findByText('Sync unavailable')).toBeVisible();
  expect(screen.queryByRole('switch', { name: 'Sync with iCloud' })).toBeNull();
});

it('shows the time of the last sync', async () => {
  await openSettings();

  expect(await screen.findByText('Up to date')).toBeVisible();
  expect(screen.getByText(/^Today, 10:00\sAM$/)).toBeVisible();
});

it('counts the changes that wait while offline', async () => {
  const app = await openSettings();
  await screen.findByText('Up to date');

  app.services.connectivity.setOnline(false);
  await addCutting(app);

  expect(await screen.findByText('You’re offline')).toBeVisible();
  expect(await screen.findByText('3')).toBeVisible();
});

it('shows "iCloud unavailable" until Sync now succeeds', async () => {
  const app = await openSettings({ identity: new FakeIdentity(null) });
  expect(await screen.findByText('iCloud unavailable')).toBeVisible();
  app.services.identity.loginName = 'grower';

  await userEvent.press(screen.getByRole('button', { name: 'Sync now' }));

  expect(await screen.findByText('Up to date')).toBeVisible();
  expect(screen.queryByText('iCloud unavailable')).toBeNull();
});

it('starts off on Android, and names the Google account when sign-in fails', async () => {
  await openSettings({ device: new FakeDevice('android'), identity: new FakeIdentity(null, true) });
  expect(await screen.findByText('Photos stay on this phone')).toBeVisible();

  await userEvent.press(
    screen.getByRole('switch', { name: 'Sync with Google account', checked: false }),
  );

  expect(await screen.findByText('Google account unavailable')).toBeVisible();
});

it.each([
  ['Keep and upload', 1],
  ['Replace this phone’s cuttings', 0],
])('after an account change, "%s" leaves %i cuttings', async (buttonName, expectedCount) => {
  const app = await openSettings();
  await screen.findByText('Up to date');
  app.services.identity.switchAccount('someone else');

  await userEvent.press(await screen.findByRole('button', { name: buttonName }));

  expect(await screen.findByText('Up to date')).toBeVisible();
  expect(selectActiveCount(app.store.getState())).toBe(expectedCount);
});

it('deletes all data only after the confirmation', async () => {
  const app = await openSettings();
  await screen.findByText('Up to date');
  await userEvent.press(screen.getByRole('button', { name: 'Delete all data' }));
  const confirmButton = await screen.findByRole('button', { name: 'Delete everything' });
  expect(selectActiveCount(app.store.getState())).toBe(1);

  await userEvent.press(confirmButton);

  expect(await screen.findByText('All data deleted')).toBeVisible();
  expect(selectActiveCount(app.store.getState())).toBe(0);
  await waitFor(() => expect(environment.server.accounts.size).toBe(0));
});
