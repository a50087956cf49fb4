import type { Question } from '@/types/content';
import type { Session, Study } from '@/types/study';

import { dayOf } from './days';
import {
  abandoned,
  grade,
  isOverdue,
  newSession,
  recordAttempts,
  replaceSession,
  type Context,
  type SessionPlan,
} from './sessions';
import { earnDay } from './streak';

export interface Answer {
  question: Question;
  index: number;
  timeMs: number;
}

/** A new session replaces an unfinished one of its own mode only. Starting a quiz spends the day. */
export function startPractice(study: Study, plan: SessionPlan, context: Context): Study {
  const earlier = study.sessions.map((session) =>
    session.status === 'active' && session.mode === plan.mode ? abandoned(session) : session,
  );
  const profile =
    plan.mode === 'quiz'
      ? { ...study.profile, lastDailyQuizDate: dayOf(context.now) }
      : study.profile;
  return { ...study, profile, sessions: [...earlier, newSession(plan, context)] };
}

/** Passing the last question ends the session, and passing a subtest stops its clock. */
export function advanceTo(session: Session, currentIndex: number, { bank, now }: Context): Session {
  const domainAt = (index: number): string | undefined =>
    bank.find(session.questionIds[index] ?? '')?.domain;
  const sameSubtest = domainAt(currentIndex) === domainAt(session.currentIndex);
  const moved = {
    ...session,
    currentIndex,
    deadlineAt: sameSubtest ? session.deadlineAt : undefined,
  };
  return currentIndex < session.questionIds.length
    ? moved
    : { ...moved, status: 'submitted', endedAt: now };
}

/** Only the current question can be answered, so a second tap records nothing. */
export function answerPractice(
  study: Study,
  session: Session,
  { question, index, timeMs }: Answer,
  context: Context,
): Study {
  const { now, bank } = context;
  if (session.questionIds[session.currentIndex] !== question.id || isOverdue(session, now))
    return study;
  const attempt = grade(session, question, { index, timeMs, at: now }, context);
  const scored = { ...session, scoreCorrect: session.scoreCorrect + Number(attempt.correct) };
  return replaceSession(
    { ...recordAttempts(study, [attempt], bank), profile: earnDay(study.profile, now) },
    advanceTo(scored, session.currentIndex + 1, context),
  );
}
