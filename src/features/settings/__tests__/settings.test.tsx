import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { addCutting } from '../../../../dev/testing/cuttings';
import { launchApp } from '../../../../dev/testing/launchApp';
import { renderApp } from '../../../../dev/testing/renderApp';
import { darkTheme } from '../../../shared/theme/themes';
import { logDiagnostic } from '../../../store/documents/logDiagnostic';
import { editCutting } from '../../../store/library/cuttingThunks';

let app;

beforeEach(async () => {
  app = await launchApp();
  renderApp(app);
  await userEvent.press(await screen.findByRole('tab', { name: 'Settings' }));
});

async function shareDiagnosticsText() {
  await userEvent.press(await screen.findByRole('button', { name: 'Share diagnostics' }));
  await waitFor(() => expect(app.services.sharer.sharedTexts).toHaveLength(1));
  return app.services.sharer.sharedTexts[0];
}

it('counts the active cuttings', async () => {
  await act(() => addCutting(app));

  expect(await screen.findByText('1 active')).toBeOnTheScreen();
});

it('applies the chosen theme', async () => {
  await userEvent.press(await screen.findByRole('button', { name: 'Theme, Same as phone' }));

  await userEvent.press(await screen.findByRole('radio', { name: 'Dark' }));

  await waitFor(() =>
    expect(screen.getByText('Appearance')).toHaveStyle({ color: darkTheme.colors.text }),
  );
});

it('shares an error code without the text that failed to save', async () => {
  const cuttingId = await addCutting(app);
  app.services.storage.writeFaults.error = new Error('No space left on device');
  await app.store.dispatch(editCutting(cuttingId, { label: 'Private label' }));

  expect(await shareDiagnosticsText()).toBe(
    'Snipling 1.0.0 (ios)\n2027-03-01T09:00:00.000Z storage/write_failed',
  );
});

it('keeps the latest 100 error codes', async () => {
  for (let index = 1; index <= 101; index++) {
    app.store.dispatch(logDiagnostic(`test/code_${index}`));
  }

  const [, ...entries] = (await shareDiagnosticsText()).split('\n');

  expect(entries).toHaveLength(100);
  expect(entries[0]).toMatch(/code_2$/);
});
