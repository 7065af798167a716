import type { CuttingAggregate } from '../../src/domain/aggregate';
import { toCalendarDate } from '../../src/domain/calendar';
import { isLive, METHODS, STAGES, type BaseRecord } from '../../src/domain/records';
import { isScheduled } from '../../src/domain/reminderSchedule';
import type { CommitThunk } from '../../src/store/library/commitAction';
import * as cuttingThunks from '../../src/store/library/cuttingThunks';
import { selectActiveAggregates } from '../../src/store/library/librarySelectors';
import { setCoverPhoto } from '../../src/store/photos/photoThunks';
import * as reminderThunks from '../../src/store/reminders/reminderThunks';
import type { Random } from '../sampleData/random';
import { DEFAULT_DETAILS } from './cuttings';

const ONE_DAY_MS = 86_400_000;
const MISSING_ID = '00000000-0000-4000-8000-000000000000';

type CreateAction = (aggregate: CuttingAggregate, random: Random, now: number) => CommitThunk;

/** Without a live record it returns an unknown id, as a stale screen would pass. */
function pickLiveId(records: readonly BaseRecord[], random: Random): string {
  const liveRecords = records.filter(isLive);
  return liveRecords.length > 0 ? random.pickItem(liveRecords).id : MISSING_ID;
}

function pickOccurrence({ reminders }: CuttingAggregate, random: Random) {
  const reminderId = pickLiveId(reminders, random);
  return { reminderId, dueDate: reminders.find(({ id }) => id === reminderId)?.nextDueDate ?? '' };
}

/** Each kind of action that writes records, with random valid input for the given cutting. */
export const USER_ACTIONS = {
  createCutting: (_aggregate, random, now) =>
    cuttingThunks.createCutting({
      id: random.createId(),
      details: {
        ...DEFAULT_DETAILS,
        method: random.pickItem(METHODS),
        quantity: 1 + random.getInteger(4),
        startDate: toCalendarDate(now),
      },
      sourceCuttingId: null,
      reminderTime: '09:00',
    }),
  changeMethod: ({ id, cutting }, random) =>
    cuttingThunks.editCutting(id, {
      method: random.pickItem(METHODS.filter(method => method !== cutting.method)),
    }),
  applyDefaultReminders: ({ id }) => cuttingThunks.applyDefaultReminders(id),
  logEvent: ({ id }, random) =>
    cuttingThunks.logEvent(id, {
      type: random.pickItem(['water_change', 'root_check', 'first_roots', 'potted']),
    }),
  changeStage: ({ id, cutting }, random) =>
    cuttingThunks.changeStage(id, random.pickItem(STAGES.filter(stage => stage !== cutting.stage))),
  backdateEvent: ({ id, events }, random, now) =>
    cuttingThunks.editEvent(id, {
      eventId: pickLiveId(events, random),
      at: now - ONE_DAY_MS,
      note: 'Backdated',
    }),
  deleteEvent: ({ id, events }, random) =>
    cuttingThunks.deleteEvent(id, pickLiveId(events, random)),
  setCoverPhoto: ({ id, photos }, random) => setCoverPhoto(id, pickLiveId(photos, random)),
  deletePhoto: ({ id, photos }, random) =>
    cuttingThunks.deletePhoto(id, pickLiveId(photos, random)),
  addReminder: ({ id }, random) =>
    reminderThunks.saveReminder(id, {
      reminderId: random.createId(),
      details: {
        kind: 'custom',
        title: 'Mist',
        intervalDays: 1 + random.getInteger(9),
        timeOfDay: `1${random.getInteger(10)}:30`,
      },
    }),
  completeTask: (aggregate, random) =>
    reminderThunks.completeTask(aggregate.id, pickOccurrence(aggregate, random)),
  completeAllTasks: () => (dispatch, getState) => {
    const reminders = selectActiveAggregates(getState()).flatMap(aggregate => aggregate.reminders);
    return dispatch(reminderThunks.completeTasksWithUndo(reminders.filter(isScheduled)));
  },
  snoozeReminder: (aggregate, random) =>
    reminderThunks.snoozeReminder(aggregate.id, {
      ...pickOccurrence(aggregate, random),
      dayCount: 2,
    }),
  pauseReminder: ({ id, reminders }, random) =>
    reminderThunks.pauseReminder(id, pickLiveId(reminders, random)),
  resumeReminder: ({ id, reminders }, random) =>
    reminderThunks.resumeReminder(id, pickLiveId(reminders, random)),
  deleteReminder: ({ id, reminders }, random) =>
    reminderThunks.deleteReminder(id, pickLiveId(reminders, random)),
  archiveCutting: ({ id }) =>
    cuttingThunks.archiveCutting(id, { outcome: 'potted', failureReason: null }),
  splitBatch: ({ id }) =>
    cuttingThunks.archiveCutting(id, { outcome: 'failed', failureReason: 'rot', quantity: 1 }),
  unarchiveCutting: ({ id }) => cuttingThunks.unarchiveCutting(id),
  deleteCutting: ({ id }) => cuttingThunks.deleteCutting(id),
} satisfies Record<string, CreateAction>;
