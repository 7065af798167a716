import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../shared/ui/ConfirmSheet';
import { ListRow } from '../../../shared/ui/ListRow';
import { showNotice } from '../../../store/feedback/feedbackThunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectSyncMeta } from '../../../store/syncStatus/syncSelectors';
import { deleteAllData } from '../../../sync/deleteAllData';

export function DeleteAllDataRow() {
  const { t } = useTranslation('sync');
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<'closed' | 'confirming' | 'deleting'>('closed');
  const hasSyncedCopy = useAppSelector(state => selectSyncMeta(state).ownerAccountId !== null);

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
        message={t(hasSyncedCopy ? 'deleteAll.messageWithSync' : 'deleteAll.message')}
        confirmLabel={t('deleteAll.confirm')}
        onConfirm={() => void confirmDeletion()}
        onClose={() => setStep('closed')}
      />
    </>
  );
}
