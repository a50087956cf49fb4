import { sortBy } from '@/lib/lists';
import type { Bank, Question } from '@/types/content';
import type { Day, Profile, Saved } from '@/types/study';

import { activeExam } from './sessions';

export function isLocked({ free }: Question, { unlocked }: Profile): boolean {
  return !unlocked && !free;
}

export function canStartQuiz({ unlocked, lastDailyQuizDate }: Profile, today: Day): boolean {
  return unlocked || lastDailyQuizDate !== today;
}

/** Leaves out what is locked, and what belongs to the exam in progress. */
export function servable(questions: Question[], { profile, sessions }: Saved): Question[] {
  const inExam = new Set(activeExam(sessions)?.questionIds);
  return questions.filter((question) => !isLocked(question, profile) && !inExam.has(question.id));
}

export type ReviewList = 'mistakes' | 'bookmarks';

/** The list's questions, those that have waited longest first. */
export function listed(list: ReviewList, saved: Saved, bank: Bank): Question[] {
  const entries =
    list === 'mistakes'
      ? sortBy(saved.mistakes, ({ lastWrongAt }) => Date.parse(lastWrongAt))
      : sortBy(saved.bookmarks, ({ createdAt }) => Date.parse(createdAt));
  return servable(bank.findAll(entries.map(({ questionId }) => questionId)), saved);
}
