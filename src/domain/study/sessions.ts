import type { Bank, Question } from '@/types/content';
import type { Attempt, Choice, Day, Session, Study, Timestamp } from '@/types/study';

import { dayOf } from './days';
import { extendHistory } from './history';
import { updateMistakes } from './mistakes';

/** What a change to the study record needs from outside it. */
export interface Context {
  bank: Bank;
  now: Timestamp;
  newId: () => string;
}

export type SessionPlan = Pick<Session, 'mode' | 'questionIds' | 'formId' | 'topic' | 'deadlineAt'>;

export function newSession(plan: SessionPlan, { now, newId }: Context): Session {
  return {
    id: newId(),
    ...plan,
    currentIndex: 0,
    status: 'active',
    startedAt: now,
    flagged: [],
    scoreCorrect: 0,
  };
}

export function findSession(sessions: Session[], id: string): Session | undefined {
  return sessions.findLast((session) => session.id === id);
}

/** Many rules ask for the same few sessions, so a long log is searched once for each version of it. */
function sessionsWhere(
  isWanted: (session: Session) => boolean,
): (sessions: Session[]) => Session[] {
  const found = new WeakMap<Session[], Session[]>();
  return (sessions) => {
    const wanted = found.get(sessions) ?? sessions.filter(isWanted);
    found.set(sessions, wanted);
    return [...wanted];
  };
}

export const activeSessions = sessionsWhere(({ status }) => status === 'active');

export function activeExam(sessions: Session[]): Session | undefined {
  return activeSessions(sessions).find(({ mode }) => mode === 'exam');
}

export const submittedExams = sessionsWhere(
  ({ mode, status }) => mode === 'exam' && status === 'submitted',
);

/** Searches back from the latest attempt, and stops once every question has been found. */
export function attemptsIn(attempts: Attempt[], { id, questionIds }: Session): Attempt[] {
  const found: Attempt[] = [];
  const missing = new Set(questionIds);
  for (let index = attempts.length - 1; index >= 0 && missing.size > 0; index--) {
    const attempt = attempts[index];
    if (attempt?.sessionId !== id) continue;
    found.push(attempt);
    missing.delete(attempt.questionId);
  }
  return found.reverse();
}

export function endDay({ endedAt, startedAt }: Session): Day {
  return dayOf(endedAt ?? startedAt);
}

export function isOverdue({ deadlineAt }: Session, now: Timestamp): boolean {
  return deadlineAt !== undefined && Date.parse(now) >= Date.parse(deadlineAt);
}

export function replaceSession(study: Study, session: Session): Study {
  const sessions = study.sessions.slice();
  sessions[sessions.findLastIndex(({ id }) => id === session.id)] = session;
  return { ...study, sessions };
}

/** Answers already given stay; an exam's choices were never answers, and go. */
export function abandoned(session: Session): Session {
  return { ...session, status: 'abandoned', choices: undefined };
}

/** With no choice, the question was left blank, which is wrong. */
export function grade(
  session: Session,
  question: Question,
  choice: Choice | undefined,
  { now, newId }: Context,
): Attempt {
  return {
    id: newId(),
    questionId: question.id,
    sessionId: session.id,
    chosenIndex: choice?.index ?? null,
    correct: choice?.index === question.correctIndex,
    answeredAt: choice?.at ?? now,
    timeMs: choice?.timeMs ?? 0,
  };
}

export function recordAttempts(study: Study, attempts: Attempt[], bank: Bank): Study {
  return {
    ...study,
    attempts: study.attempts.concat(attempts),
    history: extendHistory(study.history, attempts, bank),
    mistakes: updateMistakes(study.mistakes, attempts),
  };
}
