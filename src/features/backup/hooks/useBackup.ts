import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createBackup, shareBackup, type CreatedBackup } from '../../../store/backup/createBackup';
import { logDiagnostic } from '../../../store/documents/logDiagnostic';
import { showNotice } from '../../../store/feedback/feedbackThunks';
import { useAppDispatch } from '../../../store/hooks';
import { useJob } from './useJob';

export type ShareStatus = 'idle' | 'sharing' | 'failed';

/** Keeps a finished backup until it is shared, so a cancelled share does not mean making it again. */
export function useBackup() {
  const { t } = useTranslation('backup');
  const dispatch = useAppDispatch();
  const { jobState, runJob, resetJob } = useJob('backup');
  const [backup, setBackup] = useState<CreatedBackup | null>(null);
  const [shareStatus, setShareStatus] = useState<ShareStatus>('idle');

  function closeBackup(): void {
    resetJob();
    setBackup(null);
    setShareStatus('idle');
  }

  async function saveBackup(createdBackup: CreatedBackup): Promise<void> {
    setShareStatus('sharing');
    try {
      const result = await dispatch(shareBackup(createdBackup));
      setShareStatus('idle');
      if (result === 'shared') {
        closeBackup();
        dispatch(showNotice(t('create.saved')));
      }
    } catch {
      dispatch(logDiagnostic('backup/share_failed'));
      setShareStatus('failed');
    }
  }

  function startBackup(): void {
    void runJob(
      job => dispatch(createBackup(job)),
      createdBackup => {
        setBackup(createdBackup);
        if (createdBackup.missingPhotos.length === 0) {
          void saveBackup(createdBackup);
        }
      },
    );
  }

  return { jobState, backup, shareStatus, startBackup, saveBackup, closeBackup };
}
