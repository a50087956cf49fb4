import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { Later } from '@/components/Later';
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

const TABS = [
  { name: 'Home', icon: 'home', idleIcon: 'home-outline', Content: () => <HomeTab /> },
  {
    name: 'Practice',
    icon: 'barbell',
    idleIcon: 'barbell-outline',
    Content: () => <PracticeTab />,
  },
  {
    name: 'Exam',
    icon: 'document-text',
    idleIcon: 'document-text-outline',
    Content: () => <ExamTab />,
  },
  {
    name: 'Scores',
    icon: 'speedometer',
    idleIcon: 'speedometer-outline',
    Content: () => <ScoresTab />,
  },
  {
    name: 'Progress',
    icon: 'stats-chart',
    idleIcon: 'stats-chart-outline',
    Content: () => <ProgressTab />,
  },
] as const;

function tabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  return <TabBar tabs={TABS} current={state.index} onSelect={navigation.navigate} />;
}

/** The tabs behind the first are drawn in spare moments, so that each is ready when it is tapped. */
function InSpareTime({ children }: PropsWithChildren): ReactNode {
  return <Later urgent={useIsFocused()}>{whileFocused({ children })}</Later>;
}

function tabLayout({ children }: PropsWithChildren): ReactElement {
  return <InSpareTime>{children}</InSpareTime>;
}

export function Tabs(): ReactNode {
  const { hasRail } = useLayout();
  return (
    <Tab.Navigator
      tabBar={tabBar}
      screenLayout={tabLayout}
      screenOptions={{
        headerShown: false,
        lazy: false,
        tabBarPosition: hasRail ? 'left' : 'bottom',
      }}
    >
      {TABS.map(({ name, Content }) => (
        <Tab.Screen key={name} name={name} component={Content} />
      ))}
    </Tab.Navigator>
  );
}
