import { readFile } from 'node:fs/promises';
import { chooseCsvFile, openImport } from './support/csv';
import { expect, test } from './support/test';

test('imports a spreadsheet and exports its events', async ({ page, openApp }) => {
  await openApp();
  await openImport(page);
  await chooseCsvFile(page, 'Plant;Started;First roots\nGrünlilie;01.03.2025;14.03.2025');
  await page.getByRole('button', { name: 'Import 1 cutting' }).click();
  await page.getByRole('button', { name: 'Show my cuttings' }).click();
  await expect(page.getByText('1/5 active')).toBeVisible();

  await page.getByRole('tab', { name: 'Settings' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export CSV' }).click();
  const text = await readFile(await (await download).path(), 'utf8');
  expect(text).toContain(',Grünlilie,,water,2025-03-01,4,false,,first_roots,2025-03-14T12:00:00');
});

test('mounts only the visible rows of a long list of bad rows', async ({ page, openApp }) => {
  await openApp();
  await openImport(page);
  await chooseCsvFile(page, `Plant,Started\n${'Pothos,someday\n'.repeat(3_000)}`);
  await expect(page.getByText('Row 2 · Pothos')).toBeVisible();
  expect(await page.getByText(/^Row \d+/).count()).toBeLessThan(50);
});
