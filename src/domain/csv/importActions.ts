import { isVisible, type GetAggregate } from '../aggregate';
import { toInstant, type TimeOfDay } from '../calendar';
import { createCutting } from '../cuttingActions';
import { createEvent, type EventFields } from '../events';
import type { CuttingEvent, Method, RecordSet } from '../records';
import { getStageAt, POTTED_STAGE, ROOT_NUBS_STAGE } from '../stages';
import type { ActionContext } from '../versioning';
import { deriveRecordId, type ImportedCutting, type ParsedRow } from './parseRow';

export interface ImportOptions {
  /** For rows that name no method. */
  defaultMethod: Method;
  /** The time of the default reminders of active rows, or null to create none. */
  reminderTime: TimeOfDay | null;
  /** Whether a row whose cutting was deleted is added again. */
  restoresDeleted: boolean;
}

export const ROW_STATUSES = ['invalid', 'locked', 'new', 'deleted', 'existing'] as const;
export type RowStatus = (typeof ROW_STATUSES)[number];
export type ImportPlan = Record<RowStatus, ParsedRow[]>;

/** Sorts `rows` by what importing them would do. Active rows take the free slots in file order. */
export function planImport(
  rows: readonly ParsedRow[],
  getAggregate: GetAggregate,
  activeSlotCount: number,
  restoresDeleted: boolean,
): ImportPlan {
  let remainingSlotCount = activeSlotCount;

  function getStatus({ cutting }: ParsedRow): RowStatus {
    if (!cutting) {
      return 'invalid';
    }
    const aggregate = getAggregate(cutting.id);
    if (isVisible(aggregate)) {
      return 'existing';
    }
    if (aggregate.cutting && !restoresDeleted) {
      return 'deleted';
    }
    if (cutting.outcome !== null) {
      return 'new';
    }
    remainingSlotCount -= 1;
    return remainingSlotCount >= 0 ? 'new' : 'locked';
  }

  const plan: ImportPlan = { invalid: [], locked: [], new: [], deleted: [], existing: [] };
  rows.forEach(row => plan[getStatus(row)].push(row));
  return plan;
}

/** Returns the events whose replay gives the row's stage, reached by `latestAt`. */
function createStageEvents(
  { id: cuttingId, details, firstRootsDate, stage }: ImportedCutting,
  latestAt: number,
  context: ActionContext,
): CuttingEvent[] {
  const events: CuttingEvent[] = [];

  function addEvent(fields: Omit<EventFields, 'cuttingId'>): void {
    const createId = () => deriveRecordId(cuttingId, fields.type);
    events.push(createEvent({ ...fields, cuttingId }, { ...context, createId }));
  }

  if (firstRootsDate) {
    addEvent({
      type: 'first_roots',
      at: Math.min(toInstant(firstRootsDate, '12:00'), context.now - 1),
    });
  }
  if (getStageAt(events, Infinity) !== stage) {
    // Insights leaves a stage move on day 1 out of the days to roots, which this row does not give.
    const hasUndatedRoots = !firstRootsDate && stage >= ROOT_NUBS_STAGE && stage < POTTED_STAGE;
    const stageAt = hasUndatedRoots
      ? Math.min(toInstant(details.startDate, '12:00'), latestAt)
      : latestAt;
    // Distinct instants keep the order on a device that receives the events in another order.
    const at = Math.max(stageAt, ...events.map(event => event.at + 1));
    addEvent(
      stage === POTTED_STAGE
        ? { type: 'potted', at }
        : { type: 'stage_change', stageTo: stage, at },
    );
  }
  return events;
}

/** A finished row with no end date ends on its latest known date. */
export function createImportedRecords(
  imported: ImportedCutting,
  { defaultMethod, reminderTime }: ImportOptions,
  context: ActionContext,
): RecordSet {
  const { id, details, outcome, stage, failureReason, sourceCuttingId } = imported;
  const archived = outcome !== null;
  const endDate = imported.endDate ?? imported.firstRootsDate ?? details.startDate;
  const archivedAt = archived ? Math.min(toInstant(endDate, '12:00'), context.now) : null;
  const { cuttings = [], reminders = [] } = createCutting(
    {
      id,
      details: { ...details, method: details.method ?? defaultMethod },
      sourceCuttingId,
      reminderTime: archived || stage === POTTED_STAGE ? null : reminderTime,
    },
    context,
  );
  return {
    cuttings: cuttings.map(cutting => ({
      ...cutting,
      stage,
      archived,
      archivedAt,
      outcome,
      failureReason,
      splitFromCuttingId: imported.splitFromCuttingId,
    })),
    events: createStageEvents(imported, archivedAt ?? context.now, context),
    reminders: reminders.map(reminder => ({ ...reminder, id: deriveRecordId(id, reminder.kind) })),
  };
}
