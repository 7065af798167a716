import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { subMonths } from 'date-fns/subMonths';
import type { CuttingAggregate } from '../aggregate';
import { toCalendarDate, toInstant, type CalendarDate } from '../calendar';
import { groupByName, type NameGroup } from '../nameGroups';
import type { FailureReason } from '../records';
import { compareRootingSpeed, type SpeedComparison } from './advice';
import { getCuttingResult } from './cuttingResult';
import {
  computeMethodStatistics,
  computeStatistics,
  hasResults,
  MIN_SAMPLE_SIZE,
  type MethodStatistics,
  type Statistics,
} from './statistics';

const MONTH_COUNT = 12;

export type PlantStatistics = NameGroup & Statistics;

export interface MonthlyCount {
  firstDate: CalendarDate;
  count: number;
}

export interface FailureCount {
  /** Null when the user gave no reason. */
  reason: FailureReason | null;
  count: number;
}

export interface Insights {
  overall: Statistics;
  /** The most successful first. */
  methods: MethodStatistics[];
  /** The largest sample first. */
  plants: PlantStatistics[];
  withHormone: Statistics;
  withoutHormone: Statistics;
  /** The last 12 months, oldest first. */
  months: MonthlyCount[];
  /** The most frequent first. */
  failures: FailureCount[];
  speedComparison: SpeedComparison | null;
}

function computePlantStatistics(aggregates: readonly CuttingAggregate[]): PlantStatistics[] {
  return [...groupByName(aggregates, 'parentPlant').values()]
    .map(plant => ({ ...plant, ...computeStatistics(plant.aggregates) }))
    .filter(hasResults)
    .sort(
      (first, second) =>
        second.finishedCount - first.finishedCount || second.timedCount - first.timedCount,
    );
}

/** Counts every cutting, active or archived, in the month of its `startDate`. */
function countStartsPerMonth(
  aggregates: readonly CuttingAggregate[],
  today: CalendarDate,
): MonthlyCount[] {
  const countByMonth = new Map<string, number>();
  for (const { cutting } of aggregates) {
    const month = cutting.startDate.slice(0, 7);
    countByMonth.set(month, (countByMonth.get(month) ?? 0) + cutting.quantity);
  }
  const end = toInstant(today, '12:00');
  return eachMonthOfInterval({ start: subMonths(end, MONTH_COUNT - 1), end })
    .map(month => toCalendarDate(month))
    .map(firstDate => ({ firstDate, count: countByMonth.get(firstDate.slice(0, 7)) ?? 0 }));
}

function countFailures(aggregates: readonly CuttingAggregate[]): FailureCount[] {
  const countByReason = new Map<FailureReason | null, number>();
  for (const aggregate of aggregates) {
    if (getCuttingResult(aggregate).status === 'failed') {
      const { failureReason, quantity } = aggregate.cutting;
      countByReason.set(failureReason, (countByReason.get(failureReason) ?? 0) + quantity);
    }
  }
  return [...countByReason]
    .map(([reason, count]) => ({ reason, count }))
    .sort((first, second) => second.count - first.count);
}

/** Returns the comparison of the first plant in `plants` that has one. */
function findSpeedComparison(plants: readonly PlantStatistics[]): SpeedComparison | null {
  for (const plant of plants) {
    const comparison = plant.timedCount >= 2 * MIN_SAMPLE_SIZE && compareRootingSpeed(plant);
    if (comparison) {
      return comparison;
    }
  }
  return null;
}

export function computeInsights(
  aggregates: readonly CuttingAggregate[],
  today: CalendarDate,
): Insights {
  const plants = computePlantStatistics(aggregates);
  return {
    overall: computeStatistics(aggregates),
    methods: computeMethodStatistics(aggregates),
    plants,
    withHormone: computeStatistics(aggregates.filter(({ cutting }) => cutting.hasRootingHormone)),
    withoutHormone: computeStatistics(
      aggregates.filter(({ cutting }) => !cutting.hasRootingHormone),
    ),
    months: countStartsPerMonth(aggregates, today),
    failures: countFailures(aggregates),
    speedComparison: findSpeedComparison(plants),
  };
}
