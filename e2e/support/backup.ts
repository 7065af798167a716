import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

export async function openSettings(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
}

/** Starts on Settings. */
export async function downloadBackup(page: Page): Promise<Buffer> {
  const download = page.waitForEvent('download', { timeout: 60_000 });
  await page.getByRole('button', { name: 'Back up everything' }).click();
  return readFile(await (await download).path());
}

/** Starts on Settings. */
export async function openRestore(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Restore from a backup' }).click();
}

export async function chooseBackupFile(
  page: Page,
  content: Uint8Array,
  name = 'snipling-backup.zip',
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose (a backup|another) file$/ }).click();
  const buffer = Buffer.from(content);
  await (await fileChooser).setFiles({ name, mimeType: 'application/zip', buffer });
}
