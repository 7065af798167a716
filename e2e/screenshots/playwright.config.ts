import { defineConfig } from '@playwright/test';
import { baseConfig } from '../support/baseConfig';
import type { PreviewOptions } from '../support/test';

function createVariant(name: string, width: number, height: number, fontScale = '1') {
  const use: PreviewOptions = { defaultParameters: { systemBars: 'on', fontScale } };
  return { name, use: { ...use, viewport: { width, height } } };
}

export default defineConfig(baseConfig, {
  testMatch: '*.screenshots.ts',
  outputDir: '../../build/test-results/screenshots',
  timeout: 180_000,
  projects: [
    createVariant('small', 320, 568),
    createVariant('phone', 390, 844),
    createVariant('tablet', 820, 1180),
    createVariant('large-text', 390, 844, '2'),
  ],
});
