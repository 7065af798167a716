import { expect, test } from '../support/test';

test('settings', async ({ page, openApp, captureScreenshot }) => {
  await openApp({ sample: 'demo', sync: 'memory' });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByText('Up to date')).toBeVisible();
  await captureScreenshot('settings-top');

  await page.getByRole('button', { name: /^Theme/ }).evaluate(row => row.scrollIntoView());
  await captureScreenshot('settings-middle');

  await page.getByRole('button', { name: /^Theme/ }).click();
  await captureScreenshot('settings-theme-sheet');
  await page.getByRole('radio', { name: 'Same as phone' }).click();

  await page.getByRole('button', { name: /^Language/ }).click();
  await captureScreenshot('settings-language-sheet');
  await page.getByRole('radio', { name: 'Same as phone' }).click();

  await page.getByRole('button', { name: 'Privacy' }).evaluate(row => row.scrollIntoView());
  await captureScreenshot('settings-bottom');

  await page.getByRole('button', { name: 'Privacy' }).click();
  await captureScreenshot('settings-privacy-sheet');
});
