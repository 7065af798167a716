import { expect, reloadApp, test } from './support/test';

test('follows a cutting from the empty Home to the Archive, across a reload', async ({
  page,
  openApp,
}) => {
  await openApp();
  await page.getByRole('button', { name: 'Add your first cutting' }).click();
  await page.getByRole('textbox', { name: 'Parent plant' }).fill('Pothos');
  await page.getByRole('radio', { name: 'Water' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'First roots', exact: true }).click();
  await expect(page.getByText('First roots logged')).toBeVisible();

  await reloadApp(page);
  await page.getByRole('button', { name: /^Pothos.*Root nubs/ }).click();
  await expect(page.getByRole('button', { name: /^First roots, Day 1/ })).toBeAttached();

  await page.getByRole('button', { name: 'Potted up', exact: true }).click();
  await page.getByRole('button', { name: 'Archive as potted' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('0/5 active')).toBeVisible();
  await page.getByRole('tab', { name: 'Archive' }).click();
  await expect(page.getByRole('button', { name: /^Pothos.*Potted/ })).toBeVisible();
});

test('adds a cutting with a photo in 4 taps, method included', async ({ page, openApp }) => {
  await openApp({ sample: 'demo' });

  await page.getByRole('button', { name: 'Add cutting' }).click();
  await expect(page.getByRole('textbox', { name: 'Parent plant' })).toBeFocused();
  await page.keyboard.type('Hoya');
  await page.getByRole('radio', { name: 'Perlite' }).click();
  await page.getByRole('button', { name: 'Take photo' }).click();
  await expect(page.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: 'Open cover photo' })).toBeVisible();
});
