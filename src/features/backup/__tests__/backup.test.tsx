import { screen } from '@testing-library/react-native';
import { TEST_NOW } from '../../../../dev/fakes/createFakeServices';
import { generateLibrary } from '../../../../dev/sampleData/generateLibrary';
import { createBackupZip, getPortableRecords, storeLibrary } from '../../../../dev/testing/backups';
import { addCutting } from '../../../../dev/testing/cuttings';
import { pressButton, pressTab } from '../../../../dev/testing/interactions';
import { launchApp, type TestApp } from '../../../../dev/testing/launchApp';
import { renderApp } from '../../../../dev/testing/renderApp';
import { deleteCutting } from '../../../store/library/cuttingThunks';

async function openSettings(app: TestApp): Promise<void> {
  renderApp(app);
  await pressTab('Settings');
}

async function chooseBackupFile(app: TestApp, content: Uint8Array): Promise<void> {
  app.services.documentPicker.document = { name: 'backup.zip', content };
  await openSettings(app);
  await pressButton('Restore from a backup');
  await pressButton('Choose a backup file');
}

async function launchAppWithPhotos(): Promise<TestApp> {
  const app = await launchApp();
  const size = { activeCount: 1, archivedCount: 0, eventCount: 3, photoCount: 2 };
  await storeLibrary(app, generateLibrary(size, 1, TEST_NOW, ['Hoya']));
  return app;
}

describe('Back up everything', () => {
  it('shows the date once the backup is shared', async () => {
    await openSettings(await launchAppWithPhotos());

    await pressButton('Back up everything');

    expect(await screen.findByText('Last backup: Mar 1, 2027')).toBeOnTheScreen();
  });

  it('names the cuttings whose photos are missing before it shares', async () => {
    const app = await launchAppWithPhotos();
    await app.services.mediaStore.removeAll();
    await openSettings(app);

    await pressButton('Back up everything');

    expect(await screen.findByText(/^Hoya.*: 2 photos$/)).toBeOnTheScreen();
    expect(app.services.sharer.sharedFiles).toEqual([]);
  });

  it('keeps the backup for another attempt when the share sheet fails', async () => {
    const app = await launchApp();
    app.services.sharer.faults.error = new Error('not_available');
    await openSettings(app);
    await pressButton('Back up everything');
    await screen.findByText('The share sheet didn’t open. Try again.');

    app.services.sharer.faults.error = null;
    await pressButton('Save backup');

    expect(await screen.findByText('Last backup: Mar 1, 2027')).toBeOnTheScreen();
  });

  it('says what to do when the disk is full', async () => {
    const app = await launchApp();
    app.services.fileSystem.writeFaults.error = new Error('ENOSPC');
    await openSettings(app);

    await pressButton('Back up everything');

    expect(await screen.findByText(/may be out of space/)).toBeOnTheScreen();
  });
});

describe('Restore', () => {
  it('stores the backup’s records once confirmed', async () => {
    const sourceApp = await launchAppWithPhotos();
    const app = await launchApp();
    await chooseBackupFile(app, await createBackupZip(sourceApp));

    await pressButton('Restore');

    await screen.findByText('Backup restored');
    expect(getPortableRecords(app)).toEqual(getPortableRecords(sourceApp));
  });

  it('says first that deleted records will come back', async () => {
    const app = await launchApp();
    const cuttingId = await addCutting(app);
    const zip = await createBackupZip(app);
    await app.store.dispatch(deleteCutting(cuttingId));

    await chooseBackupFile(app, zip);

    expect(await screen.findByText(/Restoring brings them back/)).toBeOnTheScreen();
    expect(screen.getByText('1 cutting · 2 reminders')).toBeOnTheScreen();
  });

  it('keeps the chosen file when choosing another is cancelled', async () => {
    const app = await launchApp();
    await chooseBackupFile(app, await createBackupZip(await launchAppWithPhotos()));
    await screen.findByText('What will change');
    app.services.documentPicker.document = null;

    await pressButton('Choose another file');
    await pressButton('Restore');

    expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
  });

  it('names the cause when the file is truncated', async () => {
    const app = await launchAppWithPhotos();

    await chooseBackupFile(app, (await createBackupZip(app)).slice(0, 500));

    expect(await screen.findByText('This file is incomplete or isn’t a zip')).toBeOnTheScreen();
  });

  it('finishes an interrupted restore on Try again', async () => {
    const app = await launchApp();
    await chooseBackupFile(app, await createBackupZip(await launchAppWithPhotos()));
    app.services.storage.writeFaults.error = new Error('ENOSPC');
    await pressButton('Restore');
    await screen.findByText('The restore didn’t finish');

    app.services.storage.writeFaults.error = null;
    await pressButton('Try again');

    expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
  });

  it('leaves a running restore after Stop is confirmed', async () => {
    const app = await launchApp();
    await chooseBackupFile(app, await createBackupZip(await launchAppWithPhotos()));
    await screen.findByText('What will change');
    app.services.archiver.faults.pauseCalls();
    await pressButton('Restore');

    await pressButton('Back');
    await pressButton('Stop');

    expect(await screen.findByRole('button', { name: 'Back up everything' })).toBeOnTheScreen();
  });
});
