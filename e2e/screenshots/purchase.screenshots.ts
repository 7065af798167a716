import { expect, test } from '../support/test';

test('upgrade sheet results', async ({ page, openApp, captureScreenshot }) => {
  await openApp({ sample: 'demo' });
  await page.getByRole('button', { name: '4/5 active' }).click();
  const buyButton = page.getByRole('button', { name: /^Buy for/ });
  await expect(buyButton).toBeVisible();
  await captureScreenshot('upgrade');

  await page.getByRole('button', { name: 'Restore purchase' }).click();
  await captureScreenshot('upgrade-nothing-to-restore');

  for (const result of ['cancelled', 'failed', 'pending', 'purchased'] as const) {
    await page.evaluate(buyResult => {
      window.preview.services.billing.buyResult = buyResult;
    }, result);
    await buyButton.click();
    await captureScreenshot(`upgrade-${result}`);
  }
});

test('upgrade sheet without a price', async ({ page, openApp, captureScreenshot }) => {
  await openApp();
  await page.evaluate(() => window.preview.services.billing.setUnreachable(true));
  await page.getByRole('button', { name: '0/5 active' }).click();
  await captureScreenshot('upgrade-price-error');

  await page.evaluate(() => void window.preview.services.billing.faults.pauseCalls());
  await page.getByRole('button', { name: 'Try again' }).click();
  await captureScreenshot('upgrade-price-loading');
});

test('purchase section in Settings', async ({ page, openApp, captureScreenshot }) => {
  await openApp();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Restore purchase' }).click();
  await captureScreenshot('purchase-section-free');

  await page.evaluate(() => window.preview.services.billing.approvePendingPurchase());
  await captureScreenshot('purchase-section-unlocked');
});

test('over the limit', async ({ page, openApp, captureScreenshot }) => {
  await openApp({ sample: 'demo' });
  await page.getByRole('tab', { name: 'Archive' }).click();
  await expect(page.getByText('36 finished cuttings')).toBeVisible();
  // A sync or a restore can pass the limit in the same way.
  await page.evaluate(() => {
    const { store } = window.preview;
    const { aggregates } = store.getState().library;
    const archived = aggregates.filter(({ cutting }) => cutting?.archived).slice(0, 3);
    store.dispatch({
      type: 'library/aggregatesStored',
      payload: archived.map(item => ({ ...item, cutting: { ...item.cutting, archived: false } })),
    });
  });
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(page.getByRole('button', { name: '7/5 active' })).toBeVisible();
  await captureScreenshot('home-over-limit');
  await page.getByRole('button', { name: 'Add cutting' }).click();
  await captureScreenshot('upgrade-over-limit');
});
