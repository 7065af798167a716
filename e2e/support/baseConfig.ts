import type { PlaywrightTestConfig } from '@playwright/test';
import path from 'node:path';
import { findExecutable } from '../../scripts/findExecutable';

const port = process.env.PREVIEW_PORT ?? '5174';
const previewUrl = `http://localhost:${port}`;
const viteOptions = `--config dev/preview/vite.config.mts --outDir ../../build/preview-${port}`;

function getChromiumPath(): string {
  const chromiumPath =
    process.env.CHROMIUM_PATH ?? findExecutable('chromium') ?? findExecutable('chromium-browser');
  if (!chromiumPath) {
    throw new Error('chromium is not on PATH; install it or set CHROMIUM_PATH to its executable');
  }
  return chromiumPath;
}

export const baseConfig = {
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: process.env.PREVIEW_URL ?? previewUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: getChromiumPath(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-gpu',
        '--disable-quic',
        '--disable-sync',
        '--no-first-run',
      ],
    },
  },
  webServer: process.env.PREVIEW_URL
    ? undefined
    : {
        // Development mode keeps React's warnings, which fail a test.
        command: `vite build --mode development --logLevel error ${viteOptions} && vite preview ${viteOptions}`,
        cwd: path.resolve(__dirname, '../..'),
        env: { NODE_ENV: 'development', PREVIEW_PORT: port },
        url: previewUrl,
        timeout: 300_000,
      },
} satisfies PlaywrightTestConfig;
