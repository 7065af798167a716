import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getRate } from '../../../domain/insights/statistics';
import { joinLabels } from '../../../i18n/labels';
import { useLayout } from '../../../shared/hooks/useLayout';
import type { TintToken } from '../../../shared/theme/tints';
import { spacing } from '../../../shared/theme/tokens';
import { AppText } from '../../../shared/ui/AppText';
import { ProgressBar } from '../../../shared/ui/ProgressBar';
import { formatPercent } from '../formatPercent';

interface RateRowProps {
  name: string;
  count: number;
  totalCount: number;
  /** States `count` and `totalCount` in words. */
  countText: string;
  detail?: string;
  color?: TintToken;
}

/** One bar of a chart, read as one sentence. A small sample shows its count and no bar. */
export function RateRow({ name, count, totalCount, countText, detail, color }: RateRowProps) {
  const { t } = useTranslation('insights');
  const { isLargeText } = useLayout();
  const rate = getRate(count, totalCount);
  const percent = rate === null ? null : formatPercent(t, rate);
  const caveat = rate === null && totalCount > 0 ? t('row.tooFew') : null;
  const footnote = joinLabels(caveat, detail);

  return (
    <View
      accessible
      role="group"
      aria-label={[name, countText, percent, footnote].filter(Boolean).join(', ')}
      style={styles.row}
    >
      <View style={!isLargeText && styles.line}>
        <AppText variant="label" style={styles.name}>
          {name}
        </AppText>
        <View style={styles.line}>
          <AppText variant="secondary" color="textSecondary" style={styles.name}>
            {countText}
          </AppText>
          {percent !== null && (
            <AppText variant="label" align="right" style={styles.percent}>
              {percent}
            </AppText>
          )}
        </View>
      </View>
      {rate !== null && <ProgressBar progress={rate} color={color} />}
      {footnote !== '' && (
        <AppText variant="caption" color="textSecondary">
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs },
  line: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  name: { flexShrink: 1 },
  percent: { minWidth: 40 },
});
