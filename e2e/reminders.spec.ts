import type { Page } from '@playwright/test';
import { expect, reloadApp, test } from './support/test';

/** Two tasks are due: Golden pothos' water change and Monstera's root check. */
const DEMO_PARAMETERS = { sample: 'demo', now: '2027-03-10T08:00' };

function getDoneButtons(page: Page) {
  return page.getByRole('button', { name: /^Done:/ });
}

function countEvents(page: Page): Promise<number> {
  return page.evaluate(
    () =>
      window.preview.store
        .getState()
        .library.aggregates.flatMap(aggregate => aggregate.events)
        .filter(event => event.deletedAt === null).length,
  );
}

test('completes one task from Home in 1 tap, and undoes it in 1', async ({ page, openApp }) => {
  await openApp(DEMO_PARAMETERS);
  await expect(getDoneButtons(page)).toHaveCount(2);

  await getDoneButtons(page).first().click();
  await expect(getDoneButtons(page)).toHaveCount(1);

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(getDoneButtons(page)).toHaveCount(2);
});

test('completes everything due in 2 taps, and keeps it after a reload', async ({
  page,
  openApp,
}) => {
  await openApp(DEMO_PARAMETERS);
  const eventCount = await countEvents(page);

  await page.getByRole('tab', { name: 'Tasks' }).click();
  await page.getByRole('button', { name: 'Mark these 2 done' }).click();
  await expect(page.getByText('2 tasks logged')).toBeVisible();

  await reloadApp(page);
  await expect.poll(() => countEvents(page)).toBe(eventCount + 2);
});

for (const tabName of ['Home', 'Tasks']) {
  test(`logs one task for a double tap on ${tabName}`, async ({ page, openApp }) => {
    await openApp(DEMO_PARAMETERS);
    // Both of the first cutting's reminders are due from the next day.
    await page.evaluate(() => window.preview.services.clock.advanceDays(1));
    await page.getByRole('tab', { name: tabName }).click();
    const eventCount = await countEvents(page);

    await page
      .getByRole('button', { name: /^Done: Water change, Golden pothos/ })
      .last()
      .dblclick({ delay: 60 });
    await page.getByRole('button', { name: 'Undo' }).click();

    await expect.poll(() => countEvents(page)).toBe(eventCount);
  });
}

test('has calendar days of at least 44 points on the narrowest phone', async ({
  page,
  openApp,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(DEMO_PARAMETERS);
  await page.getByRole('tab', { name: 'Tasks' }).click();
  await page.getByRole('button', { name: 'Show calendar' }).click();
  await page.getByRole('button', { name: 'Next month' }).click();

  const box = await page.getByRole('button', { name: /^Friday, April 2, 2027/ }).boundingBox();

  expect(box?.width).toBeGreaterThanOrEqual(44);
  expect(box?.height).toBeGreaterThanOrEqual(44);
});
