import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RestoreScreen } from '../../features/backup/screens/RestoreScreen';
import { ImportScreen } from '../../features/csv/screens/ImportScreen';
import { CuttingDetailScreen } from '../../features/cuttings/screens/CuttingDetailScreen';
import { CuttingFormScreen } from '../../features/cuttings/screens/CuttingFormScreen';
import { PhotoCompareScreen } from '../../features/photos/screens/PhotoCompareScreen';
import { PhotoViewerScreen } from '../../features/photos/screens/PhotoViewerScreen';
import { TimeLapseScreen } from '../../features/photos/screens/TimeLapseScreen';
import type { RootStackParamList } from '../../shared/navigation/routes';
import { useNavigationTheme } from '../../shared/theme/useNavigationTheme';
import { SnackbarLayout } from '../notices/SnackbarLayout';
import { MainTabs } from './MainTabs';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** No route is a native modal: on iOS one would cover the sheets, which render at the app's root. */
export function RootNavigator() {
  const theme = useNavigationTheme();
  const isMotionReduced = useReducedMotion();
  const { bottom } = useSafeAreaInsets();

  function renderStackLayout({ children }: { children: ReactNode }) {
    return <SnackbarLayout bottomInset={bottom}>{children}</SnackbarLayout>;
  }

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
      >
        <Stack.Screen name="Tabs" component={MainTabs} />
        <Stack.Group screenLayout={renderStackLayout}>
          <Stack.Screen name="CuttingForm" component={CuttingFormScreen} />
          <Stack.Screen name="CuttingDetail" component={CuttingDetailScreen} />
          <Stack.Screen
            name="PhotoViewer"
            component={PhotoViewerScreen}
            options={{ animation: isMotionReduced ? 'none' : 'fade' }}
          />
          <Stack.Screen name="PhotoCompare" component={PhotoCompareScreen} />
          <Stack.Screen name="TimeLapse" component={TimeLapseScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="Restore" component={RestoreScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
