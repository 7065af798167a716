import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Statistics } from '../../../domain/insights/statistics';
import { useLayout } from '../../../shared/hooks/useLayout';
import { spacing } from '../../../shared/theme/tokens';
import { AppText } from '../../../shared/ui/AppText';
import { Card } from '../../../shared/ui/Card';
import { formatPercent } from '../formatPercent';

function Tile({ value, caption }: { value: string; caption: string }) {
  const { isNarrow, isLargeText } = useLayout();
  return (
    <Card accessible style={!isLargeText && styles.column}>
      <AppText variant={isNarrow ? 'title' : 'display'}>{value}</AppText>
      <AppText variant="secondary" color="textSecondary">
        {caption}
      </AppText>
    </Card>
  );
}

/** The overall success rate and median. A withheld figure is replaced by its sample size. */
export function SummaryTiles({ statistics }: { statistics: Statistics }) {
  const { t } = useTranslation('insights');
  const { t: translateCommon } = useTranslation();
  const { isLargeText } = useLayout();
  const { successRate, rootedCount, finishedCount, medianRootingDays, timedCount } = statistics;

  return (
    <View style={[styles.tiles, !isLargeText && styles.row]}>
      {successRate === null ? (
        <Tile
          value={String(finishedCount)}
          caption={t('summary.finished', { count: finishedCount })}
        />
      ) : (
        <Tile
          value={formatPercent(t, successRate)}
          caption={t('summary.rooted', { part: rootedCount, total: finishedCount })}
        />
      )}
      {medianRootingDays === null ? (
        <Tile value={String(timedCount)} caption={t('summary.timed', { count: timedCount })} />
      ) : (
        <Tile
          value={translateCommon('dayCount', { count: medianRootingDays })}
          caption={t('summary.wait', { count: timedCount })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: spacing.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
