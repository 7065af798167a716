import { mergeRecordSets, type CuttingAggregate } from './aggregate';
import { toCalendarDate } from './calendar';
import { createEvent, getHistory } from './events';
import type { Cutting, FailureReason, Outcome, RecordSet } from './records';
import { clampDueDate, isScheduled } from './reminderSchedule';
import { isStageEvent, POTTED_STAGE } from './stages';
import { createBaseRecord, type ActionContext } from './versioning';

export interface OutcomeDetails {
  outcome: Outcome;
  /** Ignored unless `outcome` is `failed`. */
  failureReason: FailureReason | null;
}

/** A `potted` outcome also logs the potting, unless the cutting is already at that stage. */
function setOutcome(
  cutting: Cutting,
  details: OutcomeDetails,
  archivedAt: number,
  context: ActionContext,
): RecordSet {
  const { outcome } = details;
  const failureReason = outcome === 'failed' ? details.failureReason : null;
  const archivedCutting = { ...cutting, archived: true, outcome, failureReason, archivedAt };
  if (outcome !== 'potted' || cutting.stage === POTTED_STAGE) {
    return { cuttings: [archivedCutting] };
  }
  return {
    cuttings: [{ ...archivedCutting, stage: POTTED_STAGE }],
    events: [createEvent({ cuttingId: cutting.id, type: 'potted', at: archivedAt }, context)],
  };
}

/** The new record owns copies of the stage and method events, so it outlives the batch. */
function splitBatch(
  { cutting, events }: CuttingAggregate,
  quantity: number,
  details: OutcomeDetails,
  context: ActionContext,
): RecordSet {
  const splitCutting: Cutting = {
    ...cutting,
    ...createBaseRecord(context),
    quantity,
    coverPhotoId: null,
    createdAt: context.now,
    splitFromCuttingId: cutting.id,
  };
  const copiedEvents = getHistory(events)
    .filter(event => isStageEvent(event) || event.type === 'method_change')
    .map(event => ({
      ...event,
      ...createBaseRecord(context),
      cuttingId: splitCutting.id,
      reminderId: null,
    }));
  return mergeRecordSets([
    { cuttings: [{ ...cutting, quantity: cutting.quantity - quantity }], events: copiedEvents },
    setOutcome(splitCutting, details, context.now, context),
  ]);
}

/** A `quantity` below the batch's splits off an archived record, and the rest stay active. */
export function archiveCutting(
  aggregate: CuttingAggregate,
  { quantity, ...details }: OutcomeDetails & { quantity?: number },
  context: ActionContext,
): RecordSet {
  return quantity !== undefined && quantity < aggregate.cutting.quantity
    ? splitBatch(aggregate, quantity, details, context)
    : setOutcome(aggregate.cutting, details, context.now, context);
}

export function correctOutcome(
  { cutting }: CuttingAggregate,
  { archivedAt, ...details }: OutcomeDetails & { archivedAt: number },
  context: ActionContext,
): RecordSet {
  return setOutcome(cutting, details, archivedAt, context);
}

export function unarchiveCutting(
  { cutting, reminders }: CuttingAggregate,
  context: ActionContext,
): RecordSet {
  const today = toCalendarDate(context.now);
  return {
    cuttings: [
      { ...cutting, archived: false, outcome: null, failureReason: null, archivedAt: null },
    ],
    reminders: reminders
      .filter(reminder => isScheduled(reminder) && reminder.nextDueDate < today)
      .map(reminder => clampDueDate(reminder, today)),
  };
}
