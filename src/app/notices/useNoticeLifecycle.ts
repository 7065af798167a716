import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { noticeDismissed } from '../../store/feedback/feedbackSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

const NOTICE_TIMEOUT_MS = { info: 7_000, error: 10_000 };

/** Announces each notice once, wherever it is drawn, and dismisses it after its timeout. */
export function useNoticeLifecycle(): void {
  const dispatch = useAppDispatch();
  const notice = useAppSelector(state => state.feedback.notice);

  useEffect(() => {
    if (!notice) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(notice.message);
    const timer = setTimeout(() => dispatch(noticeDismissed()), NOTICE_TIMEOUT_MS[notice.tone]);
    return () => clearTimeout(timer);
  }, [dispatch, notice]);
}
