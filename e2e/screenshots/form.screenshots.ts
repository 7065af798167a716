import type { Page } from '@playwright/test';
import { expect, reloadApp, test } from '../support/test';

const LONG_NAME = 'Philodendron hederaceum var. oxycardium Brasil silver stripe';

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

test('first cutting', async ({ page, openApp, captureScreenshot }) => {
  await openApp();
  await pressButton(page, 'Add your first cutting');
  await expect(getField(page, 'Parent plant')).toBeFocused();
  await captureScreenshot('form-empty');

  await pressButton(page, 'More details');
  await getField(page, 'Note').fill('Two nodes, cut from the long vine by the window.');
  await getField(page, 'How many').fill('0');
  await pressButton(page, 'Save');
  await expect(page.getByText('Enter the plant’s name.')).toBeInViewport();
  await captureScreenshot('form-name-error');

  await getField(page, 'Parent plant').fill(LONG_NAME);
  await pressButton(page, 'Save');
  await expect(page.getByText('Enter a number from 1 to 999.')).toBeInViewport();
  await captureScreenshot('form-details-error');

  await pressButton(page, 'Close');
  await captureScreenshot('form-discard');
});

test('new cutting with history', async ({ page, openApp, captureScreenshot }) => {
  await openApp({ sample: 'demo' });
  await pressButton(page, 'Add cutting');
  await captureScreenshot('form-suggestions');

  await pressButton(page, 'Use Golden pothos');
  await page.getByRole('radio', { name: 'Air layering' }).click();
  await captureScreenshot('form-method-suggestion');

  await pressButton(page, 'Take photo');
  await pressButton(page, 'Take photo');
  await expect(page.getByRole('button', { name: 'Remove photo 2' })).toBeVisible();
  await captureScreenshot('form-photos');
});

test('edit', async ({ page, openApp, captureScreenshot }) => {
  await openApp({ sample: 'demo' });
  await page.getByRole('button', { name: /^Golden pothos/ }).click();
  await pressButton(page, 'More actions');
  await pressButton(page, 'Edit');
  await page.getByRole('radio', { name: 'Soil' }).click();
  await captureScreenshot('form-edit');
});

test('restored draft', async ({ page, openApp, captureScreenshot }) => {
  await openApp();
  await pressButton(page, 'Add your first cutting');
  await getField(page, 'Parent plant').fill('Hoya carnosa');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a photo');
  await fileChooser;

  await reloadApp(page);

  await expect(getField(page, 'Parent plant')).toHaveValue('Hoya carnosa');
  await captureScreenshot('form-restored-draft');
});

test('Undo above Save', async ({ page, openApp, captureScreenshot }) => {
  await openApp({ sample: 'demo' });
  await page.getByRole('button', { name: /^Done/ }).first().click();
  await pressButton(page, 'Add cutting');
  await captureScreenshot('form-undo');
});
