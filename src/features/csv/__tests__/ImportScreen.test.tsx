import { screen } from '@testing-library/react-native';
import { addCuttings, unlockApp } from '../../../../dev/testing/cuttings';
import { pressButton, pressRadio, pressTab } from '../../../../dev/testing/interactions';
import { launchApp, type TestApp } from '../../../../dev/testing/launchApp';
import { renderApp } from '../../../../dev/testing/renderApp';
import { getCuttings } from '../../../store/csv/__tests__/csvTestSupport';

let app: TestApp;

async function chooseFile(content: string | Uint8Array): Promise<void> {
  app.services.documentPicker.document = { name: 'cuttings.csv', content };
  renderApp(app);
  await pressTab('Settings');
  await pressButton('Import a spreadsheet');
  await pressButton('Choose a file');
}

beforeEach(async () => {
  app = await launchApp();
});

it('imports with the date order that the user chooses', async () => {
  await chooseFile('Plant,Started\nPothos,03/04/2025');
  await pressRadio('Mar 4, 2025');
  await pressButton('Import 1 cutting');
  await screen.findByText('1 cutting added');
  expect(getCuttings(app)).toMatchObject([{ startDate: '2025-03-04' }]);
});

it('imports a date whose two-digit year comes first', async () => {
  await chooseFile('Plant,Started\nPothos,25/03/24');
  await pressRadio('Mar 24, 2025');
  await pressButton('Import 1 cutting');
  await screen.findByText('1 cutting added');
  expect(getCuttings(app)).toMatchObject([{ startDate: '2025-03-24' }]);
});

it('imports with a column that the user matches by hand', async () => {
  await chooseFile('Wat,Started\nPothos,2025-03-04');
  await pressButton('Parent plant, Choose a column');
  await pressRadio('Wat');
  await pressButton('Import 1 cutting');
  await screen.findByText('1 cutting added');
  expect(getCuttings(app)).toMatchObject([{ parentPlant: 'Pothos' }]);
});

it('lists a bad row with its number and cause', async () => {
  await chooseFile('Plant,Started\n\nPothos,soon');
  expect(await screen.findByText('Row 3 · Pothos')).toBeOnTheScreen();
  expect(screen.getByText(/Start date: “soon” isn’t a full date/)).toBeOnTheScreen();
});

it('offers the waiting rows once the app is unlocked', async () => {
  await addCuttings(app, 5);
  await chooseFile('Plant,Started\nPothos,2025-03-04');
  await screen.findByText(/1 row has to wait/);
  await unlockApp(app);
  expect(await screen.findByRole('button', { name: 'Import 1 cutting' })).toBeEnabled();
});

it('says how to save a file that is not UTF-8', async () => {
  await chooseFile(Buffer.from('Plant,Started\nGrünlilie,2025-03-04', 'latin1'));
  expect(await screen.findByText(/choose Save As, then CSV UTF-8/)).toBeOnTheScreen();
});

it('reports a failed write once', async () => {
  await chooseFile('Plant,Started\nPothos,2025-03-04');
  app.services.storage.writeFaults.error = new Error('ENOSPC');
  await pressButton('Import 1 cutting');
  await screen.findByText('The import stopped');
  expect(app.store.getState().feedback.notice).toBeNull();
});

it('finishes on retry after a failed write', async () => {
  await chooseFile('Plant,Started\nPothos,2025-03-04');
  app.services.storage.writeFaults.error = new Error('ENOSPC');
  await pressButton('Import 1 cutting');
  await screen.findByText('The import stopped');
  app.services.storage.writeFaults.error = null;
  await pressButton('Try again');
  expect(await screen.findByText('1 cutting added')).toBeOnTheScreen();
});
