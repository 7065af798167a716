import { useTranslation } from 'react-i18next';
import { Banner } from '../../shared/ui/Banner';
import { selectPreferences, updatePreferences } from '../../store/documents/documentThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { loadLibrary } from '../../store/library/loadLibrary';

/** Reports an archive that failed to load, or stored values that were quarantined. */
export function StorageBanner() {
  const { t } = useTranslation(['app', 'common']);
  const dispatch = useAppDispatch();
  const hasLoadFailed = useAppSelector(state => state.library.loadStatus === 'failed');
  const quarantineCount = useAppSelector(state => state.library.quarantineCount);
  const dismissedCount = useAppSelector(state => selectPreferences(state).dismissedQuarantineCount);

  if (hasLoadFailed) {
    return (
      <Banner
        tone="error"
        message={t('archiveLoadFailed')}
        action={{ label: t('common:retry'), onPress: () => void dispatch(loadLibrary()) }}
      />
    );
  }
  if (quarantineCount > dismissedCount) {
    const dismissWarning = () =>
      void dispatch(updatePreferences({ dismissedQuarantineCount: quarantineCount }));
    return (
      <Banner
        tone="warning"
        title={t('quarantine.title')}
        message={t('quarantine.message')}
        action={{ label: t('dismiss'), onPress: dismissWarning }}
      />
    );
  }
  return null;
}
