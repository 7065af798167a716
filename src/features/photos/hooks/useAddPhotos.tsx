import { useCallback } from 'react';
import { useAppDispatch } from '../../../store/hooks';
import { sourceSheetOpened } from '../../../store/photos/photosSlice';
import { AddPhotosProgress } from '../components/AddPhotosProgress';
import { PhotoSourceSheet } from '../components/PhotoSourceSheet';
import { StartDateSheet } from '../components/StartDateSheet';

/** Render `sheets` once, after the screen's content: it also holds the floating progress card. */
export function useAddPhotos(cuttingId: string) {
  const dispatch = useAppDispatch();
  const openPhotoSource = useCallback(() => {
    dispatch(sourceSheetOpened(cuttingId));
  }, [dispatch, cuttingId]);

  const sheets = (
    <>
      <AddPhotosProgress cuttingId={cuttingId} />
      <PhotoSourceSheet cuttingId={cuttingId} />
      <StartDateSheet cuttingId={cuttingId} />
    </>
  );
  return { openPhotoSource, sheets };
}
