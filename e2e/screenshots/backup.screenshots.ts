import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { chooseBackupFile, downloadBackup, openRestore, openSettings } from '../support/backup';
import { expect, test } from '../support/test';

const FIXTURE_ZIP = readFileSync(
  path.join(__dirname, '../../src/store/backup/__tests__/fixtures/backup-v1.zip'),
);
const LONG_FILE_NAME = 'snipling-backup-2027-03-01 (copy from my old phone, final) 2.zip';

function clickButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Resolves with a function that lets the archiver continue. */
async function pauseArchiver(page: Page) {
  const resume = await page.evaluateHandle(() =>
    window.preview.services.archiver.faults.pauseCalls(),
  );
  return () => resume.evaluate(resumeCalls => resumeCalls());
}

test('making a backup', async ({ page, openApp, captureScreenshot }) => {
  await openApp({ sample: 'demo' });
  await openSettings(page);
  await page.evaluate(() => window.preview.services.mediaStore.removeAll());

  const resumeArchiver = await pauseArchiver(page);
  await clickButton(page, 'Back up everything');
  await expect(page.getByText('Making the backup file…')).toBeVisible();
  await captureScreenshot('backup-progress');

  await resumeArchiver();
  await expect(page.getByText(/photos are missing/)).toBeVisible();
  await captureScreenshot('backup-missing-photos');

  await clickButton(page, 'Save backup');
  await expect(page.getByText(/^Last backup: /)).toBeVisible();
  await captureScreenshot('backup-saved');

  await page.evaluate(() => {
    window.preview.services.fileSystem.writeFaults.error = new Error('ENOSPC');
  });
  await clickButton(page, 'Back up everything');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreenshot('backup-failed');
});

test('restoring on an empty phone', async ({ page, openApp, captureScreenshot }) => {
  await openApp();
  await openSettings(page);
  await openRestore(page);
  await captureScreenshot('restore-start');

  await chooseBackupFile(page, FIXTURE_ZIP.subarray(0, 1000));
  await expect(page.getByText('This file is incomplete or isn’t a zip')).toBeVisible();
  await captureScreenshot('restore-error');

  await chooseBackupFile(page, FIXTURE_ZIP, LONG_FILE_NAME);
  await expect(page.getByText('What will change')).toBeVisible();
  await captureScreenshot('restore-plan');

  const resumeArchiver = await pauseArchiver(page);
  await clickButton(page, 'Restore');
  await captureScreenshot('restore-progress');

  await clickButton(page, 'Back');
  await captureScreenshot('restore-stop');

  await clickButton(page, 'Keep restoring');
  await resumeArchiver();
  await expect(page.getByText('Backup restored')).toBeVisible();
  await captureScreenshot('restore-result');
});

test('restoring over the same library', async ({ page, openApp, captureScreenshot }) => {
  await openApp({ sample: 'demo' });
  await openSettings(page);
  const zip = await downloadBackup(page);
  await openRestore(page);
  await chooseBackupFile(page, zip);
  await expect(page.getByText('Nothing to restore')).toBeVisible();
  await captureScreenshot('restore-no-changes');

  await page.evaluate(() => {
    const { store } = window.preview;
    const payload = store
      .getState()
      .library.aggregates.slice(0, 2)
      .map(aggregate => ({ ...aggregate, cutting: { ...aggregate.cutting, deletedAt: 1 } }));
    store.dispatch({ type: 'library/aggregatesStored', payload });
  });
  await chooseBackupFile(page, zip);
  await expect(page.getByText('Brought back after deletion')).toBeVisible();
  await captureScreenshot('restore-undelete');
});
