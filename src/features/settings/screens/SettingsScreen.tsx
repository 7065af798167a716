import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Divider } from '../../../shared/ui/Divider';
import { Header } from '../../../shared/ui/Header';
import { Screen } from '../../../shared/ui/Screen';
import { ScreenScrollView } from '../../../shared/ui/ScreenScrollView';
import { BackupRows } from '../../backup/components/BackupRows';
import { CsvRows } from '../../csv/components/CsvRows';
import { PurchaseSection } from '../../purchase/components/PurchaseSection';
import { NotificationSection } from '../../reminders/components/NotificationSection';
import { DeleteAllDataRow } from '../../sync/components/DeleteAllDataRow';
import { SyncSection } from '../../sync/components/SyncSection';
import { AboutSection } from '../components/AboutSection';
import { AppearanceSection } from '../components/AppearanceSection';
import { LibrarySummaryCard } from '../components/LibrarySummaryCard';
import { SettingsSection } from '../components/SettingsSection';

export function SettingsScreen() {
  const { t } = useTranslation(['settings', 'app']);
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  return (
    <Screen header={<Header title={t('app:tabs.Settings')} />}>
      <ScreenScrollView ref={scrollViewRef}>
        <LibrarySummaryCard />
        <SyncSection />
        <NotificationSection />
        <AppearanceSection />
        <PurchaseSection />
        <SettingsSection title={t('yourData')}>
          <CsvRows />
          <Divider />
          <BackupRows />
          <Divider />
          <DeleteAllDataRow />
        </SettingsSection>
        <AboutSection />
      </ScreenScrollView>
    </Screen>
  );
}
