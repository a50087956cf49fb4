import type { Question } from '@/types/content';

import { choiceValues } from './arithmetic';

/** A fault that names the measure, unless its value is from `min` to `max`. */
export function outside(measure: string, value: number, min: number, max = min): string[] {
  const wanted = min === max ? min : `${min} to ${max}`;
  return value < min || value > max ? [`${measure} is ${+value.toFixed(2)}, not ${wanted}`] : [];
}

export function percentOf(
  questions: Question[],
  score: (question: Question) => number | boolean,
): number {
  const total = questions.reduce((sum, question) => sum + Number(score(question)), 0);
  return (100 * total) / Math.max(questions.length, 1);
}

/** "Picture 1" to "Picture 4" only label the pictures: they are neither numbers nor wording. */
const isPictured = ({ domain }: Question): boolean => domain === 'AO';

export const isNumeric = (question: Question): boolean =>
  !isPictured(question) && choiceValues(question.choices) !== undefined;
export const isWorded = (question: Question): boolean =>
  !isPictured(question) && !isNumeric(question);

export function figureShare(questions: Question[]): number {
  return percentOf(questions, ({ imageAsset }) => imageAsset !== undefined);
}

/** The score of always picking the longest, or shortest, worded choice. Ties are guessed. */
export function lengthGuessScore(questions: Question[], pick: 'max' | 'min'): number {
  return percentOf(questions.filter(isWorded), ({ choices, correctIndex }) => {
    const lengths = choices.map((choice) => choice.length);
    const picked = Math[pick](...lengths);
    const ties = lengths.filter((length) => length === picked).length;
    return lengths[correctIndex] === picked ? 1 / ties : 0;
  });
}

/** How often the key is first, second, third and fourth. Numbers ascend, so there it is the rank. */
export function keyPositions(questions: Question[]): number[] {
  return [0, 1, 2, 3].map((index) =>
    percentOf(questions, ({ correctIndex }) => correctIndex === index),
  );
}

export function difficultyMix(questions: Question[]): number[] {
  return [1, 2, 3].map((level) => percentOf(questions, ({ difficulty }) => difficulty === level));
}
