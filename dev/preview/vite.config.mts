import { transformAsync } from '@babel/core';
import path from 'node:path';
import { defineConfig, type Plugin } from 'vite';
import { rnw } from 'vite-plugin-rnw';
import { createMediaDirectoryPlugin } from './mediaDirectoryPlugin.mts';

const projectRoot = path.resolve(import.meta.dirname, '../..');
const port = Number(process.env.PREVIEW_PORT ?? 5173);

// Bundling these at start-up keeps the optimizer from reloading a page that discovers one later.
const PREBUNDLED_MODULES = [
  '@gorhom/bottom-sheet',
  '@hookform/resolvers/zod',
  '@react-native-community/slider',
  '@react-native-vector-icons/material-design-icons/static',
  '@react-navigation/bottom-tabs',
  '@react-navigation/native',
  '@react-navigation/native-stack',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'i18next',
  'intl-pluralrules',
  'papaparse',
  'react-dom/client',
  'react-error-boundary',
  'react-hook-form',
  'react-i18next',
  'react-native-calendars/src/calendar',
  'react-native-gesture-handler',
  'react-native-gesture-handler/ReanimatedSwipeable',
  'react-native-paper',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-svg',
  'react-native-web',
  'react-native-worklets',
  'react-native-zoom-toolkit',
  'react-redux',
  'zod/v3',
];

const workletsPlugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: /^(?!.*node_modules).*\.tsx?$|node_modules\/(@gorhom|react-native-(reanimated|worklets|gesture-handler|zoom-toolkit))\/.*\.js$/,
      code: /['"]worklet['"]|react-native-(reanimated|worklets|gesture-handler)/,
    },
    async handler(code: string, filename: string) {
      const result = await transformAsync(code, {
        filename,
        cwd: projectRoot,
        babelrc: false,
        configFile: false,
        retainLines: true,
        parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return result?.code ? { code: result.code, map: null } : null;
    },
  },
} satisfies Plugin;

export default defineConfig({
  root: import.meta.dirname,
  // rnw() recognises pre-bundled modules by the path segment `node_modules/.vite`.
  cacheDir: path.join(projectRoot, 'build/node_modules/.vite'),
  clearScreen: false,
  plugins: [rnw(), workletsPlugin, createMediaDirectoryPlugin()],
  envPrefix: 'EMULATOR_PORT_OFFSET',
  optimizeDeps: {
    include: PREBUNDLED_MODULES,
    // The optimizer skips Vite's plugins.
    rolldownOptions: { plugins: [workletsPlugin] },
  },
  build: {
    outDir: path.join(projectRoot, 'build/preview'),
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
  },
  server: { port, strictPort: true },
  preview: { port, strictPort: true },
});
