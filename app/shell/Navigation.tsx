import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { TimeUpDialog } from '@/features/notices/TimeUpDialog';
import { useReducedMotion } from '@/hooks/use-motion';
import { useStudyPart } from '@/store/hooks';
import { useTheme } from '@/theme/use-theme';
import type { Routes } from '@/types/routes';

import { OnboardingScreen } from '../OnboardingScreen';
import { ExamResultScreen } from '../exam/ExamResultScreen';
import { ExamRoomScreen } from '../exam/ExamRoomScreen';
import { ExamStartScreen } from '../exam/ExamStartScreen';
import { RehearsalResultScreen } from '../exam/RehearsalResultScreen';
import { RehearsalScreen } from '../exam/RehearsalScreen';
import { RehearsalSetupScreen } from '../exam/RehearsalSetupScreen';
import { ReviewScreen } from '../exam/ReviewScreen';
import { AnswersScreen } from '../practice/AnswersScreen';
import { DrillScreen } from '../practice/DrillScreen';
import { LessonScreen } from '../practice/LessonScreen';
import { SavedListScreen } from '../practice/SavedListScreen';
import { SessionScreen } from '../practice/SessionScreen';
import { SummaryScreen } from '../practice/SummaryScreen';
import { GoalScreen } from '../scores/GoalScreen';
import { JobsScreen } from '../scores/JobsScreen';
import { MethodScreen } from '../scores/MethodScreen';
import { ScoreSheetScreen } from '../scores/ScoreSheetScreen';
import { WhatIfScreen } from '../scores/WhatIfScreen';
import { PaywallScreen } from '../settings/PaywallScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { SourcesScreen } from '../settings/SourcesScreen';
import { Tabs } from './Tabs';
import { whileFocused } from './while-focused';

const Stack = createNativeStackNavigator<Routes>();

/** A stroke on the scratch pad must not be taken for a swipe back. */
const NO_SWIPE_BACK = { gestureEnabled: false };

/** A stack above five tabs. `getComponent` loads each screen's code when it is first opened. */
export function Navigation(): ReactNode {
  const { dark, page } = useTheme();
  const onboarded = useStudyPart(({ profile }) => profile.onboarded);
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <NavigationContainer
      documentTitle={{ enabled: false }}
      theme={{ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: page } }}
    >
      <Stack.Navigator
        screenLayout={whileFocused}
        screenOptions={{ headerShown: false, animation }}
      >
        {onboarded ? (
          <>
            <Stack.Screen name="Tabs" getComponent={() => Tabs} />
            <Stack.Screen name="Drill" getComponent={() => DrillScreen} />
            <Stack.Screen name="Lesson" getComponent={() => LessonScreen} />
            <Stack.Screen
              name="Session"
              getComponent={() => SessionScreen}
              options={NO_SWIPE_BACK}
            />
            <Stack.Screen name="Summary" getComponent={() => SummaryScreen} />
            <Stack.Screen name="SavedList" getComponent={() => SavedListScreen} />
            <Stack.Screen name="Answers" getComponent={() => AnswersScreen} />
            <Stack.Screen name="ExamStart" getComponent={() => ExamStartScreen} />
            <Stack.Screen
              name="ExamRoom"
              getComponent={() => ExamRoomScreen}
              options={NO_SWIPE_BACK}
            />
            <Stack.Screen name="ExamResult" getComponent={() => ExamResultScreen} />
            <Stack.Screen name="Review" getComponent={() => ReviewScreen} />
            <Stack.Screen name="RehearsalSetup" getComponent={() => RehearsalSetupScreen} />
            <Stack.Screen
              name="Rehearsal"
              getComponent={() => RehearsalScreen}
              options={NO_SWIPE_BACK}
            />
            <Stack.Screen name="RehearsalResult" getComponent={() => RehearsalResultScreen} />
            <Stack.Screen name="Jobs" getComponent={() => JobsScreen} />
            <Stack.Screen name="Goal" getComponent={() => GoalScreen} />
            <Stack.Screen name="WhatIf" getComponent={() => WhatIfScreen} />
            <Stack.Screen name="ScoreSheet" getComponent={() => ScoreSheetScreen} />
            <Stack.Screen name="Method" getComponent={() => MethodScreen} />
            <Stack.Screen name="Paywall" getComponent={() => PaywallScreen} />
            <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
            <Stack.Screen name="Sources" getComponent={() => SourcesScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" getComponent={() => OnboardingScreen} />
        )}
      </Stack.Navigator>
      {onboarded && <TimeUpDialog />}
    </NavigationContainer>
  );
}
