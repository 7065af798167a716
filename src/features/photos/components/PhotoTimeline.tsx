import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { CuttingAggregate } from '../../../domain/aggregate';
import { spacing } from '../../../shared/theme/tokens';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { sourceSheetOpened } from '../../../store/photos/photosSlice';
import { useSelectedEntry } from '../hooks/useSelectedEntry';
import { useTimeline } from '../hooks/useTimeline';
import { CuttingCover } from './CuttingCover';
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
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.md }]}
    >
      <PhotoCarousel
        entries={entries}
        coverPhotoId={coverPhotoId}
        selectedIndex={selectedIndex}
        onSelectIndex={selectIndex}
        onOpenPhoto={openViewer}
        onOpenMenu={openMenu}
      />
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
      {menuEntry && (
        <PhotoMenu
          entry={menuEntry}
          isCover={menuEntry.photo.id === coverPhotoId}
          onClose={() => setMenuPhotoId(null)}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, paddingTop: spacing.md },
});
