import type { CuttingAggregate } from '../../src/domain/aggregate';
import { getTimeline } from '../../src/domain/photoTimeline';
import { normalizeText } from '../../src/domain/text';
import type { AppStore } from '../../src/store/createAppStore';
import { selectStoredAggregates } from '../../src/store/library/librarySelectors';
import { updateAggregates } from '../../src/store/library/updateAggregates';
import { waitForLibrary } from '../../src/store/library/waitForLibrary';
import { holdPhotoFiles } from '../../src/store/photos/photoFileThunks';
import { saveSampleScenes, type SampleScene } from '../preview/services/photos/samplePhotos';
import { createDemoLibrary } from './createDemoLibrary';
import { generateLibrary, LIBRARY_SIZES } from './generateLibrary';

export type SampleName = 'demo' | 'large';

/** The photos count as mirrored, so that the preview does not draw and upload 10,000 of them. */
function createLargeLibrary(now: number): CuttingAggregate[] {
  return generateLibrary(LIBRARY_SIZES.large, 1, now).map(aggregate => ({
    ...aggregate,
    photos: aggregate.photos.map(photo => ({ ...photo, syncState: 'synced' })),
  }));
}

function createScenes(aggregate: CuttingAggregate): [string, SampleScene][] {
  const { method, parentPlant } = aggregate.cutting;
  const seed = normalizeText(parentPlant);
  return getTimeline(aggregate).map(({ photo, stage }) => [photo.id, { method, stage, seed }]);
}

/** Stores a sample library and its photos in the preview, unless the device already has records. */
export async function seedSampleData(name: SampleName, store: AppStore): Promise<void> {
  await store.dispatch(waitForLibrary());
  if (selectStoredAggregates(store.getState()).length > 0) {
    return;
  }
  const now = store.dispatch((_dispatch, _getState, { services }) => services.clock.getNow());
  const aggregates = name === 'demo' ? createDemoLibrary(now) : createLargeLibrary(now);
  await store.dispatch(
    holdPhotoFiles(async () => {
      await saveSampleScenes(new Map(aggregates.flatMap(createScenes)));
      await store.dispatch(updateAggregates(() => aggregates));
    }),
  );
}
