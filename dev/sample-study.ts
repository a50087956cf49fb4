import { millisecondsInDay } from 'date-fns/constants';

import { bank } from '@/content/bank';
import { openStudy } from '@/domain/study/catch-up';
import { localDay, shiftDay, timestamp } from '@/domain/study/days';
import { chooseInExam, startExam, submitExam } from '@/domain/study/exam';
import { answerPractice, startPractice, type Answer } from '@/domain/study/practice';
import { cleanSlate } from '@/domain/study/profile';
import { pickDrill } from '@/domain/study/selection';
import type { Context } from '@/domain/study/sessions';
import { AFQT_DOMAINS, DOMAINS, type Domain, type Question } from '@/types/content';
import type { Saved, Study } from '@/types/study';

import { seededRandom } from './random';

/** The sample learner's accuracy on the first day, and what it gains by the last. */
const SKILL: Record<Domain, number> = {
  GS: 0.6,
  AR: 0.52,
  WK: 0.68,
  PC: 0.7,
  MK: 0.5,
  EI: 0.45,
  AI: 0.4,
  SI: 0.5,
  MC: 0.55,
  AO: 0.7,
};
const GROWTH = 0.1;

const DRILL_LENGTH = 10;
const EXAM_DAYS = 0.08;

interface Sample {
  answers: number;
  days: number;
  now: number;
  seed: number;
}

/** A made-up learner's history, played through the app's own rules: daily drills, then Form A. */
export function sampleStudy({ answers, days, now, seed }: Sample): Saved {
  const random = seededRandom(seed);
  const newId = (): string =>
    'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
      Math.floor(random() * 16).toString(16),
    );
  const contextAt = (progress: number): Context => ({
    bank,
    newId,
    now: timestamp(now - (1 - progress) * days * millisecondsInDay),
  });
  const answerTo = (question: Question, progress: number): Answer => {
    const right = random() < SKILL[question.domain] + GROWTH * progress;
    const index =
      (question.correctIndex + (right ? 0 : 1 + Math.floor(random() * 3))) %
      question.choices.length;
    return { question, index, timeMs: Math.round(15_000 + random() * 50_000) };
  };
  const play = (started: Study, progress: number, give: typeof answerPractice): Study =>
    bank.findAll(started.sessions.at(-1)?.questionIds ?? []).reduce((study, question) => {
      const session = study.sessions.at(-1);
      return session
        ? give(study, session, answerTo(question, progress), contextAt(progress))
        : study;
    }, started);

  let study = openStudy(cleanSlate(true), contextAt(0));
  const drills = Math.ceil((answers - bank.form('A').questionIds.length) / DRILL_LENGTH);
  for (let done = 0; done < drills; done++) {
    const day = Math.floor((done / drills) * days);
    // Every eleventh day is a day off.
    const progress = (day % 11 === 10 ? day - 1 : day) / days;
    const drill = { domains: done % 3 ? DOMAINS : AFQT_DOMAINS, length: DRILL_LENGTH };
    const questionIds = pickDrill(drill, { study, bank, random }).map(({ id }) => id);
    study = play(
      startPractice(study, { mode: 'drill', questionIds }, contextAt(progress)),
      progress,
      answerPractice,
    );
  }
  const yesterday = 1 - 1 / days;
  study = play(startExam(study, 'A', contextAt(yesterday)), yesterday, chooseInExam);
  const exam = study.sessions.at(-1);
  const { attempts, sessions, mistakes, profile } = exam
    ? submitExam(study, exam, contextAt(yesterday + EXAM_DAYS / days))
    : study;

  return {
    attempts,
    sessions,
    mistakes,
    bookmarks: mistakes
      .slice(0, 4)
      .map(({ questionId, addedAt }) => ({ questionId, createdAt: addedAt })),
    profile: {
      ...profile,
      onboarded: true,
      targetBranch: 'army',
      targetJobCode: '17C',
      examDate: shiftDay(localDay(now), 21),
    },
  };
}

export function sampleMonth(now: number): Saved {
  return sampleStudy({ answers: 600, days: 30, now, seed: 9 });
}
