import { test as baseTest, expect, type Page } from '@playwright/test';
import path from 'node:path';
import type { PreviewParameters } from '../../dev/preview/parameters';
import type {} from '../../dev/preview/Preview';
import { findPageDefects } from './pageDefects';

const SCREENSHOT_DIRECTORY = path.resolve(__dirname, '../../build/screenshots');

// Longer than the app's transitions, which run in JavaScript and so cannot be awaited.
const ANIMATION_DURATION_MS = 500;

export interface PreviewOptions {
  defaultParameters: PreviewParameters;
}

interface PreviewFixtures {
  /** Fails the test unless it ends empty. A test that expects an error removes it. */
  browserErrors: string[];
  /** Opens the app alone. Pass `targetPage` (from `context.newPage()`) for a second device. */
  openApp: (parameters?: PreviewParameters, targetPage?: Page) => Promise<void>;
  /**
   * Saves the current state as build/screenshots/<variant>/<name>-{light,dark}.png, and fails the
   * test if `findPageDefects` reports anything.
   */
  captureScreenshot: (name: string) => Promise<void>;
}

async function waitForApp(page: Page): Promise<void> {
  await page.waitForFunction(() => 'preview' in window, undefined, { timeout: 60_000 });
}

export async function reloadApp(page: Page): Promise<void> {
  await page.reload();
  await waitForApp(page);
}

export const test = baseTest.extend<PreviewOptions & PreviewFixtures>({
  defaultParameters: [{}, { option: true }],

  browserErrors: [
    async ({ context }, provideFixture) => {
      const errors: string[] = [];
      context.on('weberror', webError => errors.push(String(webError.error().stack)));
      context.on('console', message => {
        if (message.type() === 'error') {
          errors.push(message.text());
        }
      });
      await provideFixture(errors);
      expect(errors, 'console errors and uncaught exceptions').toEqual([]);
    },
    { auto: true },
  ],

  openApp: async ({ page, defaultParameters }, provideFixture) => {
    await provideFixture(async (parameters, targetPage = page) => {
      const query = new URLSearchParams({
        frame: 'off',
        // Only a test that names a login needs the emulators.
        sync: parameters?.user ? 'emulators' : 'off',
        ...defaultParameters,
        ...parameters,
      });
      await targetPage.goto(`/?${query.toString()}`);
      await waitForApp(targetPage);
    });
  },

  captureScreenshot: async ({ page }, provideFixture, { project }) => {
    await provideFixture(async name => {
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(ANIMATION_DURATION_MS);
        await page.screenshot({
          path: path.join(SCREENSHOT_DIRECTORY, project.name, `${name}-${colorScheme}.png`),
        });
      }
      expect.soft(await findPageDefects(page), `defects in ${name}`).toEqual([]);
    });
  },
});

export { expect };
