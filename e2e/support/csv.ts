import type { Page } from '@playwright/test';

export async function openImport(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Import a spreadsheet' }).click();
}

export async function chooseCsvFile(page: Page, content: string | Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose (a|another) file$/ }).click();
  const buffer = typeof content === 'string' ? Buffer.from(content) : content;
  await (await fileChooser).setFiles({ name: 'My cuttings.csv', mimeType: 'text/csv', buffer });
}
