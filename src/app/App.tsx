import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import type { Services } from '../services/Services';
import { ServicesContext } from '../shared/ServicesContext';
import type { AppStore } from '../store/createAppStore';
import { AppContent } from './AppContent';

interface AppProps {
  services: Services;
  /** The store that `startApp` created with `services`. */
  store: AppStore;
}

export function App({ services, store }: AppProps) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <Provider store={store}>
            <AppContent />
          </Provider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
