import { expect, test } from '../support/test';

test('insights without history', async ({ page, openApp, captureScreenshot }) => {
  await openApp();
  await page.getByRole('tab', { name: 'Insights' }).click();
  await captureScreenshot('insights-empty');

  await page.getByRole('button', { name: 'Add your first cutting' }).click();
  await page
    .getByRole('textbox', { name: 'Parent plant' })
    .fill('Philodendron hederaceum var. oxycardium Brasil silver stripe');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'First roots' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Too early to tell')).toBeVisible();
  await captureScreenshot('insights-too-few-results');
});

test('insights with a year of history', async ({ page, openApp, captureScreenshot }) => {
  await openApp({ sample: 'demo' });
  await page.getByRole('tab', { name: 'Insights' }).click();
  await page.getByRole('heading', { name: 'Success by method' }).waitFor();
  await captureScreenshot('insights');

  for (const [name, heading] of [
    ['insights-plants', 'Success by plant'],
    ['insights-months', 'Started per month'],
  ] as const) {
    await page.getByRole('heading', { name: heading }).evaluate(node => node.scrollIntoView());
    await captureScreenshot(name);
  }

  await page.getByRole('button', { name: 'How this is counted' }).click();
  await captureScreenshot('insights-rules');
});

test('rooting estimate', async ({ page, openApp, captureScreenshot }) => {
  await openApp({ sample: 'demo' });
  await page.getByRole('button', { name: 'Add cutting' }).click();
  await page.getByRole('button', { name: 'Use Golden pothos' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByText('usually roots by day').scrollIntoViewIfNeeded();
  await captureScreenshot('insights-rooting-estimate');
});
