import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TimelineEntry } from '../../../domain/photoTimeline';
import { ListRow } from '../../../shared/ui/ListRow';
import { Sheet } from '../../../shared/ui/Sheet';
import { runUndoableAction } from '../../../store/feedback/undoThunks';
import { useAppDispatch } from '../../../store/hooks';
import { deletePhoto } from '../../../store/library/cuttingThunks';
import { setCoverPhoto, sharePhoto } from '../../../store/photos/photoThunks';
import type { AppThunk } from '../../../store/types';
import { usePhotoCaption } from '../hooks/usePhotoCaption';
import { PhotoDateForm } from './PhotoDateForm';

interface PhotoMenuProps {
  entry: TimelineEntry;
  isCover: boolean;
  onClose: () => void;
}

/** The sheet of one photo's actions. It is open while it is mounted. */
export function PhotoMenu({ entry, isCover, onClose }: PhotoMenuProps) {
  const { t } = useTranslation('photos');
  const dispatch = useAppDispatch();
  const caption = usePhotoCaption(entry);
  const [isEditingDate, setIsEditingDate] = useState(false);
  const { photo } = entry;

  function closeAndDispatch(action: AppThunk<Promise<unknown>>): void {
    onClose();
    void dispatch(action);
  }

  const toggleCover = runUndoableAction(
    setCoverPhoto(photo.cuttingId, isCover ? null : photo.id),
    t(isCover ? 'coverReset' : 'coverSet'),
  );
  const deleteWithUndo = runUndoableAction(deletePhoto(photo.cuttingId, photo.id), t('deleted'));

  return (
    <>
      <Sheet isOpen={!isEditingDate} isPadded={false} title={caption} onClose={onClose}>
        <ListRow
          icon={isCover ? 'star-off-outline' : 'star-outline'}
          title={t(isCover ? 'resetCover' : 'setCover')}
          onPress={() => closeAndDispatch(toggleCover)}
        />
        <ListRow
          icon="calendar-edit"
          title={t('changeDate')}
          onPress={() => setIsEditingDate(true)}
        />
        <ListRow
          icon="share-variant-outline"
          title={t('share')}
          onPress={() => closeAndDispatch(sharePhoto(photo))}
        />
        <ListRow
          isDanger
          icon="trash-can-outline"
          title={t('deletePhoto')}
          onPress={() => closeAndDispatch(deleteWithUndo)}
        />
      </Sheet>
      <Sheet isOpen={isEditingDate} isPadded={false} title={t('changeDate')} onClose={onClose}>
        <PhotoDateForm photo={photo} onSaved={onClose} />
      </Sheet>
    </>
  );
}
