import { v4 as createUuid } from 'uuid';
import type { RunningApp } from '../../src/app/startApp';
import type { CuttingAggregate } from '../../src/domain/aggregate';
import { toCalendarDate } from '../../src/domain/calendar';
import type { CuttingDetails } from '../../src/domain/cuttingActions';
import { isLive, type Reminder, type ReminderKind } from '../../src/domain/records';
import { updateDocument } from '../../src/store/documents/documentThunks';
import { createCutting } from '../../src/store/library/cuttingThunks';
import { selectAggregate } from '../../src/store/library/librarySelectors';
import type { FakeBilling } from '../fakes/FakeBilling';

type App = Pick<RunningApp, 'services' | 'store'>;

export const DEFAULT_DETAILS: Omit<CuttingDetails, 'startDate'> = {
  parentPlant: 'Pothos',
  label: null,
  method: 'water',
  notes: null,
  quantity: 1,
  location: null,
  hasRootingHormone: false,
};

/** Adds a water cutting started today with reminders at 09:00, unless `options` differ, and returns its id. */
export async function addCutting(
  { services, store }: App,
  options: Partial<CuttingDetails> & {
    reminderTime?: string | null;
    sourceCuttingId?: string;
  } = {},
): Promise<string> {
  const { reminderTime = '09:00', sourceCuttingId = null, ...overrides } = options;
  const details = {
    ...DEFAULT_DETAILS,
    startDate: toCalendarDate(services.clock.getNow()),
    ...overrides,
  };
  const id = createUuid();
  const { status } = await store.dispatch(
    createCutting({ id, details, reminderTime, sourceCuttingId }),
  );
  if (status !== 'saved') {
    throw new Error(`Expected createCutting to return status "saved", received "${status}"`);
  }
  return id;
}

/** Adds cuttings named "Plant 1" to "Plant <cuttingCount>", and returns their ids. */
export function addCuttings(app: App, cuttingCount: number): Promise<string[]> {
  return Promise.all(
    Array.from({ length: cuttingCount }, (_, index) =>
      addCutting(app, { parentPlant: `Plant ${index + 1}` }),
    ),
  );
}

export function getAggregate({ store }: App, cuttingId: string): CuttingAggregate {
  const aggregate = selectAggregate(store.getState(), cuttingId);
  if (!aggregate) {
    throw new Error(`No visible cutting has id ${cuttingId}`);
  }
  return aggregate;
}

export function getReminder(app: App, cuttingId: string, kind: ReminderKind): Reminder {
  const reminder = getAggregate(app, cuttingId).reminders.find(
    candidate => isLive(candidate) && candidate.kind === kind,
  );
  if (!reminder) {
    throw new Error(`Cutting ${cuttingId} has no live reminder of kind "${kind}"`);
  }
  return reminder;
}

/** Buys the unlock from the fake store and records it, which lifts the free limit. */
export async function unlockApp({
  services,
  store,
}: App & { services: { billing: FakeBilling } }): Promise<void> {
  const result = await services.billing.buy();
  if (result.status !== 'purchased') {
    throw new Error(`Expected buy to return status "purchased", received "${result.status}"`);
  }
  await store.dispatch(
    updateDocument('entitlement', { status: 'owned', purchase: result.purchase }),
  );
}
