import { sumBy } from '@/lib/lists';
import type { FormId } from '@/types/content';
import type { Session, Study } from '@/types/study';

import { timestamp } from './days';
import type { Answer } from './practice';
import {
  activeExam,
  attemptsIn,
  grade,
  isOverdue,
  newSession,
  recordAttempts,
  replaceSession,
  submittedExams,
  type Context,
} from './sessions';
import { earnDay } from './streak';

export function startExam(study: Study, formId: FormId, context: Context): Study {
  if (activeExam(study.sessions) || !study.profile.unlocked) return study;
  const { questionIds, durationSec } = context.bank.form(formId);
  const deadlineAt = timestamp(Date.parse(context.now) + durationSec * 1000);
  const exam = newSession({ mode: 'exam', formId, questionIds, deadlineAt }, context);
  return { ...study, sessions: [...study.sessions, exam] };
}

/** A choice earns its day at once, and can be changed until the deadline. */
export function chooseInExam(
  study: Study,
  exam: Session,
  { question, index, timeMs }: Answer,
  { now }: Context,
): Study {
  if (isOverdue(exam, now)) return study;
  const spent = exam.choices?.[question.id]?.timeMs ?? 0;
  const choices = { ...exam.choices, [question.id]: { index, at: now, timeMs: spent + timeMs } };
  return replaceSession({ ...study, profile: earnDay(study.profile, now) }, { ...exam, choices });
}

/** Grades every item that has no attempt yet, so a submit cut short by a kill can be run again. */
export function submitExam(study: Study, exam: Session, context: Context): Study {
  const endedAt = exam.deadlineAt && isOverdue(exam, context.now) ? exam.deadlineAt : context.now;
  const graded = attemptsIn(study.attempts, exam);
  const attempts = context.bank
    .findAll(exam.questionIds)
    .filter(({ id }) => !graded.some(({ questionId }) => questionId === id))
    .map((question) =>
      grade(exam, question, exam.choices?.[question.id], { ...context, now: endedAt }),
    );
  return replaceSession(recordAttempts(study, attempts, context.bank), {
    ...exam,
    status: 'submitted',
    endedAt,
    choices: undefined,
    scoreCorrect: sumBy([...graded, ...attempts], ({ correct }) => Number(correct)),
  });
}

export function ranOutOfTime(exam: Session): boolean {
  return exam.endedAt === undefined || isOverdue(exam, exam.endedAt);
}

export function isRetake(exam: Session, sessions: Session[]): boolean {
  return submittedExams(sessions).find(({ formId }) => formId === exam.formId)?.id !== exam.id;
}

export function bestScore(sessions: Session[], formId: FormId): number | undefined {
  const sittings = submittedExams(sessions).filter((exam) => exam.formId === formId);
  return sittings.length > 0
    ? Math.max(...sittings.map(({ scoreCorrect }) => scoreCorrect))
    : undefined;
}

/** A clock that was set back never shows more than the time allowed. */
export function secondsLeft({ deadlineAt }: Session, allowedSec: number, now: number): number {
  const left = deadlineAt ? Math.ceil((Date.parse(deadlineAt) - now) / 1000) : allowedSec;
  return Math.min(Math.max(left, 0), allowedSec);
}

export function answeredCount({ questionIds, choices }: Session): number {
  return questionIds.filter((id) => choices?.[id]).length;
}

export function timeUsedMs({ startedAt, endedAt }: Session): number | undefined {
  return endedAt ? Math.max(Date.parse(endedAt) - Date.parse(startedAt), 0) : undefined;
}
