import { useEffect } from 'react';
import { noticeDismissed } from '../../store/feedback/feedbackSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

const NOTICE_TIMEOUT_MS = { info: 7_000, error: 10_000 };

export function useNoticeTimeout(): void {
  const dispatch = useAppDispatch();
  const notice = useAppSelector(state => state.feedback.notice);

  useEffect(() => {
    if (!notice) {
      return;
    }
    const timer = setTimeout(() => dispatch(noticeDismissed()), NOTICE_TIMEOUT_MS[notice.tone]);
    return () => clearTimeout(timer);
  }, [dispatch, notice]);
}
