import topics from '@/content/data/topics.json';
import type { Domain, Question } from '@/types/content';

import { lessonFaults, questionFaults } from './item-checks';
import type { Subtest } from './load';
import {
  difficultyMix,
  duplicateFaults,
  isNumeric,
  keyPositions,
  lengthGuessScore,
  percentOf,
  stockNoteFaults,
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

function outside(measure: string, value: number, min: number, max: number): string[] {
  const wanted = min === max ? min : `${min} to ${max}`;
  return value < min || value > max ? [`${measure} is ${+value.toFixed(1)}, not ${wanted}`] : [];
}

function planFaults({ domain, questions }: Subtest): string[] {
  const { count, free, drawn, mix } = PLANS[domain];
  const levels = difficultyMix(questions);
  return [
    ...outside('the question count', questions.length, count, count),
    ...outside(
      'the count of distinct ids',
      new Set(questions.map(({ id }) => id)).size,
      count,
      count,
    ),
    ...outside('the free count', questions.filter((question) => question.free).length, free, free),
    ...outside(
      'the % with a figure',
      percentOf(questions, ({ imageAsset }) => !!imageAsset),
      drawn,
      100,
    ),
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

export function subtestFaults(subtest: Subtest): string[] {
  const { domain, questions, lessons, figures } = subtest;
  const shown = new Set([...questions, ...lessons].map(({ imageAsset }) => imageAsset));
  return [
    ...questions.flatMap((question) => questionFaults(question, subtest)),
    ...lessons.flatMap((lesson) => lessonFaults(lesson, subtest)),
    ...Object.keys(topics[domain])
      .filter((topic) => lessons.filter((lesson) => lesson.topic === topic).length !== 1)
      .map((topic) => `${domain}: topic ${topic} needs one lesson`),
    ...Object.keys(figures)
      .filter((name) => !shown.has(name))
      .map((name) => `${domain}: figure ${name} is never shown`),
    ...planFaults(subtest),
  ];
}

export function repetitionFaults(questions: Question[]): string[] {
  return [...duplicateFaults(questions), ...stockNoteFaults(questions)];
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
