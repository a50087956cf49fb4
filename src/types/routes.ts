import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Domain, FormId, Topic } from './content';
import type { ReviewList } from './study';

export type TabRoutes = Record<'Home' | 'Practice' | 'Exam' | 'Scores' | 'Progress', undefined>;

/** What the user was after when the Paywall opened. */
export type Wanted =
  | { kind: 'quiz' | 'rehearsal' | 'everything' }
  | { kind: 'questions'; domain: Domain }
  | { kind: 'exam'; formId: FormId };

interface InSession {
  sessionId: string;
}

export type Routes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Drill: { domain: Domain };
  Lesson: { topic: Topic; fromQuestion?: boolean };
  Session: InSession;
  Summary: InSession;
  SavedList: { list: ReviewList };
  Review: InSession;
  Answers: { answers: { questionId: string; chosenIndex?: number }[]; start: number };
  ExamStart: { formId: FormId };
  ExamRoom: InSession;
  ExamResult: InSession;
  RehearsalSetup: undefined;
  Rehearsal: InSession;
  RehearsalResult: InSession;
  Jobs: { picking: boolean } | undefined;
  Goal: undefined;
  WhatIf: undefined;
  ScoreSheet: undefined;
  Method: undefined;
  Paywall: Wanted;
  Settings: undefined;
  Sources: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
