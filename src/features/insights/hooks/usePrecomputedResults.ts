import { useEffect } from 'react';
import { getCuttingResult } from '../../../domain/insights/cuttingResult';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectVisibleAggregates } from '../../../store/library/librarySelectors';
import { forEachInSlices } from '../../../store/timeSlices';

/**
 * Fills the cache of `getCuttingResult` in the background once the library is loaded, so that the
 * first opening of Insights does not read every event.
 */
export function usePrecomputedResults(): void {
  const dispatch = useAppDispatch();
  const isLoaded = useAppSelector(state => state.library.loadStatus === 'loaded');

  useEffect(() => {
    if (isLoaded) {
      const aggregates = dispatch((_dispatch, getState) => selectVisibleAggregates(getState()));
      void forEachInSlices(aggregates, aggregate => void getCuttingResult(aggregate));
    }
  }, [dispatch, isLoaded]);
}
