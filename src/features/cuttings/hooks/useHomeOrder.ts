import { useEffect, useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import type { CuttingAggregate } from '../../../domain/aggregate';
import { preserveOrder, sortByNextDue } from '../../../domain/cuttingOrder';
import { selectIsUndoOffered } from '../../../store/feedback/feedbackThunks';
import { useAppSelector } from '../../../store/hooks';

/** An action is stored before its Undo is offered, so an immediate sort would precede the Undo. */
const SORT_DELAY_MS = 100;

/**
 * Returns the ids of `aggregates` by next due reminder. Additions and removals apply at once, but no
 * id passes another until Undo has gone, so the card that the user pressed stays where it is.
 */
export function useHomeOrder(aggregates: readonly CuttingAggregate[]): readonly string[] {
  const isUndoOffered = useAppSelector(selectIsUndoOffered);
  const sortedIds = useMemo(() => sortByNextDue(aggregates).map(({ id }) => id), [aggregates]);
  const [orderedIds, setOrderedIds] = useState(sortedIds);

  const currentIds = preserveOrder(sortedIds, orderedIds);
  if (!shallowEqual(currentIds, orderedIds)) {
    setOrderedIds(currentIds);
  }

  useEffect(() => {
    if (isUndoOffered || shallowEqual(sortedIds, orderedIds)) {
      return;
    }
    const timer = setTimeout(() => setOrderedIds(sortedIds), SORT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isUndoOffered, sortedIds, orderedIds]);

  return orderedIds;
}
