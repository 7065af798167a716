import {
  applyRecordSet,
  isActive,
  type CuttingAggregate,
  type StoredAggregate,
} from '../../domain/aggregate';
import { collectRecords, stampChanges, type RecordChange } from '../../domain/changes';
import { PORTABLE_SCHEMAS } from '../../domain/portableRecords';
import { isLive, type RecordSet } from '../../domain/records';
import type { ActionContext } from '../../domain/versioning';
import { upgradeSheetOpened } from '../feedback/feedbackSlice';
import { reportSaveFailure } from '../feedback/feedbackThunks';
import { selectRemainingActiveSlots } from '../purchase/purchaseSelectors';
import type { AppThunk, RootState } from '../types';
import { createAggregateGetter, selectAggregate } from './librarySelectors';
import { updateAggregates } from './updateAggregates';

export interface CommitResult {
  status: 'saved' | 'limit_reached' | 'failed';
  /** Empty unless `status` is `saved`. */
  changes: readonly RecordChange[];
}

export type CommitThunk = AppThunk<Promise<CommitResult>>;

function exceedsFreeLimit(state: RootState, aggregates: readonly StoredAggregate[]): boolean {
  const getAggregate = createAggregateGetter(state);
  const activatedCount = aggregates.filter(
    aggregate => isActive(aggregate) && !isActive(getAggregate(aggregate.id)),
  ).length;
  return activatedCount > 0 && activatedCount > selectRemainingActiveSlots(state);
}

function validateChanges(changes: readonly RecordChange[]): void {
  for (const { collection, after } of changes) {
    if (isLive(after)) {
      PORTABLE_SCHEMAS[collection].parse(after);
    }
  }
}

/**
 * Stores a user action atomically, and never rejects. It stamps and validates the records, opens the
 * Upgrade sheet instead of passing the free limit, and tells the user when the write fails.
 */
export function commitAction(
  buildRecords: (context: ActionContext, state: RootState) => RecordSet,
): CommitThunk {
  return async dispatch => {
    let result: CommitResult = { status: 'limit_reached', changes: [] };
    try {
      await dispatch(
        updateAggregates((context, state) => {
          const getAggregate = createAggregateGetter(state);
          const changes = stampChanges(buildRecords(context, state), getAggregate, context);
          validateChanges(changes);
          const aggregates = applyRecordSet(collectRecords(changes), getAggregate);
          if (exceedsFreeLimit(state, aggregates)) {
            dispatch(upgradeSheetOpened());
            return [];
          }
          result = { status: 'saved', changes };
          return aggregates;
        }),
      );
      return result;
    } catch {
      dispatch(reportSaveFailure());
      return { status: 'failed', changes: [] };
    }
  };
}

/** Commits an action on one cutting. It does nothing when the cutting was deleted meanwhile. */
export function commitCuttingAction(
  cuttingId: string,
  buildRecords: (
    aggregate: CuttingAggregate,
    context: ActionContext,
    state: RootState,
  ) => RecordSet,
): CommitThunk {
  return commitAction((context, state) => {
    const aggregate = selectAggregate(state, cuttingId);
    return aggregate ? buildRecords(aggregate, context, state) : {};
  });
}

/** Turns a domain action into a thunk creator that takes the cutting's id and the action's input. */
export function createCuttingThunk<Input>(
  action: (aggregate: CuttingAggregate, input: Input, context: ActionContext) => RecordSet,
) {
  return (cuttingId: string, input: Input): CommitThunk =>
    commitCuttingAction(cuttingId, (aggregate, context) => action(aggregate, input, context));
}
