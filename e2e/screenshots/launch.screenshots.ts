import { expect, test } from '../support/test';

test('first launch', async ({ page, openApp, captureScreenshot }) => {
  await openApp();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();

  await captureScreenshot('first-launch');
});
