import type { Page } from '@playwright/test';

const DRAG_STEP_COUNT = 24;
const DRAG_STEP_DURATION_MS = 10;

/**
 * The viewer reads a drag's direction from its initial velocity. The drag therefore accelerates
 * from rest, and its events carry fixed timestamps that a busy machine cannot stretch.
 */
export async function dragMouse(page: Page, start: [number, number], end: [number, number]) {
  const session = await page.context().newCDPSession(page);
  const startTimeMs = Date.now();

  async function sendEvent(type: 'mousePressed' | 'mouseMoved' | 'mouseReleased', step: number) {
    const progress = (step / DRAG_STEP_COUNT) ** 2;
    await session.send('Input.dispatchMouseEvent', {
      type,
      x: start[0] + (end[0] - start[0]) * progress,
      y: start[1] + (end[1] - start[1]) * progress,
      button: 'left',
      timestamp: (startTimeMs + step * DRAG_STEP_DURATION_MS) / 1000,
    });
  }

  await sendEvent('mousePressed', 0);
  for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
    await sendEvent('mouseMoved', step);
  }
  await sendEvent('mouseReleased', DRAG_STEP_COUNT);
}

/** Moves two fingers horizontally about `center`, from `startSpan` to `endSpan` points apart. */
export async function pinchTouchscreen(
  page: Page,
  [centerX, y]: [number, number],
  startSpan: number,
  endSpan: number,
) {
  const session = await page.context().newCDPSession(page);

  async function sendEvent(type: 'touchStart' | 'touchMove', step: number) {
    const span = startSpan + ((endSpan - startSpan) * step) / DRAG_STEP_COUNT;
    const touchPoints = [
      { id: 0, x: centerX - span / 2, y },
      { id: 1, x: centerX + span / 2, y },
    ];
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  await sendEvent('touchStart', 0);
  for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
    await sendEvent('touchMove', step);
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
