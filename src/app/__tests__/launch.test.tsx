import { screen, userEvent } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { startTestApp } from '../../../dev/testing/launchApp';
import { renderApp } from '../../../dev/testing/renderApp';
import { FORMAT_VERSION_KEY } from '../../store/persistence/storageKeys';

it('shows an error instead of an empty library when storage cannot be read', async () => {
  const services = createFakeServices();
  services.storage.readFaults.error = new Error('I/O error');

  renderApp(startTestApp(services));

  expect(await screen.findByText('Couldn’t open your cuttings')).toBeOnTheScreen();
});

it('opens Home when a retry of the failed read succeeds', async () => {
  const services = createFakeServices();
  services.storage.readFaults.error = new Error('I/O error');
  renderApp(startTestApp(services));
  const retryButton = await screen.findByRole('button', { name: 'Try again' });

  services.storage.readFaults.error = null;
  await userEvent.press(retryButton);

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

it('asks for an update when the data has a newer format version', async () => {
  const services = createFakeServices();
  services.storage.values.set(FORMAT_VERSION_KEY, '2');

  renderApp(startTestApp(services));

  expect(await screen.findByText('Update Snipling')).toBeOnTheScreen();
});
