import type { CuttingAggregate } from '../aggregate';
import { METHODS, type Method } from '../records';
import { getCuttingResult } from './cuttingResult';

/** A figure from fewer cuttings than this is withheld. */
export const MIN_SAMPLE_SIZE = 3;

/** All counts are of individual cuttings. */
export interface Statistics {
  rootedCount: number;
  finishedCount: number;
  /** From 0 to 1; null while `finishedCount` is below `MIN_SAMPLE_SIZE`. */
  successRate: number | null;
  /** The cuttings whose first roots have a date. */
  timedCount: number;
  /** Rounded to a whole day; null while `timedCount` is below `MIN_SAMPLE_SIZE`. */
  medianRootingDays: number | null;
}

export interface MethodStatistics extends Statistics {
  method: Method;
}

/** Returns null when `totalCount` is below `MIN_SAMPLE_SIZE`. */
export function getRate(count: number, totalCount: number): number | null {
  return totalCount < MIN_SAMPLE_SIZE ? null : count / totalCount;
}

/** Returns the median of a sample in which each value occurs `countByValue.get(value)` times. */
function getMedian(countByValue: ReadonlyMap<number, number>, totalCount: number): number {
  const entries = [...countByValue].sort(([first], [second]) => first - second);

  function getValueAt(index: number): number {
    let cumulativeCount = 0;
    for (const [value, count] of entries) {
      cumulativeCount += count;
      if (index < cumulativeCount) {
        return value;
      }
    }
    throw new RangeError(`index ${index} is outside a sample of size ${cumulativeCount}`);
  }

  const middleIndex = (totalCount - 1) / 2;
  return (getValueAt(Math.floor(middleIndex)) + getValueAt(Math.ceil(middleIndex))) / 2;
}

/** With `method`, counts only the results and the first roots that are credited to that method. */
export function computeStatistics(
  aggregates: readonly CuttingAggregate[],
  method?: Method,
): Statistics {
  let rootedCount = 0;
  let finishedCount = 0;
  let timedCount = 0;
  const countByDayNumber = new Map<number, number>();

  for (const aggregate of aggregates) {
    const { quantity, status, creditedMethod, firstRoots } = getCuttingResult(aggregate);
    if (status && (!method || creditedMethod === method)) {
      finishedCount += quantity;
      rootedCount += status === 'rooted' ? quantity : 0;
    }
    if (firstRoots && (!method || firstRoots.method === method)) {
      const { dayNumber } = firstRoots;
      timedCount += quantity;
      countByDayNumber.set(dayNumber, (countByDayNumber.get(dayNumber) ?? 0) + quantity);
    }
  }
  return {
    rootedCount,
    finishedCount,
    successRate: getRate(rootedCount, finishedCount),
    timedCount,
    medianRootingDays:
      timedCount < MIN_SAMPLE_SIZE ? null : Math.round(getMedian(countByDayNumber, timedCount)),
  };
}

export function hasResults({ finishedCount, timedCount }: Statistics): boolean {
  return finishedCount + timedCount > 0;
}

/** Orders by success rate, then by speed, then by sample size. A withheld figure sorts last. */
function compareBySuccess(first: Statistics, second: Statistics): number {
  return (
    (second.successRate ?? -1) - (first.successRate ?? -1) ||
    (first.medianRootingDays ?? Number.MAX_VALUE) -
      (second.medianRootingDays ?? Number.MAX_VALUE) ||
    second.finishedCount - first.finishedCount
  );
}

/** Returns the methods that have results, the most successful first. */
export function computeMethodStatistics(
  aggregates: readonly CuttingAggregate[],
): MethodStatistics[] {
  return METHODS.map(method => ({ method, ...computeStatistics(aggregates, method) }))
    .filter(hasResults)
    .sort(compareBySuccess);
}
