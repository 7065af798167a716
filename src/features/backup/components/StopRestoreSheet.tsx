import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../shared/ui/ConfirmSheet';

/** While mounted, asks before the screen is left, because leaving stops the restore. */
export function StopRestoreSheet() {
  const { t } = useTranslation('backup');
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(true, ({ data }) => setBlockedAction(data.action));
  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      title={t('restore.stopTitle')}
      message={t('restore.stopMessage')}
      confirmLabel={t('restore.stop')}
      cancelLabel={t('restore.continue')}
      isDanger
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
