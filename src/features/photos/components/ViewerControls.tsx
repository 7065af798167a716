import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { TimelineEntry } from '../../../domain/photoTimeline';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { createStyles } from '../../../shared/theme/createStyles';
import { IconButton } from '../../../shared/ui/IconButton';
import { SnackbarAnchor } from '../../../shared/ui/SnackbarAnchor';
import { usePhotoCaption } from '../hooks/usePhotoCaption';
import { PhotoCaption } from './PhotoCaption';
import { PhotoLabel } from './PhotoLabel';

interface ViewerControlsProps {
  entry: TimelineEntry;
  index: number;
  photoCount: number;
  onSelectIndex: (index: number) => void;
  onOpenMenu: () => void;
  onClose: () => void;
}

export function ViewerControls({
  entry,
  index,
  photoCount,
  onSelectIndex,
  onOpenMenu,
  onClose,
}: ViewerControlsProps) {
  const { t } = useTranslation(['photos', 'ui']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const caption = usePhotoCaption(entry);
  useAnnouncement(caption);

  return (
    <View style={[styles.overlay, insets]}>
      <View style={styles.topRow}>
        <IconButton icon="close" label={t('ui:close')} onPress={onClose} />
        <PhotoLabel label={t('position', { position: index + 1, total: photoCount })} />
        <IconButton
          icon="dots-horizontal"
          label={t('photoOptions', { caption })}
          onPress={onOpenMenu}
        />
      </View>
      <SnackbarAnchor style={styles.footer}>
        <View style={styles.panel}>
          <IconButton
            icon="chevron-left"
            label={t('previousPhoto')}
            isDisabled={index === 0}
            onPress={() => onSelectIndex(index - 1)}
          />
          <PhotoCaption entry={entry} align="center" style={styles.caption} />
          <IconButton
            icon="chevron-right"
            label={t('nextPhoto')}
            isDisabled={index === photoCount - 1}
            onPress={() => onSelectIndex(index + 1)}
          />
        </View>
      </SnackbarAnchor>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, sizes }) => ({
  overlay: {
    position: 'absolute',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    pointerEvents: 'box-none',
  },
  topRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  footer: { paddingBottom: spacing.md, pointerEvents: 'box-none' },
  panel: {
    width: '100%',
    maxWidth: sizes.sheetMaxWidth,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.panel,
    backgroundColor: colors.surface,
  },
  caption: { flex: 1 },
}));
