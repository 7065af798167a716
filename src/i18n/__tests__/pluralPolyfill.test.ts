import { readFileSync } from 'node:fs';

jest.mock('react-native-get-random-values', () => ({}));

// Hermes has no `Intl.PluralRules`, so the polyfills and i18next are evaluated without Node's.
Reflect.deleteProperty(Intl, 'PluralRules');
jest.requireActual('../../platform/polyfills');
const { i18n } = jest.requireActual<typeof import('../i18n')>('../i18n');

it('imports the polyfills before any module that can initialize i18next', () => {
  const entrySource = readFileSync(require.resolve('../../../index'), 'utf8');

  expect(/^import .*/m.exec(entrySource)?.[0]).toBe("import './src/platform/polyfills';");
});

it.each([
  [0, '0 zakończonych sadzonek'],
  [1, '1 zakończona sadzonka'],
  [2, '2 zakończone sadzonki'],
  [5, '5 zakończonych sadzonek'],
  [12, '12 zakończonych sadzonek'],
  [21, '21 zakończonych sadzonek'],
  [22, '22 zakończone sadzonki'],
])('selects the Polish plural form for %i', (count, expectedText) => {
  expect(i18n.t('archive:cuttingCount', { count, lng: 'pl' })).toBe(expectedText);
});

it('selects the French singular for 0', () => {
  expect(i18n.t('archive:cuttingCount', { count: 0, lng: 'fr' })).toBe('0 bouture terminée');
});

it('selects the only Japanese form for 1', () => {
  expect(i18n.t('dayCount', { count: 1, lng: 'ja' })).toBe('1日');
});
