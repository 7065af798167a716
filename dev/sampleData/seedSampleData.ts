import type { AppStore } from '../../src/store/createAppStore';
import { selectStoredAggregates } from '../../src/store/library/librarySelectors';
import { updateAggregates } from '../../src/store/library/updateAggregates';
import { waitForLibrary } from '../../src/store/library/waitForLibrary';
import { createDemoLibrary } from './createDemoLibrary';
import { generateLibrary, LIBRARY_SIZES } from './generateLibrary';

export type SampleName = 'demo' | 'large';

/** Stores a sample library, unless the device already has records. */
export async function seedSampleData(name: SampleName, store: AppStore): Promise<void> {
  await store.dispatch(waitForLibrary());
  await store.dispatch(
    updateAggregates(({ now }, state) => {
      if (selectStoredAggregates(state).length > 0) {
        return [];
      }
      return name === 'demo'
        ? createDemoLibrary(now)
        : generateLibrary(LIBRARY_SIZES.large, 1, now);
    }),
  );
}
