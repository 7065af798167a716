import {
  createEmptyAggregate,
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

export function selectVisibleAggregates(state: RootState): readonly CuttingAggregate[] {
  return state.library.visibleAggregates;
}

export function selectActiveAggregates(state: RootState): readonly CuttingAggregate[] {
  return state.library.activeAggregates;
}

export function selectArchivedAggregates(state: RootState): readonly CuttingAggregate[] {
  return state.library.archivedAggregates;
}

export function selectActiveCount(state: RootState): number {
  return selectActiveAggregates(state).length;
}
