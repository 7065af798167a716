import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { setOnline, waitForSync } from './support/sync';
import { expect, reloadApp, test } from './support/test';

// Each test drives two apps and the emulators.
test.describe.configure({ timeout: 180_000 });

async function addCutting(page: Page, parentPlant: string, hasPhoto = false): Promise<void> {
  await page
    .getByRole('button', { name: /^Add (your first )?cutting$/ })
    .first()
    .click();
  await page.getByRole('textbox', { name: 'Parent plant' }).fill(parentPlant);
  if (hasPhoto) {
    await page.getByRole('button', { name: 'Take photo' }).click();
    await expect(page.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
  }
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('tab', { name: 'Journal' })).toBeVisible();
}

async function goBack(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Back', exact: true }).click();
}

function getCard(page: Page, parentPlant: string) {
  return page.getByRole('button', { name: new RegExp(`^${parentPlant}`) });
}

function getFreeCounter(page: Page) {
  return page.getByRole('button', { name: /^\d\/5 active$/ });
}

/** Returns the long edge of the largest image that has loaded. */
function getLargestImageEdge(page: Page): Promise<number> {
  return page.evaluate(() =>
    Math.max(
      0,
      ...[...document.images].flatMap(image => [image.naturalWidth, image.naturalHeight]),
    ),
  );
}

test('acceptance check 8: a cutting, a photo and an event saved offline reach the second device', async ({
  page,
  context,
  openApp,
}) => {
  const user = randomUUID();
  const secondPage = await context.newPage();
  await openApp({ user });
  await openApp({ user, device: 'b' }, secondPage);
  await Promise.all([waitForSync(page), waitForSync(secondPage)]);

  await setOnline(page, false);
  await addCutting(page, 'Pothos', true);
  await page.getByRole('button', { name: 'First roots' }).click();
  await expect(page.getByText('First roots logged')).toBeVisible();
  await expect.poll(() => getLargestImageEdge(page)).toBeGreaterThan(1000);
  await reloadApp(page);
  await expect(getCard(page, 'Pothos')).toContainText('Root nubs');
  await expect(getCard(secondPage, 'Pothos')).toBeHidden();

  await setOnline(page, true);

  await expect(getCard(secondPage, 'Pothos')).toContainText('Root nubs');
  await getCard(secondPage, 'Pothos').click();
  await expect(secondPage.getByRole('button', { name: /^First roots, / })).toBeVisible();
  await expect
    .poll(() => getLargestImageEdge(secondPage), { timeout: 45_000 })
    .toBeGreaterThan(1000);
});

test('acceptance check 10: a purchase lifts the limit on both devices, and Restore returns it after a reinstall', async ({
  page,
  context,
  openApp,
}) => {
  const user = randomUUID();
  const secondPage = await context.newPage();
  await openApp({ user });
  for (const parentPlant of ['First', 'Second', 'Third', 'Fourth', 'Fifth']) {
    await addCutting(page, parentPlant);
    await goBack(page);
  }
  await waitForSync(page);
  await openApp({ user, device: 'b' }, secondPage);
  await waitForSync(secondPage);
  await expect(getFreeCounter(secondPage)).toHaveAccessibleName('5/5 active');

  await page.getByRole('button', { name: 'Add cutting' }).click();
  await page.getByRole('button', { name: /^Buy for/ }).click();
  await expect(page.getByText('Unlimited cuttings unlocked')).toBeVisible();

  await expect(getFreeCounter(page)).toBeHidden();
  await addCutting(page, 'Sixth');
  await expect(getFreeCounter(secondPage)).toBeHidden({ timeout: 45_000 });

  // Offline, and with a store that answers only Restore, nothing else can return the unlock.
  await setOnline(page, false);
  const ownership = await page.evaluate(async () => {
    const { billing } = window.preview.services;
    const { ownership: storeOwnership } = billing;
    billing.resetOwnership();
    await window.preview.uninstallApp();
    return storeOwnership;
  });
  await reloadApp(page);
  await getFreeCounter(page).click();
  await page.evaluate(
    value => void Object.assign(window.preview.services.billing, { ownership: value }),
    ownership,
  );
  await page.getByRole('button', { name: 'Restore purchase' }).click();

  await expect(page.getByText('Purchase restored')).toBeVisible();
  await expect(getFreeCounter(page)).toBeHidden();
});
