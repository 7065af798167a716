import { memoizeByReference } from '../../domain/memoizeByReference';
import type { CuttingAggregate } from '../../domain/aggregate';
import { groupByName, type NameGroup } from '../../domain/nameGroups';
import type { RootState } from '../types';
import { selectVisibleAggregates } from './librarySelectors';

export type NameGroupSelector = (state: RootState) => ReadonlyMap<string, NameGroup>;

function createNameGroupSelector(field: 'parentPlant' | 'location'): NameGroupSelector {
  const getGroups = memoizeByReference((aggregates: readonly CuttingAggregate[]) =>
    groupByName(aggregates, field),
  );
  return state => getGroups(selectVisibleAggregates(state));
}

export const selectPlantGroups = createNameGroupSelector('parentPlant');
export const selectLocationGroups = createNameGroupSelector('location');
