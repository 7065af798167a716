import type { CuttingAggregate } from './aggregate';
import { memoizeByReference } from './memoizeByReference';
import type { Cutting } from './records';
import { compareByDueTime, findNextReminder } from './reminderSchedule';

const getNextReminder = memoizeByReference(findNextReminder);

/** A cutting without a scheduled reminder sorts last. */
function compareByNextDue(first: CuttingAggregate, second: CuttingAggregate): number {
  const firstReminder = getNextReminder(first.reminders);
  const secondReminder = getNextReminder(second.reminders);
  return firstReminder && secondReminder
    ? compareByDueTime(firstReminder, secondReminder)
    : Number(!firstReminder) - Number(!secondReminder);
}

function compareByNewest(first: CuttingAggregate, second: CuttingAggregate): number {
  // The id breaks ties, so that the order does not depend on the order of loading.
  return second.cutting.createdAt - first.cutting.createdAt || (first.id < second.id ? -1 : 1);
}

/** `archivedAt` is nullable even for an archived cutting, so its last change is the fallback. */
export function getEndInstant(cutting: Cutting): number {
  return cutting.archivedAt ?? cutting.updatedAt;
}

export function sortByNextDue(aggregates: readonly CuttingAggregate[]): CuttingAggregate[] {
  return [...aggregates].sort(
    (first, second) => compareByNextDue(first, second) || compareByNewest(first, second),
  );
}

export function sortByLatestEnd(aggregates: readonly CuttingAggregate[]): CuttingAggregate[] {
  return [...aggregates].sort(
    (first, second) =>
      getEndInstant(second.cutting) - getEndInstant(first.cutting) ||
      compareByNewest(first, second),
  );
}

/**
 * Returns the members of `sortedIds`. Those in `previousIds` keep their previous relative order, and
 * each new one takes its index in `sortedIds`.
 */
export function preserveOrder(
  sortedIds: readonly string[],
  previousIds: readonly string[],
): string[] {
  const sortedIdSet = new Set(sortedIds);
  const previousIdSet = new Set(previousIds);
  const ids = previousIds.filter(id => sortedIdSet.has(id));
  sortedIds.forEach((id, index) => {
    if (!previousIdSet.has(id)) {
      ids.splice(index, 0, id);
    }
  });
  return ids;
}
