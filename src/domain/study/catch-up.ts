import { sortBy } from '@/lib/lists';
import type { Bank } from '@/types/content';
import type { Profile, Saved, Session, Study, Timestamp } from '@/types/study';

import { dayOf } from './days';
import { submitExam } from './exam';
import { EMPTY_HISTORY } from './history';
import { advanceTo } from './practice';
import { closePart } from './rehearsal';
import {
  activeSessions,
  attemptsIn,
  isOverdue,
  recordAttempts,
  replaceSession,
  type Context,
} from './sessions';
import { earnDay } from './streak';

/** Ends whatever has run out of time. Returns the same record when nothing has. */
export function enforceDeadlines(study: Study, context: Context): Study {
  return activeSessions(study.sessions)
    .filter((session) => isOverdue(session, context.now))
    .reduce(
      (next, session) =>
        session.mode === 'exam'
          ? submitExam(next, session, context)
          : replaceSession(next, closePart(session, context)),
      study,
    );
}

function withMissedDays({ profile, attempts, sessions }: Saved, now: Timestamp): Profile {
  const isCounted = (at: Timestamp): boolean => dayOf(at) <= (profile.lastStudyDate ?? '');
  // What comes before a counted answer in the log was counted too, whatever the clock said then.
  const lastCounted = attempts.findLastIndex(({ answeredAt }) => isCounted(answeredAt));
  const choiceTimes = [
    ...attempts
      .slice(lastCounted + 1)
      .filter(({ chosenIndex }) => chosenIndex !== null)
      .map(({ answeredAt }) => answeredAt),
    ...activeSessions(sessions).flatMap(({ choices = {} }) =>
      Object.values(choices).map(({ at }) => at),
    ),
  ];
  const uncounted = choiceTimes.filter((at) => !isCounted(at) && dayOf(at) <= dayOf(now));
  return sortBy(uncounted, Date.parse).reduce(earnDay, profile);
}

function withoutLostQuestions(session: Session, bank: Bank): Session {
  const questionIds = bank.findAll(session.questionIds).map(({ id }) => id);
  const currentIndex = bank.findAll(session.questionIds.slice(0, session.currentIndex)).length;
  return { ...session, questionIds, currentIndex };
}

function catchUpSession(study: Study, stored: Session, context: Context): Study {
  const session = withoutLostQuestions(stored, context.bank);
  const attempts = attemptsIn(study.attempts, stored);
  if (session.mode === 'exam') {
    // An exam has attempts only once its submit has begun.
    if (attempts.length > 0) return submitExam(study, session, context);
    const currentIndex = Math.max(
      0,
      Math.min(session.currentIndex, session.questionIds.length - 1),
    );
    return replaceSession(study, { ...session, currentIndex });
  }
  const answered = attempts.map(({ questionId }) => session.questionIds.indexOf(questionId) + 1);
  const right = attempts.filter(({ correct }) => correct).length;
  // The stored score also counts attempts on a page that could not be read.
  const scored = { ...session, scoreCorrect: Math.max(session.scoreCorrect, right) };
  const then = { ...context, now: attempts.at(-1)?.answeredAt ?? context.now };
  return replaceSession(
    study,
    advanceTo(scored, Math.max(session.currentIndex, ...answered), then),
  );
}

/**
 * Opens what was saved. The attempt is the write that counts, so after a kill between two writes
 * the mistakes, the streak and the sessions are brought back in line with the attempts.
 */
export function openStudy(saved: Saved, context: Context): Study {
  const unplayed = {
    ...saved,
    profile: withMissedDays(saved, context.now),
    attempts: [],
    history: EMPTY_HISTORY,
  };
  return activeSessions(saved.sessions).reduce(
    (study, session) => catchUpSession(study, session, context),
    recordAttempts(unplayed, saved.attempts, context.bank),
  );
}
