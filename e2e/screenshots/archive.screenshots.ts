import { expect, test } from '../support/test';

test('archive list and search', async ({ page, openApp, captureScreenshot }) => {
  await openApp({ sample: 'demo' });
  await page.getByRole('tab', { name: 'Archive' }).click();
  await expect(page.getByText('36 finished cuttings')).toBeVisible();
  await captureScreenshot('archive');

  await page.getByRole('radio', { name: 'Failed' }).click();
  await captureScreenshot('archive-failed');

  await page.getByRole('button', { name: 'Search', exact: true }).click();
  await page.getByRole('searchbox').fill('cactus');
  await captureScreenshot('archive-no-results');
});

test('empty archive', async ({ page, openApp, captureScreenshot }) => {
  await openApp();
  await page.getByRole('tab', { name: 'Archive' }).click();
  await captureScreenshot('archive-empty');
});
