import type { Locator, Page } from '@playwright/test';
import { expect, test } from './support/test';

const SWIPE_STEP_COUNT = 10;
const SWIPE_STEP_DISTANCE = 16;

test.use({ hasTouch: true });

/** Playwright's touchscreen only taps, so the drag goes through the DevTools protocol. */
async function swipeLeft(page: Page, row: Locator): Promise<void> {
  await row.evaluate(element => element.scrollIntoView({ block: 'center' }));
  await row.hover();
  const box = await row.boundingBox();
  if (!box) {
    throw new Error('Expected row to have a bounding box');
  }
  const session = await page.context().newCDPSession(page);
  for (let stepIndex = 0; stepIndex <= SWIPE_STEP_COUNT; stepIndex += 1) {
    const x = box.x + box.width * 0.75 - stepIndex * SWIPE_STEP_DISTANCE;
    await session.send('Input.dispatchTouchEvent', {
      type: stepIndex === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x, y: box.y + box.height / 2 }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

function getNewLeafRow(page: Page): Locator {
  return page.getByRole('button', { name: /^New leaf, Day 17/ });
}

async function deleteNewLeafBySwipe(page: Page): Promise<void> {
  await swipeLeft(page, getNewLeafRow(page));
  // The newest event is the first row.
  await page.getByText('Delete', { exact: true }).first().click();
}

test.beforeEach(async ({ page, openApp }) => {
  await openApp({ sample: 'demo', now: '2027-05-01T20:00' });
  await page.getByRole('button', { name: /^Golden pothos/ }).click();
});

test('deletes an event with a swipe', async ({ page }) => {
  await deleteNewLeafBySwipe(page);

  await expect(page.getByText('New leaf deleted')).toBeVisible();
  await expect(getNewLeafRow(page)).toHaveCount(0);
});

test('restores a swiped event on Undo', async ({ page }) => {
  await deleteNewLeafBySwipe(page);
  await expect(getNewLeafRow(page)).toHaveCount(0);

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(getNewLeafRow(page)).toBeVisible();
});
