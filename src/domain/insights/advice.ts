import type { CuttingAggregate } from '../aggregate';
import type { NameGroup } from '../nameGroups';
import type { Method } from '../records';
import { ROOT_NUBS_STAGE } from '../stages';
import { getCuttingResult } from './cuttingResult';
import { computeMethodStatistics, computeStatistics, type MethodStatistics } from './statistics';

/** A method that fails more often than it succeeds is not recommended, even as the only one tried. */
const MIN_RECOMMENDED_RATE = 0.5;

export interface RootingTime {
  /** Null when the figure covers all methods. */
  method: Method | null;
  dayCount: number;
  sampleSize: number;
}

type MethodRootingTime = RootingTime & { method: Method };

/** The quickest and the slowest method for one plant. */
export interface SpeedComparison {
  plantName: string;
  fastest: MethodRootingTime;
  slowest: MethodRootingTime;
}

/** `methods` must be in the order of `computeMethodStatistics`. */
export function findBestMethod(methods: readonly MethodStatistics[]): MethodStatistics | null {
  const [bestMethod] = methods;
  return bestMethod && (bestMethod.successRate ?? 0) >= MIN_RECOMMENDED_RATE ? bestMethod : null;
}

export function isAwaitingRoots(aggregate: CuttingAggregate): boolean {
  const { archived, stage } = aggregate.cutting;
  return !archived && stage < ROOT_NUBS_STAGE && !getCuttingResult(aggregate).firstRoots;
}

/** Uses the plant's history with `method` when that is large enough, and its whole history otherwise. */
export function estimateRootingTime(plant: NameGroup, method: Method): RootingTime | null {
  for (const candidate of [method, undefined]) {
    const { medianRootingDays, timedCount } = computeStatistics(plant.aggregates, candidate);
    if (medianRootingDays !== null) {
      return { method: candidate ?? null, dayCount: medianRootingDays, sampleSize: timedCount };
    }
  }
  return null;
}

/** Returns null unless two methods have a median for `plant`, and one is strictly the fastest. */
export function compareRootingSpeed(plant: NameGroup): SpeedComparison | null {
  const [fastest, ...others] = computeMethodStatistics(plant.aggregates)
    .flatMap(({ method, medianRootingDays: dayCount, timedCount: sampleSize }) =>
      dayCount === null ? [] : [{ method, dayCount, sampleSize }],
    )
    .sort((first, second) => first.dayCount - second.dayCount);
  const slowest = others.at(-1);
  return fastest && slowest && others.every(({ dayCount }) => dayCount > fastest.dayCount)
    ? { plantName: plant.name, fastest, slowest }
    : null;
}
