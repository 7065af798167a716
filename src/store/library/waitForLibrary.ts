import type { AppThunk } from '../types';

/** Resolves once archived cuttings are loaded too, and rejects when loading fails. */
export function waitForLibrary(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { subscribe }) => {
    if (getState().library.loadStatus === 'loading') {
      await new Promise<void>(resolve => {
        const unsubscribe = subscribe(() => {
          if (getState().library.loadStatus !== 'loading') {
            unsubscribe();
            resolve();
          }
        });
      });
    }
    const { loadStatus } = getState().library;
    if (loadStatus !== 'loaded') {
      throw new Error(`The library is unavailable: loadStatus is "${loadStatus}"`);
    }
  };
}
