import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { CuttingAggregate } from '../../../domain/aggregate';
import { spacing } from '../../../shared/theme/tokens';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { SnackbarAnchor } from '../../../shared/ui/SnackbarAnchor';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { sourceSheetOpened } from '../../../store/photos/photosSlice';
import { useSelectedEntry } from '../hooks/useSelectedEntry';
import { useTimeline } from '../hooks/useTimeline';
import { CuttingCover } from './CuttingCover';
import { CAPTION_PANEL_HEIGHT } from './PhotoCard';
import { PhotoCarousel } from './PhotoCarousel';
import { PhotoMenu } from './PhotoMenu';
import { ThumbnailStrip } from './ThumbnailStrip';
import { TimelineActions } from './TimelineActions';

/** The Photos segment. It fills its parent, whose screen must render `useAddPhotos`' sheets. */
export function PhotoTimeline({ aggregate }: { aggregate: CuttingAggregate }) {
  const { t } = useTranslation('photos');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const { id: cuttingId, coverPhotoId } = aggregate.cutting;
  const { entries } = useTimeline(cuttingId);
  const { selectedIndex, selectIndex, selectPhoto } = useSelectedEntry(entries);
  const [menuPhotoId, setMenuPhotoId] = useState<string | null>(null);
  const menuEntry = entries.find(entry => entry.photo.id === menuPhotoId);

  const lastAddedPhotoId = useAppSelector(state => state.photos.lastAddedPhotoId);
  const [shownAddedPhotoId, setShownAddedPhotoId] = useState(lastAddedPhotoId);
  if (lastAddedPhotoId !== null && lastAddedPhotoId !== shownAddedPhotoId) {
    setShownAddedPhotoId(lastAddedPhotoId);
    selectPhoto(lastAddedPhotoId);
  }

  const openViewer = useCallback(
    (photoId: string) => navigation.navigate('PhotoViewer', { cuttingId, photoId }),
    [navigation, cuttingId],
  );
  const openMenu = useCallback(
    (photoId: string) => {
      selectPhoto(photoId);
      setMenuPhotoId(photoId);
    },
    [selectPhoto],
  );
  const openPhotoSource = () => dispatch(sourceSheetOpened(cuttingId));

  if (entries.length === 0) {
    return (
      <EmptyState
        illustration={<CuttingCover aggregate={aggregate} />}
        title={t('emptyTitle')}
        message={t('emptyMessage')}
        action={{ label: t('addPhoto'), icon: 'camera-outline', onPress: openPhotoSource }}
      />
    );
  }
  return (
    <View style={[styles.container, { paddingBottom: bottom }]}>
      <PhotoCarousel
        entries={entries}
        coverPhotoId={coverPhotoId}
        selectedIndex={selectedIndex}
        onSelectIndex={selectIndex}
        onOpenPhoto={openViewer}
        onOpenMenu={openMenu}
      />
      <SnackbarAnchor style={styles.footer}>
        {entries.length > 1 && (
          <ThumbnailStrip
            entries={entries}
            selectedIndex={selectedIndex}
            onSelectIndex={selectIndex}
          />
        )}
        <TimelineActions
          cuttingId={cuttingId}
          photoCount={entries.length}
          onAddPhoto={openPhotoSource}
        />
      </SnackbarAnchor>
      {menuEntry && (
        <PhotoMenu
          entry={menuEntry}
          isCover={menuEntry.photo.id === coverPhotoId}
          onClose={() => setMenuPhotoId(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, paddingTop: spacing.md },
  // Overlaps the caption panel, so that Undo never covers a button that the user is about to press.
  footer: {
    gap: spacing.md,
    marginTop: -CAPTION_PANEL_HEIGHT,
    paddingTop: CAPTION_PANEL_HEIGHT + spacing.sm,
    paddingBottom: spacing.md,
    pointerEvents: 'box-none',
  },
});
