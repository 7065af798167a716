import type { Page } from '@playwright/test';
import { expect, test } from './support/test';

const WINDOW_SIZE = { width: 375, height: 667 };
const KEYBOARD_HEIGHT = 300;

test.use({ viewport: WINDOW_SIZE });

/** A phone's keyboard takes its height from the layout, as a smaller viewport does. */
function showKeyboard(page: Page): Promise<void> {
  return page.setViewportSize({ ...WINDOW_SIZE, height: WINDOW_SIZE.height - KEYBOARD_HEIGHT });
}

test('keeps the focused field of the cutting form above the keyboard', async ({
  page,
  openApp,
}) => {
  await openApp();
  await page.getByRole('button', { name: 'Add your first cutting' }).click();
  await page.getByRole('button', { name: 'More details' }).click();
  const field = page.getByRole('textbox', { name: 'Location' });
  await field.evaluate(element => element.scrollIntoView({ block: 'end' }));
  await field.click();

  await showKeyboard(page);

  await expect(field).toBeInViewport({ ratio: 1 });
});

test('keeps the focused field of a tall sheet above the keyboard', async ({ page, openApp }) => {
  await openApp({ sample: 'demo' });
  await page.getByRole('button', { name: /^Tradescantia/ }).click();
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Archive', exact: true }).click();
  const sheet = page.getByRole('dialog', { name: 'How did it end?' });
  // A click during the opening animation would make the browser scroll the sheet's container.
  await expect(sheet.getByRole('button', { name: 'Archive' })).toBeInViewport({ ratio: 1 });
  const field = sheet.getByRole('textbox', { name: 'How many?' });
  await field.click();

  await showKeyboard(page);

  await expect(field).toBeInViewport({ ratio: 1 });
});
