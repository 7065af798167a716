import type { StoredAggregate } from '../../domain/aggregate';
import type { Photo } from '../../domain/records';
import type { Unsubscribe } from '../../services/Unsubscribe';
import { selectStoredAggregates } from '../library/librarySelectors';
import type { AppThunk } from '../types';
import { watchSelector } from '../watchSelector';

/**
 * Calls `listener` for each cutting whose photo records change. Aggregates keep their indexes, so
 * this compares one reference per cutting and reads no photo.
 */
export function watchPhotoRecords(
  listener: (previousPhotos: readonly Photo[], photos: readonly Photo[]) => void,
): AppThunk<Unsubscribe> {
  let previousAggregates: readonly StoredAggregate[] = [];
  return watchSelector(selectStoredAggregates, aggregates => {
    aggregates.forEach(({ photos }, index) => {
      const previousPhotos = previousAggregates[index]?.photos;
      if (photos !== previousPhotos) {
        listener(previousPhotos ?? [], photos);
      }
    });
    previousAggregates = aggregates;
  });
}
