import { useTranslation } from 'react-i18next';
import { AppText } from '../../../shared/ui/AppText';
import { Button } from '../../../shared/ui/Button';
import { Sheet } from '../../../shared/ui/Sheet';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  confirmMissingRecords,
  dismissSyncDecision,
  keepLocalData,
  replaceLocalData,
} from '../../../sync/syncThunks';

/** Asks what to do with this device's records when sync cannot decide safely. */
export function SyncDecisionSheet() {
  const { t } = useTranslation('sync');
  const dispatch = useAppDispatch();
  const decision = useAppSelector(state => state.syncStatus.decision);
  const isApplying = useAppSelector(state => state.syncStatus.request === null);
  if (decision === null) {
    return null;
  }

  function closeSheet(): void {
    dispatch(dismissSyncDecision());
  }

  function discardLocalData(): void {
    if (decision === 'account_changed') {
      void dispatch(replaceLocalData());
    } else {
      dispatch(confirmMissingRecords());
    }
  }

  return (
    <Sheet isOpen title={t(`decision.${decision}.title`)} onClose={closeSheet}>
      <AppText color="textSecondary">{t(`decision.${decision}.message`)}</AppText>
      <Button
        label={t(`decision.${decision}.keep`)}
        isDisabled={isApplying}
        onPress={() => void dispatch(keepLocalData())}
      />
      <Button
        variant="danger"
        label={t(`decision.${decision}.discard`)}
        isDisabled={isApplying}
        onPress={discardLocalData}
      />
      <Button variant="secondary" label={t('decision.later')} onPress={closeSheet} />
    </Sheet>
  );
}
