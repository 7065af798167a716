import type { AppThunk, RootState } from './types';

/** Resolves as soon as `predicate` holds for the state, and stays pending until then. */
export function waitForState(predicate: (state: RootState) => boolean): AppThunk<Promise<void>> {
  return (_dispatch, getState, { subscribe }) =>
    new Promise(resolve => {
      function checkState(): void {
        if (predicate(getState())) {
          unsubscribe();
          resolve();
        }
      }

      const unsubscribe = subscribe(checkState);
      checkState();
    });
}
