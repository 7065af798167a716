import type { CuttingAggregate } from '../../src/domain/aggregate';
import { FAILURE_REASONS, METHODS } from '../../src/domain/records';
import { buildSampleAggregate, type SampleCutting, type SampleStep } from './buildSampleAggregate';
import { createRandom, type Random } from './random';

export interface LibrarySize {
  activeCount: number;
  archivedCount: number;
  /** Per cutting, photo events included. */
  eventCount: number;
  /** Per cutting. */
  photoCount: number;
}

export const LIBRARY_SIZES = {
  medium: { activeCount: 20, archivedCount: 180, eventCount: 30, photoCount: 5 },
  large: { activeCount: 200, archivedCount: 1_800, eventCount: 30, photoCount: 5 },
} satisfies Record<string, LibrarySize>;

const PLANT_NAMES = [
  'Golden pothos',
  'Monstera',
  'Tradescantia',
  'Rubber plant',
  'Philodendron',
  'Hoya carnosa',
  'Spider plant',
  'Rosemary',
  'Begonia maculata',
  'Pilea',
  'Fiddle-leaf fig',
  'Coleus',
];
const LOCATIONS = ['Kitchen shelf', 'Bedroom window', 'Balcony', 'Bathroom', 'Grow tent', null];
const CARE_TYPES = ['water_change', 'water_change', 'root_check', 'new_leaf'] as const;

function generateOutcomeSteps(random: Random, isArchived: boolean, lastDay: number): SampleStep[] {
  const rootingDay = 8 + random.getInteger(14);
  const firstRoots: SampleStep = { day: rootingDay, type: 'first_roots' };
  const randomDigit = random.getInteger(10);
  if (!isArchived) {
    return randomDigit < 6 ? [firstRoots] : [];
  }
  if (randomDigit < 2) {
    return [
      {
        day: lastDay,
        type: 'archive',
        outcome: 'failed',
        failureReason: random.pickItem(FAILURE_REASONS),
      },
    ];
  }
  return randomDigit < 3
    ? [firstRoots, { day: lastDay, type: 'archive', outcome: 'given', failureReason: null }]
    : [
        firstRoots,
        { day: lastDay, type: 'potted' },
        { day: lastDay, type: 'archive', outcome: 'potted', failureReason: null },
      ];
}

function generateCutting(
  random: Random,
  size: LibrarySize,
  isArchived: boolean,
  plantNames: readonly string[],
): SampleCutting {
  const lastDay = 24 + random.getInteger(40);
  const ending = generateOutcomeSteps(random, isArchived, lastDay);
  const routineStepCount = size.eventCount - ending.filter(step => step.type !== 'archive').length;
  const routineSteps = Array.from({ length: routineStepCount }, (_, index): SampleStep => ({
    day: 1 + random.getInteger(lastDay - 1),
    type: index < size.photoCount ? 'photo' : random.pickItem(CARE_TYPES),
  }));
  return {
    details: {
      parentPlant: random.pickItem(plantNames),
      method: random.pickItem([...METHODS, 'water', 'water', 'water', 'sphagnum']),
      location: random.pickItem(LOCATIONS),
      label: random.getInteger(3) === 0 ? `Jar ${1 + random.getInteger(40)}` : null,
      quantity: random.getInteger(8) === 0 ? 2 + random.getInteger(5) : 1,
      hasRootingHormone: random.getInteger(4) === 0,
    },
    currentDay: lastDay + (isArchived ? 1 + random.getInteger(330) : 0),
    steps: [...routineSteps, ...ending],
  };
}

/** Returns the same library for the same `seed` and `now`. */
export function generateLibrary(
  size: LibrarySize,
  seed: number,
  now: number,
  plantNames: readonly string[] = PLANT_NAMES,
): CuttingAggregate[] {
  const random = createRandom(seed);
  const context = { now, deviceId: random.createId(), createId: random.createId };
  return Array.from({ length: size.activeCount + size.archivedCount }, (_, index) =>
    buildSampleAggregate(
      generateCutting(random, size, index >= size.activeCount, plantNames),
      context,
    ),
  );
}
