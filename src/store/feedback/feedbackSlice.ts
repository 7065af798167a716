import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { RecordChange } from '../../domain/changes';

/** The snackbar's content. */
export interface Notice {
  message: string;
  tone: 'info' | 'error';
  /** What Undo reverts; null when the notice offers no Undo. */
  undoableChanges: readonly RecordChange[] | null;
}

export interface FeedbackState {
  notice: Notice | null;
  isUpgradeSheetOpen: boolean;
}

export const noticeShown = createAction<Notice>('feedback/noticeShown');
export const noticeDismissed = createAction('feedback/noticeDismissed');
export const upgradeSheetOpened = createAction('feedback/upgradeSheetOpened');
export const upgradeSheetClosed = createAction('feedback/upgradeSheetClosed');

const INITIAL_STATE: FeedbackState = { notice: null, isUpgradeSheetOpen: false };

export function feedbackReducer(state = INITIAL_STATE, action: UnknownAction): FeedbackState {
  if (noticeShown.match(action)) {
    return { ...state, notice: action.payload };
  }
  if (noticeDismissed.match(action)) {
    return { ...state, notice: null };
  }
  if (upgradeSheetOpened.match(action) || upgradeSheetClosed.match(action)) {
    return { ...state, isUpgradeSheetOpen: upgradeSheetOpened.match(action) };
  }
  return state;
}
