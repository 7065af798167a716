import type { CuttingAggregate } from './aggregate';
import { getDayNumber, toCalendarDate, type CalendarDate, type TimeOfDay } from './calendar';
import { getEndInstant } from './cuttingOrder';
import { createReminder, DEFAULT_REMINDERS } from './defaultReminders';
import { createEvent } from './events';
import { isLive, type BaseRecord, type Cutting, type RecordSet } from './records';
import { isScheduled } from './reminderSchedule';
import { INITIAL_STAGE } from './stages';
import { createBaseRecord, toTombstone, type ActionContext } from './versioning';

/** The fields that the cutting form edits. */
export type CuttingDetails = Pick<
  Cutting,
  | 'parentPlant'
  | 'label'
  | 'method'
  | 'startDate'
  | 'notes'
  | 'quantity'
  | 'location'
  | 'hasRootingHormone'
>;

export interface NewCutting {
  id: string;
  details: CuttingDetails;
  sourceCuttingId: string | null;
  /** The time of the method's default reminders, or null to create none. */
  reminderTime: TimeOfDay | null;
}

/** Returns "Day N" of an active cutting, or the duration in days of an archived one. */
export function getDayCount(cutting: Cutting, today: CalendarDate): number {
  const endDate = cutting.archived ? toCalendarDate(getEndInstant(cutting)) : today;
  return getDayNumber(cutting.startDate, endDate);
}

export function createCutting(
  { id, details, sourceCuttingId, reminderTime }: NewCutting,
  context: ActionContext,
): RecordSet {
  const cutting: Cutting = {
    ...createBaseRecord(context),
    ...details,
    id,
    stage: INITIAL_STAGE,
    archived: false,
    outcome: null,
    coverPhotoId: null,
    createdAt: context.now,
    failureReason: null,
    archivedAt: null,
    sourceCuttingId,
    splitFromCuttingId: null,
  };
  const reminders = reminderTime
    ? DEFAULT_REMINDERS[details.method].map(template =>
        createReminder({ ...template, cuttingId: id, timeOfDay: reminderTime }, context),
      )
    : [];
  return { cuttings: [cutting], reminders };
}

/** A change of method is logged as a `method_change` event. */
export function editCutting(
  { cutting }: CuttingAggregate,
  details: Partial<CuttingDetails>,
  context: ActionContext,
): RecordSet {
  const editedCutting = { ...cutting, ...details };
  if (editedCutting.method === cutting.method) {
    return { cuttings: [editedCutting] };
  }
  const methodChange = createEvent(
    {
      cuttingId: cutting.id,
      type: 'method_change',
      methodFrom: cutting.method,
      methodTo: editedCutting.method,
    },
    context,
  );
  return { cuttings: [editedCutting], events: [methodChange] };
}

/** Pauses the water and root reminders, which a potted plant no longer needs. */
export function pauseRootingReminders({ reminders }: CuttingAggregate): RecordSet {
  return {
    reminders: reminders
      .filter(reminder => isScheduled(reminder) && reminder.kind !== 'custom')
      .map(reminder => ({ ...reminder, paused: true })),
  };
}

export function deleteCutting(
  { cutting, events, photos, reminders }: CuttingAggregate,
  context: ActionContext,
): RecordSet {
  function toTombstones<Item extends BaseRecord>(records: readonly Item[]): Item[] {
    return records.filter(isLive).map(record => toTombstone(record, context));
  }
  return {
    cuttings: toTombstones([cutting]),
    events: toTombstones(events),
    photos: toTombstones(photos),
    reminders: toTombstones(reminders),
  };
}
