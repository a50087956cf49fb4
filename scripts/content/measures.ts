import type { Question } from '@/types/content';

import { choiceValues } from './arithmetic';

const NEAR_DUPLICATE_OVERLAP = 0.6;

export function percentOf(
  questions: Question[],
  score: (question: Question) => number | boolean,
): number {
  const total = questions.reduce((sum, question) => sum + Number(score(question)), 0);
  return (100 * total) / Math.max(questions.length, 1);
}

export const isNumeric = ({ choices }: Question): boolean => choiceValues(choices) !== undefined;
const isWorded = (question: Question): boolean => question.domain !== 'AO' && !isNumeric(question);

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

interface Fingerprint {
  id: string;
  masked: string;
  trigrams: Set<string>;
}

function fingerprint({
  id,
  domain,
  passage = '',
  stem,
  target = '',
  imageAsset = '',
}: Question): Fingerprint {
  if (domain === 'WK') return { id, masked: target.toLowerCase(), trigrams: new Set() };
  const words = `${passage} ${stem} ${imageAsset}`.toLowerCase().match(/[^\s.,?]+/g) ?? [];
  return {
    id,
    masked: words.join(' ').replace(/\d+/g, '#'),
    trigrams: new Set(words.slice(2).map((_, index) => words.slice(index, index + 3).join(' '))),
  };
}

function alike(a: Fingerprint, b: Fingerprint): boolean {
  let shared = 0;
  for (const trigram of a.trigrams) shared += Number(b.trigrams.has(trigram));
  const overlap = shared / (a.trigrams.size + b.trigrams.size - shared);
  return a.masked === b.masked || overlap >= NEAR_DUPLICATE_OVERLAP;
}

/** Assembling Objects is left out: its items are compared by their geometry. */
export function duplicateFaults(questions: Question[]): string[] {
  const prints = questions.filter(({ domain }) => domain !== 'AO').map(fingerprint);
  return prints.flatMap((print, index) =>
    prints
      .slice(0, index)
      .filter((earlier) => alike(print, earlier))
      .map((earlier) => `${print.id}: nearly duplicates ${earlier.id}`),
  );
}

/** A note that serves two questions is a stock sentence. Generated notes are checked by geometry. */
export function stockNoteFaults(questions: Question[]): string[] {
  const firstUse = new Map<string, string>();
  return questions
    .filter(({ domain }) => domain !== 'AO')
    .flatMap(({ id, distractorNotes }) =>
      distractorNotes.filter(Boolean).flatMap((note) => {
        const owner = firstUse.get(note) ?? id;
        firstUse.set(note, owner);
        return owner === id ? [] : [`${id}: reuses a note of ${owner}`];
      }),
    );
}
