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
