import { useEffect, useState } from 'react';
import type { NewCuttingDraft } from '../../../store/documents/draft';
import { selectDraft, storeDraft } from '../../../store/documents/draftThunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

/** Returns the draft that was stored at mount, and clears it so that it is restored only once. */
export function useRestoredDraft(isDraftRestored: boolean): NewCuttingDraft | null {
  const dispatch = useAppDispatch();
  const storedDraft = useAppSelector(selectDraft);
  const [draft] = useState(isDraftRestored ? storedDraft : null);

  useEffect(() => {
    if (draft) {
      void dispatch(storeDraft(null));
    }
  }, [draft, dispatch]);
  return draft;
}
