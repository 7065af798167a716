import { memo } from 'react';
import { View } from 'react-native';
import { useLayout } from '../../../../shared/hooks/useLayout';
import { createStyles } from '../../../../shared/theme/createStyles';
import { AppPressable } from '../../../../shared/ui/AppPressable';
import { AppText } from '../../../../shared/ui/AppText';
import { Chip } from '../../../../shared/ui/Chip';
import { CuttingCover } from '../../../photos/components/CuttingCover';
import { DoneButton } from '../../../reminders/components/DoneButton';
import { useCuttingSummary } from '../../hooks/useCuttingSummary';
import { CARD_TASK_MARGIN, CardTask } from './CardTask';

const COVER_ASPECT_RATIO = 1.15;
const SINGLE_COLUMN_COVER_ASPECT_RATIO = 1.7;
const PANEL_OVERLAP = 10;

export const CuttingCard = memo(function CuttingCard({ cuttingId }: { cuttingId: string }) {
  const styles = useStyles();
  const { columnCount } = useLayout();
  const summary = useCuttingSummary(cuttingId);
  if (!summary) {
    return null;
  }
  const { aggregate, labels, task } = summary;
  const { dueReminder } = task;

  return (
    <View style={styles.card}>
      <AppPressable
        aria-label={summary.accessibilityLabel}
        onPress={summary.openDetail}
        style={styles.button}
      >
        <View style={[styles.cover, columnCount === 1 && styles.singleColumnCover]}>
          <CuttingCover aggregate={aggregate} />
          <View style={styles.dayBadge}>
            <AppText variant="secondaryStrong" color="onPhotoLabel">
              {labels.day}
            </AppText>
          </View>
        </View>
        <View style={styles.panel}>
          <View>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {labels.name}
            </AppText>
            {labels.qualifier !== '' && (
              <AppText variant="caption" color="textSecondary" numberOfLines={2}>
                {labels.qualifier}
              </AppText>
            )}
          </View>
          <View style={styles.statusRow}>
            <AppText variant="secondary" color="textSecondary">
              {labels.method}
            </AppText>
            <Chip label={labels.stage} />
          </View>
        </View>
        <CardTask task={task} />
      </AppPressable>
      {dueReminder && (
        <View style={styles.doneButton}>
          <DoneButton cutting={aggregate.cutting} reminder={dueReminder} />
        </View>
      )}
    </View>
  );
});

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  // FlashList gives every cell the height of its row's tallest, and the card grows to fill it.
  card: {
    flexGrow: 1,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  button: { flexGrow: 1 },
  cover: { width: '100%', aspectRatio: COVER_ASPECT_RATIO },
  singleColumnCover: { aspectRatio: SINGLE_COLUMN_COVER_ASPECT_RATIO },
  dayBadge: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.photoLabel,
  },
  panel: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginTop: -PANEL_OVERLAP,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.md,
    borderTopLeftRadius: radii.control,
    borderTopRightRadius: radii.control,
    backgroundColor: colors.surface,
  },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  doneButton: {
    position: 'absolute',
    right: CARD_TASK_MARGIN + spacing.xs,
    bottom: CARD_TASK_MARGIN + spacing.xs,
  },
}));
