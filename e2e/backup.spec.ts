import type { Page } from '@playwright/test';
import { chooseBackupFile, downloadBackup, openRestore, openSettings } from './support/backup';
import { expect, reloadApp, test } from './support/test';

/** Returns the SHA-256 digest of each full-size photo, by photo id. */
function getPhotoDigests(page: Page) {
  return page.evaluate(async () => {
    const { mediaStore } = window.preview.services;
    const digestById: Record<string, string> = {};
    for (const photoId of await mediaStore.listPhotoIds()) {
      const response = await fetch((await mediaStore.getUrl(photoId)) ?? '');
      const digest = await crypto.subtle.digest('SHA-256', await response.arrayBuffer());
      digestById[photoId] = new Uint8Array(digest).join();
    }
    return digestById;
  });
}

test('moves a library with its photos from an iPhone to an empty Android phone', async ({
  page,
  openApp,
}) => {
  await openApp({ sample: 'demo' });
  await openSettings(page);
  const zip = await downloadBackup(page);
  await expect(page.getByText(/^Last backup: /)).toBeVisible();
  const photoDigests = await getPhotoDigests(page);
  expect(Object.keys(photoDigests)).not.toHaveLength(0);

  await openApp({ device: 'b', platform: 'android' });
  await openSettings(page);
  await openRestore(page);
  await chooseBackupFile(page, zip);
  await page.getByRole('button', { name: 'Restore', exact: true }).click();
  await page.getByRole('button', { name: 'Show my cuttings' }).click({ timeout: 60_000 });

  await expect(page.getByRole('button', { name: /Monstera/ }).first()).toBeVisible();
  await reloadApp(page);
  expect(await getPhotoDigests(page)).toEqual(photoDigests);
});
