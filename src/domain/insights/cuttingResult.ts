import type { CuttingAggregate } from '../aggregate';
import { getDayNumber, toCalendarDate } from '../calendar';
import { getHistory } from '../events';
import { memoizeByReference } from '../memoizeByReference';
import type { Cutting, CuttingEvent, EventType, Method } from '../records';
import { getStageAfterEvent, INITIAL_STAGE, POTTED_STAGE, ROOT_NUBS_STAGE } from '../stages';

export type ResultStatus = 'rooted' | 'failed';

/**
 * What one record contributes to the statistics.
 *
 * Every statistic weights a record by its `quantity`. A split moves quantity to a new record that
 * keeps the start and first-roots dates, so the parts sum to the batch and nothing counts twice.
 * An active cutting has no `status`, but counts in the median once it has `firstRoots`.
 */
export interface CuttingResult {
  quantity: number;
  /** Null when the cutting is left out of success rates. */
  status: ResultStatus | null;
  /** The method in use at first roots for a success, and the last method otherwise. */
  creditedMethod: Method;
  /** `dayNumber` is the N of the cutting's "Day N", so the start date is day 1. */
  firstRoots: { dayNumber: number; method: Method } | null;
}

/** Filtering by type first keeps routine care events, most of a history, out of the sort. */
const RELEVANT_EVENT_TYPES = new Set<EventType>([
  'first_roots',
  'ready_to_pot',
  'stage_change',
  'method_change',
]);

function getResultStatus({ archived, outcome, stage }: Cutting): ResultStatus | null {
  if (!archived) {
    return null;
  }
  if (outcome === 'failed') {
    return 'failed';
  }
  return outcome === 'potted' || (outcome === 'given' && stage >= ROOT_NUBS_STAGE)
    ? 'rooted'
    : null;
}

/** Potting proves that roots exist but does not date them, so stage 8 is excluded. */
function isRootingEvent(event: CuttingEvent): boolean {
  const stage = getStageAfterEvent(INITIAL_STAGE, event);
  return stage >= ROOT_NUBS_STAGE && stage < POTTED_STAGE;
}

function findFirstRoots({ cutting, events }: CuttingAggregate): CuttingResult['firstRoots'] {
  const history = getHistory(events.filter(event => RELEVANT_EVENT_TYPES.has(event.type)));
  const rootingEvent = history.find(isRootingEvent);
  if (!rootingEvent) {
    return null;
  }
  const dayNumber = getDayNumber(cutting.startDate, toCalendarDate(rootingEvent.at));
  // A cutting set to a rooted stage on day 1, by hand or by an import, has no measured wait.
  if (dayNumber === 1 && rootingEvent.type !== 'first_roots') {
    return null;
  }
  const nextMethodChange = history
    .slice(history.indexOf(rootingEvent))
    .find(event => event.type === 'method_change');
  return {
    dayNumber,
    method: nextMethodChange?.methodFrom ?? cutting.method,
  };
}

export const getCuttingResult = memoizeByReference((aggregate: CuttingAggregate): CuttingResult => {
  const { quantity, method } = aggregate.cutting;
  const status = getResultStatus(aggregate.cutting);
  const firstRoots = findFirstRoots(aggregate);
  const creditedMethod = status === 'rooted' && firstRoots ? firstRoots.method : method;
  return { quantity, status, creditedMethod, firstRoots };
});
