import fc from 'fast-check';
import { FakeIdentity } from '../../../dev/fakes/FakeIdentity';
import { addCutting, unlockApp } from '../../../dev/testing/cuttings';
import { MemoryEnvironment } from '../../../dev/testing/sync/MemoryEnvironment';
import { SyncDevice } from '../../../dev/testing/sync/SyncDevice';
import type { RecordChange } from '../../domain/changes';
import { isLive } from '../../domain/records';
import {
  deleteCutting,
  deleteEvent,
  editCutting,
  logEvent,
} from '../../store/library/cuttingThunks';
import { selectVisibleAggregates } from '../../store/library/librarySelectors';
import { syncInOrder } from './syncFixtures';

const SCENARIO_COUNT = 200;
const HOUR_MS = 3_600_000;

/** Two of these put the clock further ahead than the rules accept. */
const CLOCK_SKEWS_MS = [
  -400 * 24 * HOUR_MS,
  -HOUR_MS,
  1,
  1_000,
  HOUR_MS,
  25 * HOUR_MS,
  72 * HOUR_MS,
];

const stepArbitrary = fc.record({
  deviceIndex: fc.integer({ min: 0, max: 2 }),
  type: fc.constantFrom(
    'add_cutting',
    'rename',
    'log_water_change',
    'log_ready_to_pot',
    'delete_event',
    'delete_cutting',
    'toggle_connection',
    'restart',
    'skew_clock',
  ),
  choice: fc.nat({ max: 100 }),
  /** How far sync gets before the next step, so that steps interrupt it at different points. */
  microtaskCount: fc.constantFrom(0, 5, 20, 60, 150, 1_000),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function pickItem<Item>(items: readonly Item[], choice: number): Item | undefined {
  return items[choice % items.length];
}

function createEditThunk(device: SyncDevice, { type, choice }: Step) {
  const aggregate = pickItem(selectVisibleAggregates(device.store.getState()), choice);
  if (!aggregate) {
    return null;
  }
  switch (type) {
    case 'rename':
      return editCutting(aggregate.id, { parentPlant: `Plant ${choice}` });
    case 'log_water_change':
      return logEvent(aggregate.id, { type: 'water_change' });
    case 'log_ready_to_pot':
      return logEvent(aggregate.id, { type: 'ready_to_pot' });
    case 'delete_event':
      return deleteEvent(aggregate.id, pickItem(aggregate.events, choice)?.id ?? '');
    default:
      return deleteCutting(aggregate.id);
  }
}

async function runStep(
  device: SyncDevice,
  step: Step,
  serverTime: number,
): Promise<readonly RecordChange[]> {
  if (step.type === 'add_cutting') {
    await addCutting(device);
  } else if (step.type === 'toggle_connection') {
    device.setOnline(!device.services.connectivity.isOnline());
  } else if (step.type === 'restart') {
    await device.launch();
  } else if (step.type === 'skew_clock') {
    device.services.clock.setNow(serverTime + (pickItem(CLOCK_SKEWS_MS, step.choice) ?? 0));
  } else {
    const thunk = createEditThunk(device, step);
    return thunk ? (await device.store.dispatch(thunk)).changes : [];
  }
  return [];
}

async function launchDevices(environment: MemoryEnvironment): Promise<SyncDevice[]> {
  const devices = [0, 1, 2].map(() => new SyncDevice(environment, new FakeIdentity('grower')));
  for (const device of devices) {
    await unlockApp(await device.launch());
    await addCutting(device);
  }
  await syncInOrder(...devices);
  return devices;
}

async function runScenario(steps: readonly Step[]): Promise<void> {
  const environment = new MemoryEnvironment();
  const devices = await launchDevices(environment);
  const loggedEventIds = new Set<string>();
  const deletedEventIds = new Set<string>();

  for (const step of steps) {
    const device = devices[step.deviceIndex] as SyncDevice;
    for (const { collection, after } of await runStep(device, step, environment.getNow())) {
      if (collection === 'events') {
        (isLive(after) ? loggedEventIds : deletedEventIds).add(after.id);
      }
    }
    for (let count = 0; count < step.microtaskCount; count += 1) {
      await Promise.resolve();
    }
  }
  devices.forEach(device => device.services.clock.setNow(environment.getNow()));
  await syncInOrder(...devices);
  devices.forEach(device => device.stop());

  const [expectedRecords = [], ...otherRecords] = devices.map(device =>
    device.getPortableRecords(),
  );
  expect(otherRecords).toEqual([expectedRecords, expectedRecords]);
  const liveIds = new Set(expectedRecords.flatMap(({ id, deletedAt }) => (deletedAt ? [] : id)));
  const lostEventIds = [...loggedEventIds].filter(
    id => !liveIds.has(id) && !deletedEventIds.has(id),
  );
  expect(lostEventIds).toEqual([]);
}

it('converges on three devices, and loses no event that was not deleted', async () => {
  const scenarios = fc.array(stepArbitrary, { minLength: 10, maxLength: 30, size: 'max' });

  await fc.assert(fc.asyncProperty(scenarios, runScenario), {
    seed: 4,
    numRuns: SCENARIO_COUNT,
    endOnFailure: true,
  });
}, 240_000);
