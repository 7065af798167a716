import { i18n } from '../../i18n/i18n';
import { logDiagnostic } from '../documents/logDiagnostic';
import type { AppThunk, RootState } from '../types';
import { noticeShown, type Notice } from './feedbackSlice';

export function showNotice(message: string, tone: Notice['tone'] = 'info') {
  return noticeShown({ message, tone, undoableChanges: null });
}

export function reportSaveFailure(): AppThunk {
  return dispatch => {
    dispatch(showNotice(i18n.t('saveFailed'), 'error'));
    dispatch(logDiagnostic('storage/write_failed'));
  };
}

export function selectIsUndoOffered(state: RootState): boolean {
  return Boolean(state.feedback.notice?.undoableChanges);
}
