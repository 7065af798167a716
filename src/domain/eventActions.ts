import { applyToAggregate, findLiveRecord, type CuttingAggregate } from './aggregate';
import type { CalendarDate } from './calendar';
import { createEvent } from './events';
import {
  isLive,
  type Cutting,
  type CuttingEvent,
  type EventType,
  type RecordSet,
  type ReminderKind,
  type Stage,
} from './records';
import { findLastCompletion, findNextReminder, recomputeDueDate } from './reminderSchedule';
import { getStageAfterEvent, getStageAt, isStageEvent } from './stages';
import { toTombstone, type ActionContext } from './versioning';

export type QuickLogType = Exclude<
  EventType,
  'stage_change' | 'method_change' | 'photo' | 'custom'
>;

const COMPLETED_KIND_BY_EVENT_TYPE: Partial<Record<EventType, ReminderKind>> = {
  water_change: 'water_change',
  root_check: 'root_check',
  first_roots: 'root_check',
};

function setStage(cutting: Cutting, stage: Stage): Cutting[] {
  return stage === cutting.stage ? [] : [{ ...cutting, stage }];
}

/** Returns a new `event` with its effects on the stage and on the reminder that it completes. */
function appendEvent({ cutting, reminders }: CuttingAggregate, event: CuttingEvent): RecordSet {
  const reminder = findLiveRecord(reminders, event.reminderId);
  return {
    cuttings: setStage(cutting, getStageAfterEvent(cutting.stage, event)),
    events: [event],
    reminders: reminder ? [recomputeDueDate(reminder, [event])] : [],
  };
}

/** Returns an edited or deleted `event` with the stage and the due date recomputed from history. */
function replaceEvent(aggregate: CuttingAggregate, event: CuttingEvent): RecordSet {
  const { events } = applyToAggregate(aggregate, { events: [event] });
  const reminder = findLiveRecord(aggregate.reminders, event.reminderId);
  // Comparing completions keeps a snooze when only an older completion or a note changes.
  const hasLastCompletionChanged =
    reminder &&
    findLastCompletion(reminder, events)?.at !== findLastCompletion(reminder, aggregate.events)?.at;
  return {
    cuttings: isStageEvent(event) ? setStage(aggregate.cutting, getStageAt(events, Infinity)) : [],
    events: [event],
    reminders: hasLastCompletionChanged ? [recomputeDueDate(reminder, events)] : [],
  };
}

/** Logs an event now. It completes the matching reminder, whether or not that is due. */
export function logEvent(
  aggregate: CuttingAggregate,
  { type, note = null }: { type: QuickLogType; note?: string | null },
  context: ActionContext,
): RecordSet {
  const matchingReminders = aggregate.reminders.filter(
    reminder => isLive(reminder) && reminder.kind === COMPLETED_KIND_BY_EVENT_TYPE[type],
  );
  const reminderId = (findNextReminder(matchingReminders) ?? matchingReminders[0])?.id ?? null;
  return appendEvent(
    aggregate,
    createEvent({ cuttingId: aggregate.id, type, note, reminderId }, context),
  );
}

export interface Completion {
  reminderId: string;
  /** The due date that the user saw. A repeated tap or a stale notification no longer matches it. */
  dueDate: CalendarDate;
  /** A deterministic id, so that two devices completing one notification log one event. */
  eventId?: string;
}

export function completeReminder(
  aggregate: CuttingAggregate,
  { reminderId, dueDate, eventId }: Completion,
  context: ActionContext,
): RecordSet {
  const reminder = findLiveRecord(aggregate.reminders, reminderId);
  if (reminder?.nextDueDate !== dueDate) {
    return {};
  }
  const note = reminder.kind === 'custom' ? reminder.title : null;
  const event = createEvent(
    { cuttingId: aggregate.id, type: reminder.kind, note, reminderId },
    context,
  );
  return appendEvent(aggregate, { ...event, id: eventId ?? event.id });
}

export function changeStage(
  aggregate: CuttingAggregate,
  stageTo: Stage,
  context: ActionContext,
): RecordSet {
  if (stageTo === aggregate.cutting.stage) {
    return {};
  }
  return appendEvent(
    aggregate,
    createEvent({ cuttingId: aggregate.id, type: 'stage_change', stageTo }, context),
  );
}

/** Changing a photo event's time also changes its photo's `takenAt`. */
export function editEvent(
  aggregate: CuttingAggregate,
  { eventId, at, note }: { eventId: string; at: number; note: string | null },
): RecordSet {
  const event = findLiveRecord(aggregate.events, eventId);
  if (!event) {
    return {};
  }
  const photo = findLiveRecord(aggregate.photos, event.photoId);
  return {
    ...replaceEvent(aggregate, { ...event, at, note }),
    photos: photo && photo.takenAt !== at ? [{ ...photo, takenAt: at }] : [],
  };
}

/** Deletes a photo with its event, and clears the cover if it was that photo. */
export function deletePhoto(
  { cutting, events, photos }: CuttingAggregate,
  photoId: string,
  context: ActionContext,
): RecordSet {
  const photo = findLiveRecord(photos, photoId);
  return {
    cuttings: cutting.coverPhotoId === photoId ? [{ ...cutting, coverPhotoId: null }] : [],
    events: events
      .filter(event => event.photoId === photoId && isLive(event))
      .map(event => toTombstone(event, context)),
    photos: photo ? [toTombstone(photo, context)] : [],
  };
}

export function deleteEvent(
  aggregate: CuttingAggregate,
  eventId: string,
  context: ActionContext,
): RecordSet {
  const event = findLiveRecord(aggregate.events, eventId);
  if (!event) {
    return {};
  }
  return event.photoId
    ? deletePhoto(aggregate, event.photoId, context)
    : replaceEvent(aggregate, toTombstone(event, context));
}
