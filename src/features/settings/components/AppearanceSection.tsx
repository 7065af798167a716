import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES, LANGUAGES } from '../../../i18n/languages';
import { Divider } from '../../../shared/ui/Divider';
import { selectPreferences, updatePreferences } from '../../../store/documents/documentThunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { ChoiceRow } from './ChoiceRow';
import { SettingsSection } from './SettingsSection';

export function AppearanceSection() {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(selectPreferences);

  return (
    <SettingsSection title={t('appearance')}>
      <ChoiceRow
        title={t('theme.title')}
        icon="theme-light-dark"
        value={preferences.theme}
        options={[
          { value: 'system', label: t('sameAsPhone'), icon: 'cellphone' },
          { value: 'light', label: t('theme.light'), icon: 'white-balance-sunny' },
          { value: 'dark', label: t('theme.dark'), icon: 'weather-night' },
        ]}
        onSelect={theme => void dispatch(updatePreferences({ theme }))}
      />
      <Divider />
      <ChoiceRow
        title={t('language')}
        icon="translate"
        value={preferences.language}
        options={[
          { value: null, label: t('sameAsPhone') },
          ...LANGUAGES.map(language => ({ value: language, label: LANGUAGE_NAMES[language] })),
        ]}
        onSelect={language => void dispatch(updatePreferences({ language }))}
      />
    </SettingsSection>
  );
}
