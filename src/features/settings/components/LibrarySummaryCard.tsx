import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { READY_TO_POT_STAGE } from '../../../domain/stages';
import { useLayout } from '../../../shared/hooks/useLayout';
import { CuttingIllustration } from '../../../shared/illustration/CuttingIllustration';
import { createStyles } from '../../../shared/theme/createStyles';
import { AppText } from '../../../shared/ui/AppText';
import { Card } from '../../../shared/ui/Card';
import { Chip } from '../../../shared/ui/Chip';
import { useAppSelector } from '../../../store/hooks';
import {
  selectActiveCount,
  selectArchivedAggregates,
} from '../../../store/library/librarySelectors';
import type { RootState } from '../../../store/types';

/** Zero until the archive is loaded, so that no partial count is shown. */
function selectLoadedArchiveCount(state: RootState): number {
  return state.library.loadStatus === 'loaded' ? selectArchivedAggregates(state).length : 0;
}

export function LibrarySummaryCard() {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const { isLargeText } = useLayout();
  const activeCount = useAppSelector(selectActiveCount);
  const archivedCount = useAppSelector(selectLoadedArchiveCount);

  return (
    <Card accessible style={styles.card}>
      {!isLargeText && (
        <View style={styles.illustration}>
          <CuttingIllustration method="water" stage={READY_TO_POT_STAGE} />
        </View>
      )}
      <View style={styles.texts}>
        <AppText variant="heading">{t('summary.title')}</AppText>
        <View style={styles.counts}>
          <Chip size="medium" label={t('summary.active', { count: activeCount })} />
          {archivedCount > 0 && (
            <Chip
              size="medium"
              tint="primary"
              label={t('summary.archived', { count: archivedCount })}
            />
          )}
        </View>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ spacing, radii }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  illustration: { width: 72, height: 72, borderRadius: radii.control, overflow: 'hidden' },
  texts: { flex: 1, gap: spacing.sm },
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
