import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { LibraryGate } from '../features/library/LibraryGate';
import { UpgradeSheet } from '../features/purchase/components/UpgradeSheet';
import { SyncDecisionSheet } from '../features/sync/components/SyncDecisionSheet';
import { ThemeProvider } from '../shared/theme/ThemeProvider';
import { Screen } from '../shared/ui/Screen';
import { SheetProvider } from '../shared/ui/SheetProvider';
import { selectPreferences } from '../store/documents/documentThunks';
import { logDiagnostic } from '../store/documents/logDiagnostic';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { startSync } from '../sync/startSync';
import { CrashScreen } from './CrashScreen';
import { RootNavigator } from './navigation/RootNavigator';
import { ErrorNotice } from './notices/ErrorNotice';
import { useNoticeLifecycle } from './notices/useNoticeLifecycle';

function LoadedApp() {
  const dispatch = useAppDispatch();
  useEffect(() => dispatch(startSync()), [dispatch]);
  useNoticeLifecycle();

  return (
    <SheetProvider overlay={<ErrorNotice />}>
      <RootNavigator />
      <UpgradeSheet />
      <SyncDecisionSheet />
    </SheetProvider>
  );
}

export function AppContent() {
  const dispatch = useAppDispatch();
  const theme = useAppSelector(state => selectPreferences(state).theme);
  const isLibraryOpen = useAppSelector(state => state.library.isOpen);

  return (
    <ThemeProvider preference={theme}>
      <ErrorBoundary
        FallbackComponent={CrashScreen}
        onError={() => dispatch(logDiagnostic('ui/render_failed'))}
      >
        {isLibraryOpen ? (
          <LoadedApp />
        ) : (
          <Screen>
            <LibraryGate />
          </Screen>
        )}
      </ErrorBoundary>
    </ThemeProvider>
  );
}
