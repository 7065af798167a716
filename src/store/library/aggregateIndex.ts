import {
  isActive,
  isArchived,
  isVisible,
  type CuttingAggregate,
  type StoredAggregate,
} from '../../domain/aggregate';

/**
 * The aggregates, with the subsets that screens show. A subset keeps its identity until one of its
 * members changes, and an edit to a member does not filter the whole library again.
 */
export interface AggregateIndex {
  /** An array, because copying one for each write is far cheaper than copying a keyed object. */
  aggregates: readonly StoredAggregate[];
  indexById: ReadonlyMap<string, number>;
  visibleAggregates: readonly CuttingAggregate[];
  activeAggregates: readonly CuttingAggregate[];
  archivedAggregates: readonly CuttingAggregate[];
  /** What the latest write changed, so that a watcher need not compare the whole library. */
  latestUpserts: readonly Upsert[];
}

export const EMPTY_AGGREGATE_INDEX: AggregateIndex = {
  aggregates: [],
  indexById: new Map(),
  visibleAggregates: [],
  activeAggregates: [],
  archivedAggregates: [],
  latestUpserts: [],
};

interface Upsert {
  /** Undefined for a new aggregate. */
  before: StoredAggregate | undefined;
  after: StoredAggregate;
}

function updateSubset(
  subset: readonly CuttingAggregate[],
  isMember: (aggregate: StoredAggregate) => aggregate is CuttingAggregate,
  upserts: readonly Upsert[],
  aggregates: readonly StoredAggregate[],
): readonly CuttingAggregate[] {
  let updatedSubset: CuttingAggregate[] | undefined;
  for (const { before, after } of upserts) {
    const wasMember = before !== undefined && isMember(before);
    if (wasMember && isMember(after)) {
      updatedSubset ??= subset.slice();
      updatedSubset[updatedSubset.indexOf(before)] = after;
    } else if (wasMember || isMember(after)) {
      return aggregates.filter(isMember);
    }
  }
  return updatedSubset ?? subset;
}

/** Existing aggregates keep their indexes, and new ones are appended. */
export function upsertAggregates(
  previous: AggregateIndex,
  updates: readonly StoredAggregate[],
): AggregateIndex {
  const aggregates = previous.aggregates.slice();
  const upserts: Upsert[] = [];
  let extendedIndexById: Map<string, number> | undefined;
  for (const after of updates) {
    const index = previous.indexById.get(after.id) ?? aggregates.length;
    if (index === aggregates.length) {
      extendedIndexById ??= new Map(previous.indexById);
      extendedIndexById.set(after.id, index);
    }
    upserts.push({ before: aggregates[index], after });
    aggregates[index] = after;
  }
  return {
    aggregates,
    indexById: extendedIndexById ?? previous.indexById,
    visibleAggregates: updateSubset(previous.visibleAggregates, isVisible, upserts, aggregates),
    activeAggregates: updateSubset(previous.activeAggregates, isActive, upserts, aggregates),
    archivedAggregates: updateSubset(previous.archivedAggregates, isArchived, upserts, aggregates),
    latestUpserts: upserts,
  };
}
