import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import {
  createEmptyAggregate,
  isActive,
  isArchived,
  isVisible,
  type CuttingAggregate,
  type GetAggregate,
  type StoredAggregate,
} from '../../domain/aggregate';
import type { RootState } from '../types';

/** Every aggregate, including deleted cuttings and records whose cutting has not arrived. */
export function selectStoredAggregates(state: RootState): readonly StoredAggregate[] {
  return state.library.aggregates;
}

function selectStoredAggregate(
  { library }: RootState,
  cuttingId: string,
): StoredAggregate | undefined {
  const index = library.indexById.get(cuttingId);
  return index === undefined ? undefined : library.aggregates[index];
}

export function createAggregateGetter(state: RootState): GetAggregate {
  return cuttingId => selectStoredAggregate(state, cuttingId) ?? createEmptyAggregate(cuttingId);
}

/** Returns undefined when the cutting is missing or deleted. */
export function selectAggregate(state: RootState, cuttingId: string): CuttingAggregate | undefined {
  const aggregate = selectStoredAggregate(state, cuttingId);
  return aggregate && isVisible(aggregate) ? aggregate : undefined;
}

/** The selector returns the same array until one of the matching aggregates changes. */
function createFilteredSelector(
  predicate: (aggregate: StoredAggregate) => aggregate is CuttingAggregate,
) {
  return createSelector(
    [selectStoredAggregates],
    (aggregates): readonly CuttingAggregate[] => aggregates.filter(predicate),
    {
      memoize: lruMemoize,
      argsMemoize: lruMemoize,
      memoizeOptions: { resultEqualityCheck: shallowEqual },
    },
  );
}

export const selectVisibleAggregates = createFilteredSelector(isVisible);
export const selectActiveAggregates = createFilteredSelector(isActive);
export const selectArchivedAggregates = createFilteredSelector(isArchived);

export function selectActiveCount(state: RootState): number {
  return selectActiveAggregates(state).length;
}
