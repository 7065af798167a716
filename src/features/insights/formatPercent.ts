import type { TFunction } from 'i18next';

/** Rounds `rate` (0 to 1) to a whole percentage. Only exactly 0 and 1 become 0% and 100%. */
export function formatPercent(t: TFunction<'insights'>, rate: number): string {
  const percent = Math.round(rate * 100);
  return t('percent', {
    percent: rate === 0 || rate === 1 ? percent : Math.min(Math.max(percent, 1), 99),
  });
}
