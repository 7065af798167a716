import { useTranslation } from 'react-i18next';
import { useServices } from '../../../shared/ServicesContext';
import { Divider } from '../../../shared/ui/Divider';
import { ListRow } from '../../../shared/ui/ListRow';
import { shareDiagnostics } from '../../../store/documents/shareDiagnostics';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { PrivacyRow } from './PrivacyRow';
import { SettingsSection } from './SettingsSection';

export function AboutSection() {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const { appVersion } = useServices().device;
  const entryCount = useAppSelector(state => state.documents.diagnostics.entries.length);

  return (
    <SettingsSection title={t('about')}>
      <PrivacyRow />
      <Divider />
      <ListRow
        title={t('diagnostics.title')}
        subtitle={
          entryCount === 0
            ? t('diagnostics.empty')
            : t('diagnostics.summary', { count: entryCount })
        }
        icon="stethoscope"
        onPress={() => void dispatch(shareDiagnostics())}
      />
      <Divider />
      <ListRow title={t('version')} value={appVersion} icon="information-outline" />
    </SettingsSection>
  );
}
