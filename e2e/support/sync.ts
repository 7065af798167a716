import { expect, type Page } from '@playwright/test';

export async function setOnline(page: Page, isOnline: boolean): Promise<void> {
  await page.evaluate(value => window.preview.services.connectivity.setOnline(value), isOnline);
}

export async function waitForSync(page: Page): Promise<void> {
  await expect
    .poll(() => page.evaluate(() => window.preview.store.getState().syncStatus.phase), {
      timeout: 45_000,
    })
    .toBe('idle');
}
