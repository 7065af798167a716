import type { Photo } from '../../domain/records';
import type { Unsubscribe } from '../../services/Unsubscribe';
import type { AppThunk } from '../types';
import { watchSelector } from '../watchSelector';

/** Calls `listener` for each cutting whose photo records are loaded or change. */
export function watchPhotoRecords(
  listener: (previousPhotos: readonly Photo[], photos: readonly Photo[]) => void,
): AppThunk<Unsubscribe> {
  return watchSelector(
    state => state.library.latestUpserts,
    upserts => {
      for (const { before, after } of upserts) {
        if (after.photos !== before?.photos) {
          listener(before?.photos ?? [], after.photos);
        }
      }
    },
  );
}
