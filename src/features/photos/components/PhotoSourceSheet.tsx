import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '../../../shared/ui/MenuSheet';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { sourceSheetClosed } from '../../../store/photos/photosSlice';
import { addPhotos, pickPhotos, type PhotoSource } from '../../../store/photos/photoThunks';

export function PhotoSourceSheet({ cuttingId }: { cuttingId: string }) {
  const { t } = useTranslation('photos');
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isRequested = useAppSelector(state => state.photos.sourceSheetCuttingId === cuttingId);

  // A notification can navigate away from the open sheet, which must not return with the screen.
  useEffect(() => () => void dispatch(sourceSheetClosed()), [dispatch, isFocused]);

  async function addFromSource(source: PhotoSource): Promise<void> {
    await dispatch(addPhotos(cuttingId, await dispatch(pickPhotos(source))));
  }

  return (
    <MenuSheet
      isOpen={isRequested && isFocused}
      title={t('addPhoto')}
      onClose={() => dispatch(sourceSheetClosed())}
      actions={[
        {
          label: t('takePhoto'),
          icon: 'camera-outline',
          onPress: () => void addFromSource('camera'),
        },
        {
          label: t('chooseFromLibrary'),
          subtitle: t('chooseFromLibraryHint'),
          icon: 'image-multiple-outline',
          onPress: () => void addFromSource('library'),
        },
      ]}
    />
  );
}
