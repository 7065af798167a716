import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ArchiveScreen } from '../../features/archive/screens/ArchiveScreen';
import { useDraftRecovery } from '../../features/cuttings/hooks/useDraftRecovery';
import { HomeScreen } from '../../features/cuttings/screens/HomeScreen';
import { usePrecomputedResults } from '../../features/insights/hooks/usePrecomputedResults';
import { InsightsScreen } from '../../features/insights/screens/InsightsScreen';
import { useDueTaskCount } from '../../features/reminders/hooks/useDueTaskCount';
import { useNotificationNavigation } from '../../features/reminders/hooks/useNotificationNavigation';
import { TasksScreen } from '../../features/reminders/screens/TasksScreen';
import { SettingsScreen } from '../../features/settings/screens/SettingsScreen';
import type { TabParamList } from '../../shared/navigation/routes';
import { TabBar } from '../../shared/ui/TabBar';
import { SnackbarLayout } from '../notices/SnackbarLayout';

const Tab = createBottomTabNavigator<TabParamList>();

const TABS = [
  { key: 'Home', component: HomeScreen, icon: 'sprout-outline', activeIcon: 'sprout' },
  {
    key: 'Tasks',
    component: TasksScreen,
    icon: 'calendar-check-outline',
    activeIcon: 'calendar-check',
  },
  {
    key: 'Insights',
    component: InsightsScreen,
    icon: 'chart-box-outline',
    activeIcon: 'chart-box',
  },
  { key: 'Archive', component: ArchiveScreen, icon: 'archive-outline', activeIcon: 'archive' },
  { key: 'Settings', component: SettingsScreen, icon: 'cog-outline', activeIcon: 'cog' },
] as const;

function MainTabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation('app');
  const dueTaskCount = useDueTaskCount();
  const items = TABS.map(tab => ({
    ...tab,
    label: t(`tabs.${tab.key}`),
    badgeCount: tab.key === 'Tasks' ? dueTaskCount : 0,
  }));

  function selectTab(name: string): void {
    // Lists listen to `tabPress` to scroll to the top.
    navigation.emit({
      type: 'tabPress',
      target: state.routes.find(route => route.name === name)?.key,
      canPreventDefault: true,
    });
    navigation.navigate(name);
  }

  return (
    <TabBar
      items={items}
      activeKey={state.routeNames[state.index] ?? 'Home'}
      onSelect={selectTab}
    />
  );
}

function renderTabLayout({ children }: { children: ReactNode }) {
  return <SnackbarLayout bottomInset={0}>{children}</SnackbarLayout>;
}

export function MainTabs() {
  useNotificationNavigation();
  useDraftRecovery();
  usePrecomputedResults();

  return (
    <Tab.Navigator
      tabBar={props => <MainTabBar {...props} />}
      screenLayout={renderTabLayout}
      screenOptions={{ headerShown: false }}
    >
      {TABS.map(({ key, component }) => (
        <Tab.Screen key={key} name={key} component={component} />
      ))}
    </Tab.Navigator>
  );
}
