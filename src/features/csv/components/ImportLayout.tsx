import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../../shared/ui/Header';
import { Screen } from '../../../shared/ui/Screen';
import { useAppSelector } from '../../../store/hooks';
import { LibraryGate } from '../../library/LibraryGate';

export function ImportLayout({ footer, children }: { footer?: ReactNode; children: ReactNode }) {
  const { t } = useTranslation('csv');
  const navigation = useNavigation();
  const isLibraryLoaded = useAppSelector(state => state.library.loadStatus === 'loaded');
  return (
    <Screen
      header={<Header title={t('import.title')} onBack={() => navigation.goBack()} />}
      footer={isLibraryLoaded && footer}
    >
      <LibraryGate>{children}</LibraryGate>
    </Screen>
  );
}
