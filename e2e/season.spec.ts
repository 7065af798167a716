import type { Page } from '@playwright/test';
import { expect, test } from './support/test';

const SPRING_PLANTS = ['Pothos', 'Hoya', 'Coleus'];
const SUMMER_PLANTS = ['Basil', 'Mint', 'Fig', 'Begonia', 'Pilea'];

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

function openCutting(page: Page, parentPlant: string): Promise<void> {
  return pressButton(page, new RegExp(`^${parentPlant},`));
}

function advanceDays(page: Page, dayCount: number): Promise<void> {
  return page.evaluate(days => window.preview.services.clock.advanceDays(days), dayCount);
}

/** Starts and ends on Home. */
async function addCuttings(page: Page, parentPlants: string[]): Promise<void> {
  for (const parentPlant of parentPlants) {
    await pressButton(page, /^Add (your first )?cutting$/);
    await page.getByRole('textbox', { name: 'Parent plant' }).fill(parentPlant);
    await pressButton(page, 'Save');
    await pressButton(page, 'Back');
  }
}

test('follows a season from the first cutting to the sixth active one', async ({
  page,
  openApp,
}) => {
  test.slow();
  await openApp({ sync: 'off', now: '2027-03-01T10:00' });

  await test.step('takes three cuttings', async () => {
    await addCuttings(page, SPRING_PLANTS);
    await expect(page.getByRole('button', { name: '3/5 active' })).toBeVisible();
  });

  await test.step('misses two weeks of care, and catches up', async () => {
    await advanceDays(page, 14);
    await openTab(page, 'Tasks');
    await expect(page.getByText('9 days overdue')).toHaveCount(3);
    await pressButton(page, 'Mark these 6 done');
    await expect(page.getByText('6 tasks logged')).toBeVisible();
    await openTab(page, 'Home');
    await expect(page.getByRole('button', { name: /^Done:/ })).toHaveCount(0);
  });

  await test.step('marks one as failed', async () => {
    await openCutting(page, 'Coleus');
    await pressButton(page, 'More actions');
    await pressButton(page, 'Mark failed');
    await page.getByRole('radio', { name: 'Rot' }).click();
    await pressButton(page, 'Mark failed');
    await pressButton(page, 'Back');
    await expect(page.getByRole('button', { name: '2/5 active' })).toBeVisible();
  });

  await test.step('pots the other two', async () => {
    await advanceDays(page, 30);
    for (const parentPlant of ['Pothos', 'Hoya']) {
      await openCutting(page, parentPlant);
      await pressButton(page, 'Potted up');
      await pressButton(page, 'Archive as potted');
      await pressButton(page, 'Back');
    }
    await openTab(page, 'Archive');
    await expect(page.getByRole('button', { name: /^(Pothos|Hoya),.*Potted/ })).toHaveCount(2);
    await expect(page.getByRole('button', { name: /^Coleus,.*Failed/ })).toBeVisible();
  });

  await test.step('reaches the free limit', async () => {
    await openTab(page, 'Home');
    await addCuttings(page, SUMMER_PLANTS);
    await pressButton(page, 'Add cutting');
    await expect(page.getByText(/the most the free version holds/)).toBeVisible();
  });

  await test.step('buys, and adds a sixth', async () => {
    await pressButton(page, /^Buy for/);
    await addCuttings(page, ['Monstera']);
    await expect(page.getByRole('button', { name: /, Day 1,/ })).toHaveCount(6);
  });
});
