import * as v from 'valibot';

import { NEW_PROFILE } from '@/domain/study/profile';
import { FORM_IDS } from '@/types/content';
import { BRANCH_IDS, SCORE_INPUTS } from '@/types/scores';
import {
  SESSION_MODES,
  type Attempt,
  type Bookmark,
  type MistakeEntry,
  type Profile,
  type Session,
} from '@/types/study';

export type Schema<Row> = v.GenericSchema<unknown, Row>;

const time = v.pipe(v.string(), v.isoTimestamp());
const day = v.pipe(
  v.string(),
  v.isoDate(),
  v.check((text) => new Date(text).toJSON()?.startsWith(text)),
);
const count = v.pipe(v.number(), v.integer(), v.minValue(0));

/** A bad value costs only its own field. */
function spare<Value>(
  schema: Schema<Value>,
): v.OptionalSchema<Schema<Value | undefined>, undefined> {
  return v.optional(v.fallback(v.optional(schema), undefined));
}

export const attemptSchema: Schema<Attempt> = v.object({
  id: v.string(),
  questionId: v.string(),
  sessionId: v.string(),
  chosenIndex: v.nullable(v.number()),
  correct: v.boolean(),
  answeredAt: time,
  timeMs: v.number(),
});

export const sessionSchema: Schema<Session> = v.object({
  id: v.string(),
  mode: v.picklist(SESSION_MODES),
  formId: spare(v.picklist(FORM_IDS)),
  topic: spare(v.string()),
  questionIds: v.array(v.string()),
  currentIndex: count,
  status: v.picklist(['active', 'submitted', 'abandoned']),
  startedAt: time,
  deadlineAt: spare(time),
  endedAt: spare(time),
  flagged: v.array(v.string()),
  choices: v.optional(
    v.record(v.string(), v.object({ index: count, at: time, timeMs: v.number() })),
  ),
  scoreCorrect: count,
});

export const mistakeSchema: Schema<MistakeEntry> = v.object({
  questionId: v.string(),
  addedAt: time,
  lastWrongAt: time,
});

export const bookmarkSchema: Schema<Bookmark> = v.object({
  questionId: v.string(),
  createdAt: time,
});

export const profileSchema: Schema<Profile> = v.object({
  unlocked: v.fallback(v.boolean(), NEW_PROFILE.unlocked),
  onboarded: v.fallback(v.boolean(), NEW_PROFILE.onboarded),
  targetBranch: spare(v.picklist(BRANCH_IDS)),
  targetJobCode: spare(v.string()),
  scoreGoal: spare(v.object({ lineCode: v.string(), min: count })),
  hasGed: spare(v.boolean()),
  examDate: spare(day),
  scoreSheet: spare(v.object({ date: day, scores: v.record(v.picklist(SCORE_INPUTS), count) })),
  reminderOn: v.fallback(v.boolean(), NEW_PROFILE.reminderOn),
  reminderTime: v.fallback(v.pipe(v.string(), v.isoTime()), NEW_PROFILE.reminderTime),
  reminderDenied: spare(v.boolean()),
  streakCount: v.fallback(count, NEW_PROFILE.streakCount),
  lastStudyDate: spare(day),
  lastStudyAt: spare(time),
  lastDailyQuizDate: spare(day),
});
