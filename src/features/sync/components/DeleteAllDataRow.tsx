import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../shared/ui/ConfirmSheet';
import { ListRow } from '../../../shared/ui/ListRow';
import { showNotice } from '../../../store/feedback/feedbackThunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectSyncMeta } from '../../../store/syncStatus/syncSelectors';
import type { RootState } from '../../../store/types';
import { deleteAllData } from '../../../sync/deleteAllData';

/** Under another platform account, the owner's synced copy is kept. */
function selectDeletesSyncedCopy(state: RootState): boolean {
  const { uid, lastError } = selectSyncMeta(state);
  return uid !== null && lastError !== 'account_changed';
}

export function DeleteAllDataRow() {
  const { t } = useTranslation('sync');
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<'closed' | 'confirming' | 'deleting'>('closed');
  const deletesSyncedCopy = useAppSelector(selectDeletesSyncedCopy);

  async function confirmDeletion(): Promise<void> {
    setStep('deleting');
    if (await dispatch(deleteAllData())) {
      dispatch(showNotice(t('deleteAll.done')));
    }
    setStep('closed');
  }

  return (
    <>
      <ListRow
        isDanger
        icon="delete-outline"
        title={t('deleteAll.row')}
        onPress={() => setStep('confirming')}
      />
      <ConfirmSheet
        isDanger
        isOpen={step !== 'closed'}
        isLoading={step === 'deleting'}
        title={t('deleteAll.title')}
        message={t(deletesSyncedCopy ? 'deleteAll.messageWithSync' : 'deleteAll.message')}
        confirmLabel={t('deleteAll.confirm')}
        onConfirm={() => void confirmDeletion()}
        onClose={() => setStep('closed')}
      />
    </>
  );
}
