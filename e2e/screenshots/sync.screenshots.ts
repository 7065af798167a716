import type { Page } from '@playwright/test';
import { setOnline, waitForSync } from '../support/sync';
import { expect, test } from '../support/test';

async function openSyncSettings(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page
    .getByRole('heading', { name: 'Sync', exact: true })
    .evaluate(heading => heading.scrollIntoView({ block: 'start' }));
}

test('sync states', async ({ page, openApp, captureScreenshot }) => {
  await openApp({ sync: 'memory', sample: 'demo' });
  await waitForSync(page);
  await openSyncSettings(page);
  await captureScreenshot('sync-up-to-date');

  await setOnline(page, false);
  await captureScreenshot('sync-offline');

  await setOnline(page, true);
  await page.evaluate(() => window.preview.services.identity.switchAccount(null));
  await captureScreenshot('sync-icloud-unavailable');

  await page.evaluate(() => window.preview.services.identity.switchAccount('someone else'));
  await captureScreenshot('sync-account-changed');

  await page.getByRole('button', { name: 'Decide later' }).click();
  await captureScreenshot('sync-paused');
});

test('first sync of a large library', async ({ page, openApp, captureScreenshot }) => {
  await openApp({ sync: 'memory' });
  await waitForSync(page);
  await openSyncSettings(page);
  await page.evaluate(() =>
    window.preview.store.dispatch({
      type: 'syncStatus/syncStatusChanged',
      payload: {
        phase: 'syncing',
        progress: { direction: 'download', completedCount: 2750, totalCount: 7600 },
      },
    }),
  );
  await captureScreenshot('sync-progress');
});

test('sync errors', async ({ page, openApp, captureScreenshot }) => {
  await openApp({ sync: 'memory' });
  await waitForSync(page);
  await openSyncSettings(page);
  for (const lastError of ['server_unreachable', 'clock_ahead', 'record_refused']) {
    await page.evaluate(code => {
      const { store } = window.preview;
      const syncMeta = { ...store.getState().documents.syncMeta, lastError: code };
      store.dispatch({ type: 'documents/documentsChanged', payload: { syncMeta } });
    }, lastError);
    await captureScreenshot(`sync-${lastError.replace('_', '-')}`);
  }

  await page.evaluate(() =>
    window.preview.store.dispatch({
      type: 'syncStatus/syncStatusChanged',
      payload: { decision: 'records_missing' },
    }),
  );
  await captureScreenshot('sync-records-missing');
});

test('sync without Firebase settings', async ({ page, openApp, captureScreenshot }) => {
  await openApp({ sync: 'off' });
  await openSyncSettings(page);
  await captureScreenshot('sync-not-configured');
});

test('sync on Android', async ({ page, openApp, captureScreenshot }) => {
  await openApp({ sync: 'memory', platform: 'android' });
  await openSyncSettings(page);
  await captureScreenshot('sync-android-off');
});

test('delete all data', async ({ page, openApp, captureScreenshot }) => {
  await openApp({ sync: 'memory', sample: 'demo' });
  await waitForSync(page);
  await setOnline(page, false);
  await openSyncSettings(page);
  await page.getByRole('button', { name: 'Delete all data' }).click();
  await captureScreenshot('delete-all-data');

  await page.getByRole('button', { name: 'Delete everything' }).click();
  await expect(page.getByText('All data deleted')).toBeVisible();
  await openSyncSettings(page);
  await captureScreenshot('delete-all-data-pending');
});
