import { sortBy } from '@/lib/lists';
import { FORM_IDS, type Bank, type FormId } from '@/types/content';
import type { Day, Session, SessionMode, Study } from '@/types/study';

import type { Feed } from '../scores/line-score';
import { listed } from '../study/access';
import { countdown, daysBetween } from '../study/days';
import { MIN_ATTEMPTS } from '../study/readiness';
import { activeExam, endDay } from '../study/sessions';
import { bestTopic, type TopicRef } from './best-topic';

const MISTAKE_PILE = 10;
export const MISTAKES_PER_STEP = 8;

/** Within this many days of the real test, a rehearsal is due each week; then one full exam. */
const REHEARSE_WITHIN_DAYS = 14;
const EXAM_WITHIN_DAYS = 7;
const WEEK = 7;

export type Step =
  | { kind: 'placement' }
  | { kind: 'mistakes'; waiting: number }
  | ({ kind: 'topic' } & TopicRef)
  | { kind: 'rehearsal'; daysLeft: number }
  | { kind: 'exam'; daysLeft: number; formId: FormId }
  | { kind: 'testDay' }
  | { kind: 'done' };

/** Whether a session is of a kind that the coach sets, whoever started it. */
export function isStep({ mode, topic }: Session): boolean {
  return topic !== undefined || ['placement', 'mistakes', 'rehearsal', 'exam'].includes(mode);
}

function timedStep({ profile, sessions }: Study, steps: Session[], today: Day): Step | undefined {
  const left = countdown(profile.examDate, today);
  if (!profile.unlocked || left.kind !== 'ahead' || activeExam(sessions)) return undefined;
  const daysSince = (...modes: SessionMode[]): number => {
    const latest = steps.findLast(({ mode }) => modes.includes(mode));
    return latest ? daysBetween(endDay(latest), today) : Infinity;
  };
  const daysLeft = left.days;
  // The eve of the test is no day for a three-hour sitting.
  if (daysLeft > 1 && daysLeft <= EXAM_WITHIN_DAYS && daysSince('exam') >= WEEK) {
    const [formId = 'A'] = sortBy(FORM_IDS, (id) =>
      steps.findLastIndex((step) => step.formId === id),
    );
    return { kind: 'exam', daysLeft, formId };
  }
  const rehearsalDue = daysLeft <= REHEARSE_WITHIN_DAYS && daysSince('rehearsal', 'exam') >= WEEK;
  return rehearsalDue ? { kind: 'rehearsal', daysLeft } : undefined;
}

/** `levers` are the subtests behind the goal. Without the unlock, the step is always a free one. */
export function todaysStep(study: Study, levers: Feed[], today: Day, bank: Bank): Step {
  const { history, profile, sessions } = study;
  if (history.total < MIN_ATTEMPTS && !profile.scoreSheet) return { kind: 'placement' };

  if (profile.examDate === today) return { kind: 'testDay' };

  const steps = sessions.filter((session) => session.status === 'submitted' && isStep(session));
  const latest = steps.at(-1);
  if (latest && endDay(latest) === today && history.answersByDay[today]) return { kind: 'done' };

  const timed = timedStep(study, steps, today);
  if (timed) return timed;

  // Mistakes take at most one step in three, so that a big pile does not crowd out new learning.
  const reviewedLately = steps.slice(-2).some(({ mode }) => mode === 'mistakes');
  const waiting = reviewedLately ? 0 : listed('mistakes', study, bank).length;
  if (waiting >= MISTAKE_PILE) return { kind: 'mistakes', waiting };

  const topic = bestTopic(levers, study, bank);
  return topic ? { kind: 'topic', ...topic } : { kind: 'done' };
}
