import {
  applyToAggregate,
  createEmptyAggregate,
  type CuttingAggregate,
} from '../../src/domain/aggregate';
import { archiveCutting, type OutcomeDetails } from '../../src/domain/archiveActions';
import { addCalendarDays, toCalendarDate, toInstant } from '../../src/domain/calendar';
import { createCutting, type CuttingDetails } from '../../src/domain/cuttingActions';
import {
  changeStage,
  completeReminder,
  logEvent,
  type QuickLogType,
} from '../../src/domain/eventActions';
import { createEvent } from '../../src/domain/events';
import type { Photo, RecordSet, Stage } from '../../src/domain/records';
import { createBaseRecord, type ActionContext } from '../../src/domain/versioning';

/** One thing that happened on day `day` of a cutting, where day 1 is the start date. */
export type SampleStep = { day: number } & (
  | { type: QuickLogType; note?: string }
  | { type: 'stage_change'; stageTo: Stage }
  | { type: 'photo' }
  | { type: 'custom' }
  | ({ type: 'archive' } & OutcomeDetails)
);

export interface SampleCutting {
  details: Partial<CuttingDetails> & Pick<CuttingDetails, 'parentPlant' | 'method'>;
  /** The day number that the cutting has today. */
  currentDay: number;
  steps: readonly SampleStep[];
}

function createPhotoRecords(cuttingId: string, context: ActionContext): RecordSet {
  const baseRecord = createBaseRecord(context);
  const photo: Photo = {
    ...baseRecord,
    cuttingId,
    localUri: `${baseRecord.id}.jpg`,
    width: 900,
    height: 1200,
    takenAt: context.now,
    syncState: 'local',
  };
  return {
    photos: [photo],
    events: [createEvent({ cuttingId, type: 'photo', photoId: photo.id }, context)],
  };
}

function completeCustomReminder(aggregate: CuttingAggregate, context: ActionContext): RecordSet {
  const reminder = aggregate.reminders.find(({ kind }) => kind === 'custom');
  return reminder
    ? completeReminder(
        aggregate,
        { reminderId: reminder.id, dueDate: reminder.nextDueDate },
        context,
      )
    : {};
}

function runStep(aggregate: CuttingAggregate, step: SampleStep, context: ActionContext): RecordSet {
  switch (step.type) {
    case 'stage_change':
      return changeStage(aggregate, step.stageTo, context);
    case 'photo':
      return createPhotoRecords(aggregate.id, context);
    case 'custom':
      return completeCustomReminder(aggregate, context);
    case 'archive':
      return archiveCutting(aggregate, step, context);
    default:
      return logEvent(aggregate, step, context);
  }
}

/** Plays `steps` through the domain's actions, so that the records obey every rule. */
export function buildSampleAggregate(
  { details, currentDay, steps }: SampleCutting,
  context: ActionContext,
): CuttingAggregate {
  const startDate = addCalendarDays(toCalendarDate(context.now), 1 - currentDay);
  const id = context.createId();

  function getStepContext(day: number, stepIndex: number): ActionContext {
    const instant = toInstant(addCalendarDays(startDate, day - 1), '08:30') + stepIndex * 60_000;
    return { ...context, now: Math.min(instant, context.now) };
  }

  const defaults = {
    label: null,
    notes: null,
    quantity: 1,
    location: null,
    hasRootingHormone: false,
  };
  const newCutting = {
    id,
    details: { ...defaults, startDate, ...details },
    sourceCuttingId: null,
    reminderTime: '09:00',
  };
  const initialAggregate = applyToAggregate(
    createEmptyAggregate(id),
    createCutting(newCutting, getStepContext(1, 0)),
  );
  return [...steps]
    .sort((first, second) => first.day - second.day)
    .reduce(
      (aggregate, step, stepIndex) =>
        applyToAggregate(
          aggregate,
          runStep(aggregate, step, getStepContext(step.day, stepIndex)),
        ) as CuttingAggregate,
      initialAggregate as CuttingAggregate,
    );
}
