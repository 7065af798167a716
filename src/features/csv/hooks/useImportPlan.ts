import { useMemo } from 'react';
import type { ImportPlan } from '../../../domain/csv/importActions';
import type { ParsedRow } from '../../../domain/csv/parseRow';
import { selectImportPlan } from '../../../store/csv/importRows';
import { useAppSelector } from '../../../store/hooks';
import { selectStoredAggregates } from '../../../store/library/librarySelectors';
import { selectRemainingActiveSlots } from '../../../store/purchase/purchaseSelectors';
import type { RootState } from '../../../store/types';

function isSameLibrary(first: RootState, second: RootState): boolean {
  return (
    selectStoredAggregates(first) === selectStoredAggregates(second) &&
    selectRemainingActiveSlots(first) === selectRemainingActiveSlots(second)
  );
}

/** Plans again only when the library or the free slots change, as they do after the unlock. */
export function useImportPlan(rows: readonly ParsedRow[], restoresDeleted: boolean): ImportPlan {
  const { state } = useAppSelector(
    rootState => ({ state: rootState }),
    (first, second) => isSameLibrary(first.state, second.state),
  );
  return useMemo(
    () => selectImportPlan(state, rows, restoresDeleted),
    [state, rows, restoresDeleted],
  );
}
