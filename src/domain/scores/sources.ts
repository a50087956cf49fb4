import { sumBy } from '@/lib/lists';
import type { Bank } from '@/types/content';
import type { Scales } from '@/types/scores';
import type { Day, Session, Study } from '@/types/study';

import { ranOutOfTime } from '../study/exam';
import { MIN_ATTEMPTS } from '../study/readiness';
import { domainResults, itemResults } from '../study/results';
import { attemptsIn, submittedExams } from '../study/sessions';
import {
  examEstimate,
  isEarlyRead,
  practiceEstimate,
  scoreOn,
  sheetEstimate,
  type Estimate,
} from './estimate';

/** An estimate and what it rests on. */
export type Source = { estimate: Estimate } & (
  | { kind: 'exam'; exam: Session }
  | { kind: 'practice'; questions: number }
  | { kind: 'sheet'; date: Day }
);

export interface Sources {
  /** The one to open on comes first. */
  sources: Source[];
  /** The latest exam, if it ran out of time mostly blank and so says little about the user. */
  passedOver?: Session;
}

function examSources({ sessions, attempts }: Study, bank: Bank, scales: Scales): Sources {
  let passedOver: Session | undefined;
  for (const exam of submittedExams(sessions).reverse()) {
    const own = attemptsIn(attempts, exam);
    const items = itemResults(exam, own, bank);
    // Answers that could not be read are not blanks, and must not be scored as wrong.
    if (own.length < items.length) continue;
    const results = domainResults(items);
    if (ranOutOfTime(exam) && sumBy(results, ({ blank }) => blank) > items.length / 2) {
      passedOver ??= exam;
      continue;
    }
    const estimate = examEstimate(results, scales);
    return {
      sources: [{ kind: 'exam', exam, estimate }],
      passedOver,
    };
  }
  return { sources: [], passedOver };
}

export function scoreSources(study: Study, bank: Bank, scales: Scales): Sources {
  const { history, profile, sessions } = study;
  const { sources, passedOver } = examSources(study, bank, scales);

  const inExams = sumBy(submittedExams(sessions), ({ questionIds }) => questionIds.length);
  if (history.total - (sources.length > 0 ? inExams : 0) >= MIN_ATTEMPTS) {
    const questions = Object.values(history.fresh).flat().length;
    sources.push({
      kind: 'practice',
      questions,
      estimate: practiceEstimate(history.fresh, scales),
    });
  }
  if (!profile.scoreSheet) return { sources, passedOver };

  const { date, scores } = profile.scoreSheet;
  const sheet: Source = { kind: 'sheet', date, estimate: sheetEstimate(scores, scales) };
  // A real AFQT is better evidence than an early read.
  const leads =
    scoreOn(scales.afqt, sheet.estimate, scales) !== undefined &&
    sources.every(({ estimate }) => isEarlyRead([scales.afqt], estimate, scales));
  return { sources: leads ? [sheet, ...sources] : [...sources, sheet], passedOver };
}

/** Where the user began: their real scores, or else their first estimate. */
export function startingEstimate(
  { profile, history }: Study,
  scales: Scales,
): Estimate | undefined {
  if (profile.scoreSheet) return sheetEstimate(profile.scoreSheet.scores, scales);
  return history.start && practiceEstimate(history.start.fresh, scales);
}
