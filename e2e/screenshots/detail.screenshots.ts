import type { Page } from '@playwright/test';
import { expect, test } from '../support/test';

const LONG_NAME = 'Philodendron hederaceum oxycardium Brasil from my greenhouse';

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

async function chooseMenuAction(page: Page, name: string): Promise<void> {
  await pressButton(page, 'More actions');
  await pressButton(page, name);
}

async function scrollToHeading(page: Page, name: string): Promise<void> {
  await page.getByRole('heading', { name }).evaluate(element => element.scrollIntoView());
}

test.beforeEach(({ openApp }) => openApp({ sample: 'demo', now: '2027-05-01T20:00' }));

test('journal', async ({ page, captureScreenshot }) => {
  await pressButton(page, /^Golden pothos/);
  await captureScreenshot('detail-journal');

  await page
    .getByRole('button', { name: 'Water change', exact: true })
    .evaluate(element => element.scrollIntoView());
  await captureScreenshot('detail-quick-log');

  await pressButton(page, /^Stage 5 of 8/);
  await captureScreenshot('detail-stages');
  await pressButton(page, 'Close');

  await scrollToHeading(page, 'History');
  await captureScreenshot('detail-history');

  await pressButton(page, /^New leaf, Day 17/);
  await captureScreenshot('detail-event');
});

test('note', async ({ page, captureScreenshot }) => {
  await pressButton(page, /^Golden pothos/);
  await pressButton(page, 'Note');
  await captureScreenshot('detail-note');

  await page.getByRole('textbox', { name: 'Note' }).fill('The roots keep growing. '.repeat(22));
  await pressButton(page, 'Save');
  await captureScreenshot('detail-note-error');

  await pressButton(page, 'Close');
  await captureScreenshot('detail-note-discard');
});

test('potting', async ({ page, captureScreenshot }) => {
  await pressButton(page, /^Golden pothos/);
  await pressButton(page, 'Potted up');
  await captureScreenshot('detail-potting');

  await pressButton(page, 'Archive as potted');
  await captureScreenshot('detail-archived');

  await pressButton(page, 'Edit outcome');
  await captureScreenshot('detail-outcome');
});

test('batch', async ({ page, captureScreenshot }) => {
  await pressButton(page, /^Tradescantia/);
  await pressButton(page, 'More actions');
  await captureScreenshot('detail-menu');

  await pressButton(page, 'Archive');
  await captureScreenshot('detail-archive');

  await page.getByRole('radio', { name: 'Failed' }).click();
  await page.getByRole('textbox', { name: 'How many?' }).fill('2');
  await captureScreenshot('detail-archive-batch');

  await pressButton(page, 'Archive');
  await scrollToHeading(page, 'Family');
  await captureScreenshot('detail-lineage');

  await pressButton(page, 'Potted up');
  await captureScreenshot('detail-potting-batch');
});

test('long names', async ({ page, captureScreenshot }) => {
  await pressButton(page, /^Monstera/);
  await chooseMenuAction(page, 'Edit');
  await page.getByRole('textbox', { name: 'Parent plant' }).fill(LONG_NAME);
  await pressButton(page, 'Save');
  await captureScreenshot('detail-long-name');

  await chooseMenuAction(page, 'Delete');
  await captureScreenshot('detail-delete');
});

test('missing cutting', async ({ page, captureScreenshot }) => {
  await pressButton(page, /^Monstera/);
  await page.evaluate(() => window.preview.store.dispatch({ type: 'library/cleared' }));
  await expect(page.getByText('This cutting is gone')).toBeVisible();

  await captureScreenshot('detail-missing');
});
