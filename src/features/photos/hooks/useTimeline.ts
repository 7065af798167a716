import { useMemo } from 'react';
import { getTimeline, type TimelineEntry } from '../../../domain/photoTimeline';
import { useAppSelector } from '../../../store/hooks';
import { selectAggregate } from '../../../store/library/librarySelectors';

/** `entries` is empty when the cutting was deleted. */
export function useTimeline(cuttingId: string) {
  const aggregate = useAppSelector(state => selectAggregate(state, cuttingId));
  const entries = useMemo<TimelineEntry[]>(
    () => (aggregate ? getTimeline(aggregate) : []),
    [aggregate],
  );
  return { cutting: aggregate?.cutting, entries };
}
