import type { Page } from '@playwright/test';
import type { LibraryState } from '../../src/store/library/librarySlice';
import { FORMAT_VERSION_KEY, KEY_PREFIXES } from '../../src/store/persistence/storageKeys';
import { expect, reloadApp, test } from '../support/test';

type LibraryStatus = Partial<Pick<LibraryState, 'isOpen' | 'loadStatus'>>;

/** Holds a state of loading that otherwise passes within milliseconds. */
async function setLibraryStatus(page: Page, status: LibraryStatus): Promise<void> {
  await page.evaluate(
    payload => window.preview.store.dispatch({ type: 'library/statusChanged', payload }),
    status,
  );
}

async function relaunchWithStoredValue(page: Page, key: string, value: string): Promise<void> {
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await page.evaluate(
    entry => window.preview.services.storage.multiSet([[entry.key, entry.value]]),
    { key, value },
  );
  await reloadApp(page);
}

test('first launch', async ({ page, openApp, captureScreenshot }) => {
  await openApp();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await captureScreenshot('first-launch');
  await setLibraryStatus(page, { isOpen: false, loadStatus: 'loading' });
  await expect(page.getByRole('progressbar', { name: 'Loading…' })).toBeVisible();
  await captureScreenshot('launch-loading');
});

test('unreadable storage', async ({ page, openApp, captureScreenshot }) => {
  await openApp();
  await page.evaluate(() => window.preview.services.storage.setReadFailure(true));
  await reloadApp(page);
  await expect(page.getByText('Couldn’t open your cuttings')).toBeVisible();
  await captureScreenshot('launch-failed');
});

test('newer data format', async ({ page, openApp, captureScreenshot }) => {
  await openApp();
  await relaunchWithStoredValue(page, FORMAT_VERSION_KEY, '2');
  await expect(page.getByText('Update Snipling')).toBeVisible();
  await captureScreenshot('launch-newer-format');
});

test('quarantined value', async ({ page, openApp, captureScreenshot }) => {
  await openApp();
  await relaunchWithStoredValue(page, `${KEY_PREFIXES.head}unreadable`, '{');
  await expect(page.getByText('Some saved data was damaged')).toBeVisible();
  await captureScreenshot('home-quarantine');
});

test('archive that is not loaded', async ({ page, openApp, captureScreenshot }) => {
  await openApp({ sample: 'demo' });
  await page.getByRole('tab', { name: 'Archive' }).click();
  await expect(page.getByText('36 finished cuttings')).toBeVisible();
  await setLibraryStatus(page, { loadStatus: 'loading' });
  await captureScreenshot('archive-loading');
  await setLibraryStatus(page, { loadStatus: 'failed' });
  await captureScreenshot('archive-load-failed');
  await page.getByRole('tab', { name: 'Home' }).click();
  await captureScreenshot('home-archive-load-failed');
});

test('full disk', async ({ page, openApp, captureScreenshot }) => {
  await openApp({ sample: 'demo' });
  await page.getByRole('button', { name: /^Golden pothos/ }).click();
  await page.getByRole('button', { name: 'Note', exact: true }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('A second root is showing.');
  await page.evaluate(() => window.preview.services.storage.setDiskFull(true));
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await captureScreenshot('disk-full');
});

test('crash', async ({ page, openApp, captureScreenshot, browserErrors }) => {
  await openApp({ sample: 'demo' });
  await expect(page.getByRole('button', { name: /^Golden pothos/ })).toBeVisible();
  await page.evaluate(() => {
    const { store } = window.preview;
    const payload = store.getState().library.aggregates.map(aggregate => ({
      ...aggregate,
      events: aggregate.events.map(event => ({ ...event, at: NaN })),
    }));
    store.dispatch({ type: 'library/aggregatesStored', payload });
  });
  await page.getByRole('button', { name: /^Golden pothos/ }).click();
  await expect(page.getByRole('button', { name: 'Back to Home' })).toBeVisible();
  await captureScreenshot('crash');
  // React logs each error that a boundary catches.
  expect(browserErrors.splice(0).join()).toContain('Invalid time value');
});
