import { defineConfig } from '@playwright/test';
import { baseConfig } from './e2e/support/baseConfig';

export default defineConfig(baseConfig, {
  outputDir: 'build/test-results/e2e',
  projects: [{ name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' }],
});
