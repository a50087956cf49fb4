import { unique } from '@/lib/lists';
import type { Question } from '@/types/content';

import { type Likeness, problemLikeness, problemOf } from '../assembling/check';
import type { Subtest } from './load';
import { percentOf } from './measures';

const NEAR_OVERLAP = 0.6;
const NUMBER = /\d+(?:[.,]\d+)*/g;

export interface Duplicate {
  id: string;
  original: string;
  likeness: Likeness;
}

interface Fingerprint {
  id: string;
  /** The text, the figure as drawn, and the key. */
  exact: string;
  /** The text and the figure, without their numbers. */
  masked: string;
  trigrams: Set<string>;
}

function fingerprint(question: Question, { figures }: Subtest): Fingerprint {
  const { id, passage = '', stem, imageAsset = '', choices, correctIndex } = question;
  const words = `${passage} ${stem}`.toLowerCase().match(/(?:[^\s.,;:?!“”]|[.,:](?=\d))+/g) ?? [];
  const asked = `${words.join(' ')} ${JSON.stringify(figures[imageAsset]?.().shapes ?? [])}`;
  return {
    id,
    exact: `${asked} ${choices[correctIndex]}`,
    masked: asked.replace(NUMBER, '#'),
    trigrams: new Set(words.slice(2).map((_, index) => words.slice(index, index + 3).join(' '))),
  };
}

function overlap(a: Set<string>, b: Set<string>): number {
  let shared = 0;
  for (const trigram of a) if (b.has(trigram)) shared += 1;
  return shared / (a.size + b.size - shared);
}

function textLikeness(a: Fingerprint, b: Fingerprint): Likeness | undefined {
  if (a.exact === b.exact) return 'exact';
  const isNear = a.masked === b.masked || overlap(a.trigrams, b.trigrams) >= NEAR_OVERLAP;
  return isNear ? 'near' : undefined;
}

function matches<Item extends { id: string }>(
  items: Item[],
  compare: (a: Item, b: Item) => Likeness | undefined,
): Duplicate[] {
  return items.flatMap((item, index) =>
    items.slice(0, index).flatMap((earlier) => {
      const likeness = compare(item, earlier);
      return likeness ? [{ id: item.id, original: earlier.id, likeness }] : [];
    }),
  );
}

/** WK and AO stems are alike by design, so those items are compared by word and by geometry. */
export function duplicatesIn(subtests: Subtest[]): Duplicate[] {
  const prints = subtests
    .filter(({ domain }) => domain !== 'WK' && domain !== 'AO')
    .flatMap((subtest) => subtest.questions.map((question) => fingerprint(question, subtest)));
  const words = subtests.flatMap(({ domain, questions }) => (domain === 'WK' ? questions : []));
  const problems = subtests.flatMap(({ geometry = {} }) =>
    Object.entries(geometry).map(([id, stored]) => ({ id, ...problemOf(stored) })),
  );
  return [
    ...matches(prints, textLikeness),
    ...matches(words, (a, b) =>
      a.target?.toLowerCase() === b.target?.toLowerCase() ? 'exact' : undefined,
    ),
    ...matches(problems, problemLikeness),
  ];
}

/** The percentage of questions that have a twin. Both of a pair count. */
export function duplicateShare(questions: Question[], duplicates: Duplicate[]): number {
  const twins = new Set(duplicates.flatMap(({ id, original }) => [id, original]));
  return percentOf(questions, ({ id }) => twins.has(id));
}

export function repeatFaults(duplicates: Duplicate[]): string[] {
  return duplicates
    .filter(({ likeness }) => likeness === 'exact')
    .map(({ id, original }) => `${id}: repeats ${original}`);
}

/** A note that serves two questions is a stock sentence. AO's generated notes may recur. */
export function stockNoteFaults(questions: Question[]): string[] {
  const firstUse = new Map<string, string>();
  return questions
    .filter(({ domain }) => domain !== 'AO')
    .flatMap(({ id, distractorNotes }) =>
      unique(
        distractorNotes.filter(Boolean).flatMap((note) => {
          const owner = firstUse.get(note) ?? id;
          firstUse.set(note, owner);
          return owner === id ? [] : [`${id}: reuses a note of ${owner}`];
        }),
      ),
    );
}
