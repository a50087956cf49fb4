import { sortBy } from '@/lib/lists';
import type { Bank, Question } from '@/types/content';
import type { Day, Profile, ReviewList, Saved, Session, Study } from '@/types/study';

import { activeExam, activeSessions } from './sessions';

function isLocked({ free }: Question, { unlocked }: Profile): boolean {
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

/** The list's questions, those that have waited longest first. */
export function listed(list: ReviewList, saved: Saved, bank: Bank): Question[] {
  const entries =
    list === 'mistakes'
      ? sortBy(saved.mistakes, ({ lastWrongAt }) => Date.parse(lastWrongAt))
      : sortBy(saved.bookmarks, ({ createdAt }) => Date.parse(createdAt));
  return servable(bank.findAll(entries.map(({ questionId }) => questionId)), saved);
}

/** Unfinished sessions, newest first. One that shares a question with the exam waits for its end. */
export function resumable(saved: Saved, bank: Bank): Session[] {
  return activeSessions(saved.sessions)
    .filter(({ mode, questionIds, currentIndex }) => {
      const left = bank.findAll(questionIds.slice(currentIndex));
      return mode === 'exam' || servable(left, saved).length === left.length;
    })
    .reverse();
}

export interface Stock {
  available: number;
  answered: number;
  locked: number;
}

export function stockOf(questions: Question[], { profile, history }: Study): Stock {
  const open = questions.filter((question) => !isLocked(question, profile));
  return {
    available: open.length,
    answered: open.filter(({ id }) => history.seen.has(id)).length,
    locked: questions.length - open.length,
  };
}
