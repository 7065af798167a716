import type { CuttingAggregate } from '../../src/domain/aggregate';
import { buildSampleAggregate, type SampleCutting } from './buildSampleAggregate';
import { generateLibrary } from './generateLibrary';
import { createRandom } from './random';

const ACTIVE_CUTTINGS: SampleCutting[] = [
  {
    details: {
      parentPlant: 'Golden pothos',
      method: 'water',
      location: 'Kitchen shelf',
      notes: 'Two nodes, cut from the long vine by the window.',
    },
    currentDay: 18,
    steps: [
      { day: 1, type: 'photo' },
      { day: 3, type: 'stage_change', stageTo: 2 },
      { day: 4, type: 'photo' },
      { day: 6, type: 'water_change' },
      { day: 7, type: 'stage_change', stageTo: 3 },
      { day: 8, type: 'photo' },
      { day: 11, type: 'water_change' },
      { day: 12, type: 'first_roots' },
      { day: 12, type: 'photo' },
      { day: 15, type: 'note', note: 'Moved it closer to the light.' },
      { day: 16, type: 'stage_change', stageTo: 5 },
      { day: 17, type: 'photo' },
      { day: 17, type: 'new_leaf' },
    ],
  },
  {
    details: {
      parentPlant: 'Monstera',
      method: 'sphagnum',
      label: 'Top cutting',
      hasRootingHormone: true,
    },
    currentDay: 26,
    steps: [
      { day: 5, type: 'stage_change', stageTo: 2 },
      { day: 12, type: 'root_check' },
      { day: 19, type: 'first_roots' },
      { day: 24, type: 'custom' },
    ],
  },
  {
    details: {
      parentPlant: 'Tradescantia',
      method: 'leca',
      quantity: 6,
      location: 'Bedroom window',
    },
    currentDay: 33,
    steps: [
      { day: 6, type: 'first_roots' },
      { day: 27, type: 'water_change' },
      { day: 30, type: 'root_check' },
      { day: 30, type: 'ready_to_pot' },
    ],
  },
  {
    details: { parentPlant: 'Rubber plant', method: 'air_layer' },
    currentDay: 6,
    steps: [{ day: 5, type: 'stage_change', stageTo: 3 }],
  },
];

const ARCHIVE_SIZE = { activeCount: 0, archivedCount: 36, eventCount: 6, photoCount: 0 };
const ARCHIVE_PLANT_NAMES = [
  'Golden pothos',
  'Golden pothos',
  'Monstera',
  'Tradescantia',
  'Hoya carnosa',
  'Rosemary',
];

/** Four active cuttings, and a year of finished ones for the archive and the insights. */
export function createDemoLibrary(now: number): CuttingAggregate[] {
  const { createId } = createRandom(1);
  const context = { now, deviceId: createId(), createId };
  return [
    ...ACTIVE_CUTTINGS.map(cutting => buildSampleAggregate(cutting, context)),
    ...generateLibrary(ARCHIVE_SIZE, 2, now, ARCHIVE_PLANT_NAMES),
  ];
}
