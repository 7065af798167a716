import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/__tests__/**', '**/*.test.{ts,tsx}'];
const MISSING_ON_HERMES = ['structuredClone', 'TextDecoder'];

/** The other directories of src/ that each one may import. */
const ALLOWED_IMPORTS = {
  app: ['features', 'shared', 'store', 'sync', 'i18n', 'services', 'domain'],
  features: ['shared', 'store', 'sync', 'i18n', 'services', 'domain'],
  shared: ['i18n', 'services', 'domain'],
  sync: ['store', 'i18n', 'services', 'domain'],
  store: ['sync', 'i18n', 'services', 'domain'],
  platform: ['shared', 'i18n', 'services', 'domain'],
  i18n: ['services', 'domain'],
  services: ['i18n', 'domain'],
  domain: [],
};

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
    target: `src/${layer}`,
    from: 'src',
    except: [layer, ...allowedLayers],
    message: `src/${layer} may import only: ${[layer, ...allowedLayers].join(', ')}.`,
  })),
  { target: 'functions', from: 'src', except: ['domain'], message: 'Import only src/domain.' },
  {
    target: ['src', 'functions', 'index.js'],
    from: ['dev', 'e2e', 'scripts', 'benchmarks'],
    message: 'Release code must not import development code.',
  },
];

const restrictedPackages = [
  { regex: '^zod(/v4.*)?$', message: 'Import zod/v3, which is smaller.' },
  { regex: '^date-fns$', message: 'Import each function from its own module.' },
  { regex: '^(node:|react-dom|react-native-web)', message: 'The phone has no such module.' },
];

const browserBranchSelectors = [
  {
    selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
    message: 'src/ has no browser branches. Hand a stand-in in from dev/.',
  },
  {
    selector: "CallExpression[callee.object.name='Platform'] Property[key.name='web']",
    message: 'src/ has no browser branches. Hand a stand-in in from dev/.',
  },
];

const COLOR_PATTERN = String.raw`/^(#[\da-f]{3,8}$|(rgb|hsl)a?\()/i`;
const colorLiteralSelectors = [
  `Literal[value=${COLOR_PATTERN}]`,
  `TemplateElement[value.raw=${COLOR_PATTERN}]`,
  'Property[key.name=/color$/i] > Literal[value=/^(white|black|red|green|blue|gr[ae]y)$/]',
].map(selector => ({ selector, message: 'Take colours from the theme tokens.' }));

export default defineConfig(
  globalIgnores(['android/', 'ios/', 'build/', 'coverage/', 'functions/lib/', 'vendor/']),
  js.configs.recommended,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { ...globals.node, __DEV__: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.recommended],
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['{src,dev,functions,scripts,benchmarks,e2e}/**/*.{ts,tsx}', 'index.js'],
    ignores: TEST_FILES,
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    files: ['{src,dev,functions,scripts,benchmarks,e2e}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.json', 'functions/tsconfig.json', 'dev/tsconfig.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: { '@typescript-eslint/no-floating-promises': 'error' },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        '__DEV__',
        'Buffer',
        'document',
        'process',
        'window',
        ...MISSING_ON_HERMES,
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Intl', property: 'RelativeTimeFormat', message: 'Hermes lacks it.' },
      ],
      'no-restricted-imports': ['error', { patterns: restrictedPackages }],
      'no-restricted-syntax': ['error', ...browserBranchSelectors, ...colorLiteralSelectors],
    },
  },
  {
    files: ['src/shared/{theme,illustration}/**/*.{ts,tsx}'],
    rules: { 'no-restricted-syntax': ['error', ...browserBranchSelectors] },
  },
  {
    files: ['src/domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            ...restrictedPackages,
            { regex: '^@?(react|redux|firebase|i18next)', message: 'src/domain holds pure rules.' },
          ],
        },
      ],
    },
  },
  {
    files: [...TEST_FILES, 'e2e/**/*.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.name=/^(describe|it|test)$/][property.name=/^(only|skip|todo|fixme)$/]',
          message: 'Every test runs.',
        },
      ],
    },
  },
);
