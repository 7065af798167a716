import type { AppThunk } from '../types';
import { waitForState } from '../waitForState';

/** Resolves once archived cuttings are loaded too, and rejects when loading fails. */
export function waitForLibrary(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(waitForState(state => state.library.loadStatus !== 'loading'));
    const { loadStatus } = getState().library;
    if (loadStatus !== 'loaded') {
      throw new Error(`The library is unavailable: loadStatus is "${loadStatus}"`);
    }
  };
}
