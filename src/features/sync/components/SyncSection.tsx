import { useTranslation } from 'react-i18next';
import { useServices } from '../../../shared/ServicesContext';
import { Divider } from '../../../shared/ui/Divider';
import { ListRow } from '../../../shared/ui/ListRow';
import { SwitchRow } from '../../../shared/ui/SwitchRow';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectIsSyncEnabled } from '../../../store/syncStatus/syncSelectors';
import type { RootState } from '../../../store/types';
import { setSyncEnabled } from '../../../sync/syncThunks';
import { SettingsSection } from '../../settings/components/SettingsSection';
import { SyncErrorBanner } from './SyncErrorBanner';
import { SyncStatusRows } from './SyncStatusRows';

function selectStateKey({ documents, syncStatus: { phase } }: RootState) {
  if (phase === 'idle') {
    return documents.syncMeta.lastError === null ? 'upToDate' : 'incomplete';
  }
  return phase === 'stopped' ? 'waiting' : phase;
}

export function SyncSection() {
  const { t } = useTranslation('sync');
  const dispatch = useAppDispatch();
  const { device, identity, syncBackend } = useServices();
  const isEnabled = useAppSelector(state => selectIsSyncEnabled(state, identity));
  const stateKey = useAppSelector(selectStateKey);

  if (!syncBackend) {
    return (
      <SettingsSection title={t('title')}>
        <ListRow
          icon="cloud-off-outline"
          title={t('notConfigured.title')}
          subtitle={t('notConfigured.message')}
        />
      </SettingsSection>
    );
  }

  return (
    <SettingsSection title={t('title')}>
      <SwitchRow
        icon={isEnabled ? 'cloud-outline' : 'cloud-off-outline'}
        title={t(`switch.${device.platform}`)}
        subtitle={t(`state.${isEnabled ? stateKey : 'off'}`)}
        value={isEnabled}
        onValueChange={value => void dispatch(setSyncEnabled(value))}
      />
      <SyncErrorBanner isEnabled={isEnabled} />
      {isEnabled && <SyncStatusRows />}
      {device.platform === 'android' && (
        <>
          <Divider />
          <ListRow
            icon="image-outline"
            title={t('photosStayOnPhone.title')}
            subtitle={t('photosStayOnPhone.message')}
          />
        </>
      )}
    </SettingsSection>
  );
}
