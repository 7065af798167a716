import { revertChanges } from '../../domain/changes';
import { commitAction, type CommitResult, type CommitThunk } from '../library/commitAction';
import { createAggregateGetter } from '../library/librarySelectors';
import type { AppThunk } from '../types';
import { noticeDismissed, noticeShown } from './feedbackSlice';

/**
 * Runs `action`. Once it is stored, plays a haptic and shows `message` with Undo. Undo also reverts
 * `earlierResult`, for an action that is the second step of one user decision.
 */
export function runUndoableAction(
  action: CommitThunk,
  message: string,
  earlierResult?: CommitResult,
): CommitThunk {
  return async (dispatch, _getState, { services }) => {
    const result = await dispatch(action);
    const undoableChanges = [...(earlierResult?.changes ?? []), ...result.changes];
    if (result.status === 'saved' && undoableChanges.length > 0) {
      services.device.playHapticFeedback();
      dispatch(noticeShown({ message, tone: 'info', undoableChanges }));
    }
    return result;
  };
}

export function undoLastAction(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { notice } = getState().feedback;
    const changes = notice?.undoableChanges;
    if (!changes) {
      return;
    }
    const result = await dispatch(
      commitAction((context, state) =>
        revertChanges(changes, createAggregateGetter(state), context),
      ),
    );
    // The notice stays until the revert is stored, since a deleted photo's files go with it.
    if (result.status === 'saved' && getState().feedback.notice === notice) {
      dispatch(noticeDismissed());
    }
  };
}
