import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { createStyles } from '../../../shared/theme/createStyles';
import { useTheme } from '../../../shared/theme/useTheme';
import { AppText } from '../../../shared/ui/AppText';
import { ProgressBar } from '../../../shared/ui/ProgressBar';
import { useAppSelector } from '../../../store/hooks';
import type { AddProgress } from '../../../store/photos/photosSlice';
import { CAPTION_MAX_FONT_SCALE } from './PhotoCaption';

function ProgressCard({ finishedCount, totalCount }: AddProgress) {
  const { t } = useTranslation('photos');
  const styles = useStyles();
  const { colors } = useTheme();
  const label =
    totalCount === 1
      ? t('addingOne')
      : t('addingSeveral', { position: finishedCount + 1, total: totalCount });
  useAnnouncement(label);

  return (
    <View style={styles.overlay}>
      <View accessible role="progressbar" aria-busy aria-label={label} style={styles.card}>
        <View style={styles.row}>
          <ActivityIndicator aria-hidden color={colors.primary} />
          <AppText
            variant="label"
            maxFontSizeMultiplier={CAPTION_MAX_FONT_SCALE}
            style={styles.label}
          >
            {label}
          </AppText>
        </View>
        {totalCount > 1 && <ProgressBar progress={finishedCount / totalCount} />}
      </View>
    </View>
  );
}

/** Floats over the screen while the cutting's photos are being added, and blocks no touch. */
export function AddPhotosProgress({ cuttingId }: { cuttingId: string }) {
  const progress = useAppSelector(state => state.photos.progressByCuttingId[cuttingId]);
  return progress ? <ProgressCard {...progress} /> : null;
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  overlay: {
    position: 'absolute',
    top: spacing.xl,
    left: spacing.xl,
    right: spacing.xl,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  card: {
    maxWidth: '100%',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flexShrink: 1 },
}));
