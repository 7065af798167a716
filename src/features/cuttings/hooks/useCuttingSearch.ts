import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { EMPTY_FILTER, getSearchText, type CuttingFilter } from '../../../domain/cuttingSearch';
import { useHardwareBack } from '../../../shared/hooks/useHardwareBack';
import { useAppDispatch } from '../../../store/hooks';
import { selectVisibleAggregates } from '../../../store/library/librarySelectors';
import type { AppThunk } from '../../../store/types';
import { yieldToEventLoop } from '../../../store/yieldToEventLoop';

/** Cuttings normalized between two yields to the UI. */
const CACHE_BATCH_SIZE = 100;

export interface CuttingSearch {
  isOpen: boolean;
  filter: CuttingFilter;
  openSearch: () => void;
  /** Also clears the filter, which would otherwise hide cuttings without a visible cause. */
  closeSearch: () => void;
  updateFilter: (update: Partial<CuttingFilter>) => void;
}

/** Fills the cache of `getSearchText`, so that the first keystroke costs no more than later ones. */
function cacheSearchTexts(): AppThunk<Promise<void>> {
  return async (_dispatch, getState) => {
    for (const [index, { cutting }] of selectVisibleAggregates(getState()).entries()) {
      getSearchText(cutting);
      if ((index + 1) % CACHE_BATCH_SIZE === 0) {
        await yieldToEventLoop();
      }
    }
  };
}

/** The search state of a list. Android's Back closes an open search. */
export function useCuttingSearch(): CuttingSearch {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const [isOpen, setIsOpen] = useState(false);
  const [filter, setFilter] = useState(EMPTY_FILTER);

  function closeSearch(): void {
    setIsOpen(false);
    setFilter(EMPTY_FILTER);
  }

  useHardwareBack(isOpen && isFocused, closeSearch);
  useEffect(() => {
    if (isOpen) {
      void dispatch(cacheSearchTexts());
    }
  }, [dispatch, isOpen]);

  return {
    isOpen,
    filter,
    openSearch: () => setIsOpen(true),
    closeSearch,
    updateFilter: update => setFilter(current => ({ ...current, ...update })),
  };
}
