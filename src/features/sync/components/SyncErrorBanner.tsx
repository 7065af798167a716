import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../../shared/ServicesContext';
import { createStyles } from '../../../shared/theme/createStyles';
import { Banner } from '../../../shared/ui/Banner';
import type { SyncErrorCode } from '../../../store/documents/syncMeta';
import { useAppSelector } from '../../../store/hooks';
import { selectIsDeletionPending, selectSyncMeta } from '../../../store/syncStatus/syncSelectors';

function getTextKey(code: SyncErrorCode, platform: 'ios' | 'android') {
  return code === 'identity_unavailable' || code === 'sign_in_required'
    ? (`unavailable.${platform}` as const)
    : (`error.${code}` as const);
}

export function SyncErrorBanner({ isEnabled }: { isEnabled: boolean }) {
  const { t } = useTranslation('sync');
  const styles = useStyles();
  const { platform } = useServices().device;
  const lastError = useAppSelector(state => selectSyncMeta(state).lastError);
  const isDeletionPending = useAppSelector(selectIsDeletionPending);
  if (lastError === null || (!isEnabled && !isDeletionPending && lastError !== 'account_deleted')) {
    return null;
  }

  const textKey =
    isEnabled || lastError === 'account_deleted'
      ? getTextKey(lastError, platform)
      : 'deletionPending';
  return (
    <View style={styles.container}>
      <Banner
        tone={lastError === 'offline' ? 'info' : 'warning'}
        title={t(`${textKey}.title`)}
        message={t(`${textKey}.message`)}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
}));
