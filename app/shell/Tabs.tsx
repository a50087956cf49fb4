import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { startTransition, useEffect, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { TabBar } from '@/components/TabBar';
import { useLayout } from '@/hooks/use-layout';
import type { TabRoutes } from '@/types/routes';

import { ExamTab } from '../tabs/ExamTab';
import { HomeTab } from '../tabs/HomeTab';
import { PracticeTab } from '../tabs/PracticeTab';
import { ProgressTab } from '../tabs/ProgressTab';
import { ScoresTab } from '../tabs/ScoresTab';
import { whileFocused } from './while-focused';

// Hidden tabs are detached, as they are by default on a phone, so that focus cannot reach them.
if (Platform.OS === 'web') enableScreens();

const Tab = createBottomTabNavigator<TabRoutes>();

/** After Home has had this long to itself, the other tabs are drawn in spare moments. */
const LAUNCH_MS = 300;

const TABS = [
  { name: 'Home', icon: 'home', idleIcon: 'home-outline', screen: () => HomeTab },
  {
    name: 'Practice',
    icon: 'barbell',
    idleIcon: 'barbell-outline',
    screen: () => PracticeTab,
  },
  {
    name: 'Exam',
    icon: 'document-text',
    idleIcon: 'document-text-outline',
    screen: () => ExamTab,
  },
  {
    name: 'Scores',
    icon: 'speedometer',
    idleIcon: 'speedometer-outline',
    screen: () => ScoresTab,
  },
  {
    name: 'Progress',
    icon: 'stats-chart',
    idleIcon: 'stats-chart-outline',
    screen: () => ProgressTab,
  },
] as const;

function tabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  return <TabBar tabs={TABS} current={state.index} onSelect={navigation.navigate} />;
}

export function Tabs(): ReactNode {
  const { hasRail } = useLayout();
  const [launching, setLaunching] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setLaunching(false)), LAUNCH_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Tab.Navigator
      tabBar={tabBar}
      screenLayout={whileFocused}
      screenOptions={{
        headerShown: false,
        lazy: launching,
        tabBarPosition: hasRail ? 'left' : 'bottom',
      }}
    >
      {TABS.map(({ name, screen }) => (
        <Tab.Screen key={name} name={name} getComponent={screen} />
      ))}
    </Tab.Navigator>
  );
}
