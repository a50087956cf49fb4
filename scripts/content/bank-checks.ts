import topics from '@/content/data/topics.json';
import { DOMAINS, type Domain, type Question } from '@/types/content';

import { geometryFaults } from '../assembling/check';
import {
  type Duplicate,
  duplicateShare,
  duplicatesIn,
  repeatFaults,
  stockNoteFaults,
} from './duplicates';
import { formFaults, type Forms } from './form-checks';
import { lessonFaults, questionFaults } from './item-checks';
import type { Subtest } from './load';
import {
  difficultyMix,
  figureShare,
  isNumeric,
  keyPositions,
  lengthGuessScore,
  outside,
} from './measures';

interface Plan {
  count: number;
  free: number;
  /** The least percentage of questions with a figure. */
  drawn: number;
  /** Percentages at difficulty 1, 2 and 3. The score estimate assumes this mix. */
  mix: number[];
}

const EASIER = [45, 40, 15];
const MIDDLING = [30, 45, 25];
const HARDER = [20, 45, 35];
const MIX_TOLERANCE = 5;
const FREE_COUNT = 40;

const PLANS: Record<Domain, Plan> = {
  AR: { count: 210, free: 6, drawn: 0, mix: MIDDLING },
  MK: { count: 210, free: 6, drawn: 10, mix: MIDDLING },
  WK: { count: 210, free: 6, drawn: 0, mix: EASIER },
  PC: { count: 140, free: 6, drawn: 0, mix: EASIER },
  GS: { count: 120, free: 3, drawn: 0, mix: MIDDLING },
  MC: { count: 105, free: 3, drawn: 50, mix: MIDDLING },
  EI: { count: 105, free: 3, drawn: 25, mix: MIDDLING },
  AO: { count: 80, free: 3, drawn: 100, mix: EASIER },
  AI: { count: 65, free: 2, drawn: 10, mix: HARDER },
  SI: { count: 65, free: 2, drawn: 25, mix: HARDER },
};

const freeCount = (questions: Question[]): number => questions.filter(({ free }) => free).length;

export function planFaults({ domain, questions }: Subtest): string[] {
  const { count, free, drawn, mix } = PLANS[domain];
  const levels = difficultyMix(questions);
  return [
    ...outside('the question count', questions.length, count),
    ...outside('the free count', freeCount(questions), free),
    ...outside('the % with a figure', figureShare(questions), drawn, 100),
    ...outside('the % won by the longest choice', lengthGuessScore(questions, 'max'), 0, 35),
    ...outside('the % won by the shortest choice', lengthGuessScore(questions, 'min'), 0, 35),
    ...mix.flatMap((share, index) =>
      outside(
        `the % at difficulty ${index + 1}`,
        levels[index] ?? 0,
        share - MIX_TOLERANCE,
        share + MIX_TOLERANCE,
      ),
    ),
  ].map((fault) => `${domain}: ${fault}`);
}

/** Ids, lessons and figures that are doubled, missing or left over. */
export function inventoryFaults({ domain, questions, lessons, figures }: Subtest): string[] {
  const ids = questions.map(({ id }) => id);
  const shown = new Set([...questions, ...lessons].map(({ imageAsset }) => imageAsset));
  return [
    ...ids
      .filter((id, index) => ids.indexOf(id) < index)
      .map((id) => `${id}: is the id of two questions`),
    ...Object.keys(topics[domain])
      .filter((topic) => lessons.filter((lesson) => lesson.topic === topic).length !== 1)
      .map((topic) => `${domain}: topic ${topic} needs one lesson`),
    ...Object.keys(figures)
      .filter((name) => !shown.has(name))
      .map((name) => `${domain}: figure ${name} is never shown`),
  ];
}

function subtestFaults(subtest: Subtest): string[] {
  const { questions, lessons, geometry } = subtest;
  return [
    ...questions.flatMap((question) => [
      ...questionFaults(question, subtest),
      ...(geometry ? geometryFaults(question, geometry[question.id]) : []),
    ]),
    ...lessons.flatMap((lesson) => lessonFaults(lesson, subtest)),
    ...inventoryFaults(subtest),
    ...planFaults(subtest),
  ];
}

export function nearDuplicateFaults(questions: Question[], duplicates: Duplicate[]): string[] {
  const pairs = duplicates.map(({ id, original }) => `${id} is like ${original}`).join(', ');
  return outside('The % of near duplicates', duplicateShare(questions, duplicates), 0, 1).map(
    (fault) => `${fault}: ${pairs}`,
  );
}

/** Ways to beat chance on the whole bank without reading a question. */
export function guessingFaults(questions: Question[]): string[] {
  return [
    ...outside('The % won by the longest choice', lengthGuessScore(questions, 'max'), 20, 30),
    ...outside('The % won by the shortest choice', lengthGuessScore(questions, 'min'), 20, 30),
    ...keyPositions(questions).flatMap((share, index) =>
      outside(`The % of keys in position ${index + 1}`, share, 23, 27),
    ),
    ...keyPositions(questions.filter(isNumeric)).flatMap((share, index) =>
      outside(`The % of numeric keys at rank ${index + 1}`, share, 20, 30),
    ),
  ];
}

/** Every check. The bank-wide shares and the forms are checked only when all ten subtests are given. */
export function checkContent(
  subtests: Subtest[],
  forms: Forms,
): { faults: string[]; duplicates: Duplicate[] } {
  const all = subtests.flatMap(({ questions }) => questions);
  const duplicates = duplicatesIn(subtests);
  const faults = [
    ...subtests.flatMap(subtestFaults),
    ...repeatFaults(duplicates),
    ...stockNoteFaults(all),
  ];
  if (subtests.length === DOMAINS.length) {
    faults.push(
      ...outside('The free count', freeCount(all), FREE_COUNT),
      ...nearDuplicateFaults(all, duplicates),
      ...guessingFaults(all),
      ...formFaults(forms, all),
    );
  }
  return { faults, duplicates };
}
