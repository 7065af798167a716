import { chooseCsvFile, openImport } from '../support/csv';
import { expect, test } from '../support/test';

const GROWER_FILE = `Propagation log

Plant;Started;Medium;Status;Qty;Price
Golden pothos;03/04/2025;water;rooting;3;
Monstera;05/04/2025;moss;potted;1;12
Hoya carnosa;last spring;aeroponics;;1;
Philodendron hederaceum ‘Brasil’ from the big kitchen window;06/05/2025;leca;;2;
;07/05/2025;soil;;1;
Pilea;08/05/2025;soil;;1;
Coleus;09/05/2025;;;6;
Rosemary;10/05/2025;perlite;;4;
Begonia maculata;11/05/2025;water;;1;`;

test.beforeEach(async ({ page, openApp }) => {
  await openApp();
  await openImport(page);
});

test('import preview and result', async ({ page, captureScreenshot }) => {
  await captureScreenshot('import-intro');
  await chooseCsvFile(page, GROWER_FILE);
  await expect(page.getByText('Which date is 03/04/2025?')).toBeVisible();
  await captureScreenshot('import-date-question');

  await page.getByRole('radio', { name: 'Apr 3, 2025' }).click();
  await captureScreenshot('import-preview');
  await page.getByRole('switch', { name: 'Set up reminders' }).hover();
  await page.mouse.wheel(0, 360);
  await captureScreenshot('import-rows');

  await page.getByRole('button', { name: 'Import 6 cuttings' }).click();
  await expect(page.getByRole('heading', { name: '6 cuttings added' })).toBeVisible();
  await captureScreenshot('import-result');
});

test('import column matching', async ({ page, captureScreenshot }) => {
  await chooseCsvFile(page, 'Wat,Wanneer,Waar\nPothos,2025-03-25,Keuken');
  await captureScreenshot('import-columns');
  await page.getByRole('button', { name: /^Parent plant/ }).click();
  await captureScreenshot('import-column-sheet');
});

test('import progress', async ({ page, captureScreenshot }) => {
  await chooseCsvFile(page, `Plant,Date,Status\n${'Pothos,2025-03-25,potted\n'.repeat(4_000)}`);
  await page.getByRole('button', { name: /^Import 4/ }).click();
  await captureScreenshot('import-progress');
});

test('import save error', async ({ page, captureScreenshot }) => {
  await chooseCsvFile(page, 'Plant,Date\nPothos,2025-03-25');
  await page.evaluate(() => {
    window.preview.services.storage.writeFaults.error = new Error('ENOSPC');
  });
  await page.getByRole('button', { name: 'Import 1 cutting' }).click();
  await expect(page.getByText('The import stopped')).toBeVisible();
  await captureScreenshot('import-save-error');
});

test('import file error', async ({ page, captureScreenshot }) => {
  await chooseCsvFile(page, Buffer.from('Plant,Date', 'utf16le'));
  await captureScreenshot('import-error');
});
