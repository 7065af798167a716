import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Header } from '../../shared/ui/Header';
import { Screen } from '../../shared/ui/Screen';
import { useAppSelector } from '../../store/hooks';
import { LibraryGate } from './LibraryGate';

interface LibraryScreenLayoutProps {
  title: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen with a Back button, whose `children` and `footer` wait for the whole library to load. */
export function LibraryScreenLayout({ title, footer, children }: LibraryScreenLayoutProps) {
  const navigation = useNavigation();
  const isLibraryLoaded = useAppSelector(state => state.library.loadStatus === 'loaded');
  return (
    <Screen
      header={<Header title={title} onBack={() => navigation.goBack()} />}
      footer={isLibraryLoaded && footer}
    >
      <LibraryGate>{children}</LibraryGate>
    </Screen>
  );
}
