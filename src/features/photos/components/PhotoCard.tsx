import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TimelineEntry } from '../../../domain/photoTimeline';
import { createStyles } from '../../../shared/theme/createStyles';
import { sizes, spacing } from '../../../shared/theme/tokens';
import { AppPressable } from '../../../shared/ui/AppPressable';
import { IconButton } from '../../../shared/ui/IconButton';
import { useAppSelector } from '../../../store/hooks';
import { usePhotoCaption } from '../hooks/usePhotoCaption';
import { PhotoCaption } from './PhotoCaption';
import { PhotoImage } from './PhotoImage';
import { PhotoLabel } from './PhotoLabel';

/** With a caption of one or two lines at the default text size. */
export const CAPTION_PANEL_HEIGHT = sizes.touchTarget + 2 * spacing.sm;

export interface PhotoCardActions {
  onOpenPhoto: (photoId: string) => void;
  onOpenMenu: (photoId: string) => void;
}

interface PhotoCardProps extends PhotoCardActions {
  entry: TimelineEntry;
  width: number;
  isCover: boolean;
}

export const PhotoCard = memo(function PhotoCard({
  entry,
  width,
  isCover,
  onOpenPhoto,
  onOpenMenu,
}: PhotoCardProps) {
  const { t } = useTranslation('photos');
  const styles = useStyles();
  const caption = usePhotoCaption(entry);
  const isSyncActive = useAppSelector(state => state.syncStatus.isActive);
  const { photo } = entry;

  return (
    <View style={[styles.card, { width }]}>
      <AppPressable
        aria-label={t('openPhoto', { caption })}
        onPress={() => onOpenPhoto(photo.id)}
        style={styles.photo}
      >
        <PhotoImage photo={photo} size="full" />
      </AppPressable>
      <View style={styles.labels}>
        {isCover && <PhotoLabel icon="star" label={t('cover')} />}
        {isSyncActive && photo.syncState === 'failed' && (
          <PhotoLabel icon="cloud-alert" label={t('uploadFailed')} />
        )}
      </View>
      <View style={styles.panel}>
        <PhotoCaption entry={entry} style={styles.caption} />
        <IconButton
          icon="dots-horizontal"
          label={t('photoOptions', { caption })}
          onPress={() => onOpenMenu(photo.id)}
        />
      </View>
    </View>
  );
});

const useStyles = createStyles(({ colors, radii }) => ({
  card: { borderRadius: radii.panel, overflow: 'hidden' },
  // The photo continues behind the panel's rounded corners.
  photo: { flex: 1, marginBottom: -radii.panel },
  labels: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    right: spacing.md,
    alignItems: 'flex-start',
    gap: spacing.xs,
    pointerEvents: 'none',
  },
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radii.panel,
    backgroundColor: colors.surface,
  },
  caption: { flex: 1 },
}));
