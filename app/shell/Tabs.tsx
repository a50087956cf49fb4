import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { TabBar } from '@/components/TabBar';
import { useLayout } from '@/hooks/use-layout';
import type { TabRoutes } from '@/types/routes';

import { ExamTab } from '../tabs/ExamTab';
import { HomeTab } from '../tabs/HomeTab';
import { PracticeTab } from '../tabs/PracticeTab';
import { ProgressTab } from '../tabs/ProgressTab';
import { ScoresTab } from '../tabs/ScoresTab';
import { whileFocused } from './while-focused';

const Tab = createBottomTabNavigator<TabRoutes>();

const TABS = [
  { name: 'Home', icon: 'home', idleIcon: 'home-outline', screen: () => HomeTab },
  { name: 'Practice', icon: 'barbell', idleIcon: 'barbell-outline', screen: () => PracticeTab },
  { name: 'Exam', icon: 'document-text', idleIcon: 'document-text-outline', screen: () => ExamTab },
  { name: 'Scores', icon: 'speedometer', idleIcon: 'speedometer-outline', screen: () => ScoresTab },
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
  return (
    <Tab.Navigator
      tabBar={tabBar}
      screenLayout={whileFocused}
      screenOptions={{ headerShown: false, tabBarPosition: hasRail ? 'left' : 'bottom' }}
    >
      {TABS.map(({ name, screen }) => (
        <Tab.Screen key={name} name={name} getComponent={screen} />
      ))}
    </Tab.Navigator>
  );
}
