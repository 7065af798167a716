import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MonthlyCount } from '../../../domain/insights/computeInsights';
import { useFormatters } from '../../../shared/format/useFormatters';
import { useLayout } from '../../../shared/hooks/useLayout';
import { createStyles } from '../../../shared/theme/createStyles';
import { AppText, type AppTextProps } from '../../../shared/ui/AppText';
import { ChartCard } from './ChartCard';

const MAX_BAR_HEIGHT = 96;
const MIN_BAR_HEIGHT = 4;
/** A month name is wider than a bar on a phone, so only every second bar has one. */
const MONTH_LABEL_STEP = 2;
/** Twelve columns leave no room for larger text. */
const MAX_FONT_SCALE = 1.2;

function BarLabel(props: AppTextProps) {
  const styles = useStyles();
  return (
    <View style={styles.label}>
      <AppText align="center" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE} {...props} />
    </View>
  );
}

export function MonthChart({ months }: { months: readonly MonthlyCount[] }) {
  const { t } = useTranslation('insights');
  const { formatDate } = useFormatters();
  const { isTablet } = useLayout();
  const styles = useStyles();
  const maxCount = Math.max(1, ...months.map(({ count }) => count));
  const totalCount = months.reduce((sum, { count }) => sum + count, 0);
  const description = months
    .map(({ firstDate, count }) =>
      t('months.month', { month: formatDate(firstDate, 'monthYear'), count }),
    )
    .join(', ');

  return (
    <ChartCard title={t('months.title')} subtitle={t('months.total', { count: totalCount })}>
      <View accessible role="img" aria-label={description} style={styles.chart}>
        {months.map(({ firstDate, count }, index) => {
          const monthsAgo = months.length - 1 - index;
          const height = Math.max(MIN_BAR_HEIGHT, (count / maxCount) * MAX_BAR_HEIGHT);
          const hasMonthLabel = isTablet || monthsAgo % MONTH_LABEL_STEP === 0;
          return (
            <View key={firstDate} style={styles.column}>
              <BarLabel variant="captionStrong">{count > 0 ? count : ''}</BarLabel>
              <View style={[styles.bar, count === 0 && styles.emptyBar, { height }]} />
              <BarLabel variant="caption" color="textSecondary">
                {hasMonthLabel ? formatDate(firstDate, 'month') : ''}
              </BarLabel>
            </View>
          );
        })}
      </View>
    </ChartCard>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  column: { flex: 1, gap: 2 },
  bar: { borderRadius: 6, backgroundColor: colors.accent },
  emptyBar: { backgroundColor: colors.background },
  // The negative margin lets a label extend over its neighbouring columns.
  label: { height: 20, marginHorizontal: -spacing.md, justifyContent: 'center' },
}));
