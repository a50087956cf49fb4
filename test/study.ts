import { bank } from '@/content/bank';
import { getBranch } from '@/content/branches';
import { scales } from '@/content/scales';
import { practiceEstimate, sheetEstimate } from '@/domain/scores/estimate';
import { enforceDeadlines, openStudy } from '@/domain/study/catch-up';
import { timestamp } from '@/domain/study/days';
import { chooseInExam, startExam, submitExam } from '@/domain/study/exam';
import { answerPractice, startPractice } from '@/domain/study/practice';
import { recordOf } from '@/lib/lists';
import { DOMAINS } from '@/types/content';

import { seededRandom } from '../dev/random';
import { attemptsFor, saved, wrongIndex } from './saved';

/** A wall-clock time in the tests' zone, as the app writes it. */
export const at = (local) => timestamp(new Date(local).getTime());

export const TODAY = '2027-01-05';
export const NOW = at(`${TODAY}T12:00`);
export const minutesLater = (minutes) => timestamp(Date.parse(NOW) + minutes * 60_000);
export const daysLater = (days) => minutesLater(days * 24 * 60);

let lastId = 0;
export const context = (now = NOW) => ({ bank, now, newId: () => `id-${++lastId}` });
export const draw = (study, seed = 1) => ({ study, bank, random: seededRandom(seed) });

export const ids = (rows) => rows.map(({ id }) => id);
export const domainsOf = (rows) => rows.map(({ domain }) => domain);
export const everyDomain = (value) => recordOf(DOMAINS, () => value);
export const latest = (study) => study.sessions.at(-1);

export const freeStudy = (rows = {}, profile = {}) => openStudy(saved(profile, rows), context());
export const paidStudy = (rows = {}, profile = {}) =>
  freeStudy(rows, { unlocked: true, ...profile });

/** An unlocked user who gave `{ AR: [right, total], ... }` two days ago. */
export const practiced = (tallies, profile = {}) =>
  paidStudy({ attempts: attemptsFor(tallies, Date.parse(daysLater(-2))) }, profile);

export const answer = (question, right = true) => ({
  question,
  index: right ? question.correctIndex : wrongIndex(question),
  timeMs: 1000,
});

/** `right` is null for an exam item left blank. */
export const attempt = (question, right, answeredAt = NOW) => ({
  id: context().newId(),
  sessionId: 'earlier',
  questionId: question.id,
  chosenIndex: right === null ? null : answer(question, right).index,
  correct: right === true,
  answeredAt,
  timeMs: 1000,
});

function answerEach(started, give, { right = () => true, count = Infinity, now = NOW }) {
  return bank
    .findAll(latest(started).questionIds.slice(0, count))
    .reduce(
      (study, question, index) =>
        give(study, latest(study), answer(question, right(index, question)), context(now)),
      started,
    );
}

/** Starts a session and answers its first `how.count` questions, as `how.right` says. */
export const play = (study, plan, how = {}) =>
  answerEach(startPractice(study, plan, context(how.now)), answerPractice, how);

export const drill = (study, questions, how = {}) =>
  play(study, { mode: 'drill', questionIds: ids(questions) }, how);

/** Like `play`, for an exam, which is left running. */
export const sitExam = (study, how = {}) =>
  answerEach(startExam(study, how.formId ?? 'A', context(how.now)), chooseInExam, how);

export const handIn = (study, now = NOW) => submitExam(study, latest(study), context(now));
export const takeExam = (study, how = {}) => handIn(sitExam(study, how), how.now);
export const leaveOvernight = (study) => enforceDeadlines(study, context(daysLater(1)));

export const lineOf = (branch, code) => getBranch(branch).lines.find((line) => line.code === code);
export const jobOf = (branch, code) => getBranch(branch).jobs.find((job) => job.code === code);

/** An estimate with exactly these standard scores. */
export const scored = (scores) => sheetEstimate(scores, scales);

/** A practice estimate from fresh answers, given as `{ AR: [right, total], ... }`. */
export const estimated = (tallies) =>
  practiceEstimate(
    recordOf(Object.keys(tallies), (domain) => {
      const [right, total] = tallies[domain];
      return Array.from({ length: total }, (_, index) => index < right);
    }),
    scales,
  );
