import { v4 as createUuid } from 'uuid';
import { findLiveRecord } from '../../src/domain/aggregate';
import { isLive, type CuttingEvent, type Reminder } from '../../src/domain/records';
import type { ReminderDetails } from '../../src/domain/reminderActions';
import { saveReminder } from '../../src/store/reminders/reminderThunks';
import { addCutting, getAggregate } from './cuttings';
import { launchApp, type TestApp } from './launchApp';

export const DEFAULT_REMINDER_DETAILS: ReminderDetails = {
  kind: 'water_change',
  title: '',
  intervalDays: 5,
  timeOfDay: '09:00',
};

export async function addReminder(
  { store }: TestApp,
  cuttingId: string,
  overrides: Partial<ReminderDetails> = {},
): Promise<string> {
  const reminderId = createUuid();
  const details = { ...DEFAULT_REMINDER_DETAILS, ...overrides };
  await store.dispatch(saveReminder(cuttingId, { reminderId, details }));
  return reminderId;
}

/** Launches the app on 2027-03-01 with "Pothos", whose one reminder is due on 03-06 at 09:00. */
export async function launchWithReminder(overrides: Partial<ReminderDetails> = {}) {
  const app = await launchApp();
  const cuttingId = await addCutting(app, { reminderTime: null });
  const reminderId = await addReminder(app, cuttingId, overrides);

  function getStoredReminder(): Reminder {
    const reminder = findLiveRecord(getAggregate(app, cuttingId).reminders, reminderId);
    if (!reminder) {
      throw new Error(`Cutting ${cuttingId} has no live reminder with id ${reminderId}`);
    }
    return reminder;
  }

  return { app, cuttingId, reminderId, getStoredReminder };
}

export function getLiveEvents(app: TestApp, cuttingId: string): CuttingEvent[] {
  return getAggregate(app, cuttingId).events.filter(isLive);
}
