import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { computeInsights, type Insights } from '../../../domain/insights/computeInsights';
import { selectToday } from '../../../store/clock/clockSlice';
import { useAppSelector } from '../../../store/hooks';
import { selectVisibleAggregates } from '../../../store/library/librarySelectors';

/** While the screen is not focused, returns the last result without recomputing it. */
export function useInsights(): Insights {
  const isFocused = useIsFocused();
  const today = useAppSelector(selectToday);
  const aggregates = useAppSelector(
    selectVisibleAggregates,
    (previous, next) => !isFocused || previous === next,
  );
  return useMemo(() => computeInsights(aggregates, today), [aggregates, today]);
}
