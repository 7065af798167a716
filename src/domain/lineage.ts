import type { CuttingAggregate } from './aggregate';
import type { Cutting } from './records';

/** In display order. */
const RELATIONS = ['source', 'splitFrom', 'splitInto', 'offspring'] as const;

export interface Relative {
  relation: (typeof RELATIONS)[number];
  cutting: Cutting;
}

function getRelation(cutting: Cutting, other: Cutting): Relative['relation'] | null {
  if (other.id === cutting.sourceCuttingId) {
    return 'source';
  }
  if (other.id === cutting.splitFromCuttingId) {
    return 'splitFrom';
  }
  if (other.splitFromCuttingId === cutting.id) {
    return 'splitInto';
  }
  return other.sourceCuttingId === cutting.id ? 'offspring' : null;
}

/** Returns the cuttings in `aggregates` that are one step from `cutting`, by relation and then age. */
export function findRelatives(
  cutting: Cutting,
  aggregates: readonly CuttingAggregate[],
): Relative[] {
  const relatives: Relative[] = [];
  for (const { cutting: other } of aggregates) {
    const relation = getRelation(cutting, other);
    if (relation) {
      relatives.push({ relation, cutting: other });
    }
  }
  return relatives.sort(
    (first, second) =>
      RELATIONS.indexOf(first.relation) - RELATIONS.indexOf(second.relation) ||
      first.cutting.createdAt - second.cutting.createdAt,
  );
}
