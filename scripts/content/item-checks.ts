import * as v from 'valibot';

import topics from '@/content/data/topics.json';
import { DOMAINS, type Lesson, type Question } from '@/types/content';

import {
  choiceValues,
  comparableValue,
  equationsIn,
  hidesEquation,
  nearlyEqual,
  quantitiesIn,
} from './arithmetic';
import type { Subtest } from './load';
import { plainTextFaults, stackingFaults } from './slashes';

const text = v.pipe(v.string(), v.nonEmpty());
const texts = (min: number, max: number): v.GenericSchema<string[]> =>
  v.pipe(v.array(text), v.minLength(min), v.maxLength(max));

const questionSchema = v.strictObject({
  id: v.pipe(v.string(), v.regex(/^[A-Z]{2}-\d{3}$/)),
  domain: v.picklist(DOMAINS),
  topic: text,
  difficulty: v.picklist([1, 2, 3]),
  free: v.boolean(),
  passage: v.optional(text),
  stem: text,
  target: v.optional(text),
  imageAsset: v.optional(text),
  choices: texts(4, 5),
  correctIndex: v.pipe(v.number(), v.integer()),
  explanation: text,
  distractorNotes: v.array(v.string()),
  workedSteps: v.optional(texts(1, 7)),
});

const lessonSchema = v.strictObject({
  topic: text,
  idea: text,
  imageAsset: v.optional(text),
  facts: texts(3, 9),
  example: v.strictObject({
    passage: v.optional(text),
    problem: text,
    steps: texts(2, 6),
    answer: text,
  }),
  trap: text,
});

const BANNED: [RegExp, string][] = [
  [/\b([Cc]hoices?|[Oo]ptions?|[Aa]nswers?( is)?):? \(?[A-E]\b/, 'cites a choice by letter'],
  [/\b[A-E]\)? is (correct|incorrect|right|wrong|the answer)\b/, 'cites a choice by letter'],
  [/\bthe (first|second|third|fourth|last) (choice|option)\b/i, 'cites a choice by position'],
  [
    /\b(wait,|hmm|oops|let me\b|let[’']s re|I meant|on second thought|distractor|actually, |correction:|closest (choice|option)|TODO\b)/i,
    'drafting talk',
  ],
  [/\b(all|none) of the above/i, 'uses "all/none of the above"'],
  [/\^|\*|sqrt|<=|>=|\d x \d| - |(^|[\s(])-\d/, 'plain-text math: use ² √ × ÷ − ≤ ≥'],
  [/\S[=≈]|[=≈]\S|\d[+−×÷]\d/, 'needs spaces around = and each operator'],
  [/[¼-¾⅐-⅞⁄]| \/ /, 'write fractions as 3/4 or 2 3/4, and division with ÷'],
  [/[∠△⊥∥→✓θαβ]/, 'uses a symbol that the font lacks'],
  [/["']/, 'straight quote: use ’ “ ”'],
];

const wordCount = (passage: string): number => passage.split(/\s+/).length;

function wordingFaults(passages: (string | undefined)[]): string[] {
  return BANNED.flatMap(([pattern, fault]) => {
    const found = passages.find((passage = '') => pattern.test(passage));
    return found ? [`${fault} (in "${found.slice(0, 60)}")`] : [];
  });
}

function arithmeticFaults(passages: string[]): string[] {
  return [
    ...passages
      .flatMap(equationsIn)
      .filter(({ holds }) => !holds)
      .map((equation) => `false or unreadable equation: ${equation.text}`),
    ...passages.filter(hidesEquation).map((passage) => `unit inside an equation: ${passage}`),
  ];
}

function hasEqualChoices(choices: string[]): boolean {
  const values = choiceValues(choices) ?? choices.map(comparableValue);
  return (
    new Set(choices.map((choice) => choice.toLowerCase())).size < choices.length ||
    values.some((value, index) => values.slice(0, index).some((other) => nearlyEqual(value, other)))
  );
}

/** Whether the key is there whole, and not as the start of "2x + 15" or the end of "−2x + 1". */
function states(step: string, key: string): boolean {
  const literal = key.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  return new RegExp(`(?<![\\w−])${literal}(?![\\p{L}\\p{N}]|\\.\\d| [+−×÷] )`, 'iu').test(step);
}

function endsAtKey({ choices, correctIndex, workedSteps }: Question): boolean {
  const last = workedSteps?.at(-1);
  const key = choices[correctIndex] ?? '';
  if (last === undefined) return true;
  const [value, ...more] = quantitiesIn(key);
  return choiceValues(choices) && value !== undefined && more.length === 0
    ? nearlyEqual(quantitiesIn(last).at(-1) ?? NaN, value)
    : states(last, key);
}

/** Each rule is a fault's message and whether the question has it. */
function ruleFaults(question: Question, { domain, figures }: Subtest): string[] {
  const { choices, correctIndex, distractorNotes: notes, imageAsset, passage, target } = question;
  const values = choiceValues(choices) ?? [];
  const figure = imageAsset === undefined ? undefined : figures[imageAsset]?.();
  const explanationWords = wordCount(question.explanation);
  const rules: Record<string, boolean> = {
    'is filed under another subtest': question.domain !== domain || !question.id.startsWith(domain),
    'has an unknown topic': !(question.topic in topics[domain]),
    'needs a note for each wrong choice, and none at the key':
      notes.length !== choices.length ||
      notes[correctIndex] !== '' ||
      notes.some((note, index) => index !== correctIndex && wordCount(note) < 4),
    'repeats a note': notes.some((note, index) => note !== '' && notes.indexOf(note) < index),
    'has two choices of equal value': hasEqualChoices(choices),
    'lists numbers out of ascending order': values.some(
      (value, index) => value > (values[index + 1] ?? Infinity),
    ),
    'needs an explanation of 20 to 60 words': explanationWords < 20 || explanationWords > 60,
    'needs worked steps':
      !question.workedSteps &&
      (['AR', 'MK'].includes(domain) || equationsIn(question.explanation).length > 0),
    'has working that does not end at the key': !endsAtKey(question),
    'needs a target word': domain === 'WK' && target === undefined,
    'needs its target once in the stem':
      target !== undefined && question.stem.split(new RegExp(`\\b${target}\\b`)).length !== 2,
    'needs a passage of 30 to 120 words':
      domain === 'PC' && (wordCount(passage ?? '') < 30 || wordCount(passage ?? '') > 120),
    'names a missing figure': imageAsset !== undefined && !figure?.description,
    'needs a picture for each choice':
      domain === 'AO' && figure?.choices?.length !== choices.length,
  };
  return Object.keys(rules).filter((fault) => rules[fault]);
}

function shapeFaults(schema: v.GenericSchema, row: unknown): string[] {
  const { issues = [] } = v.safeParse(schema, row);
  return issues.map((issue) => `${v.getDotPath(issue)}: ${issue.message}`);
}

export function questionFaults(question: Question, subtest: Subtest): string[] {
  const faults = shapeFaults(questionSchema, question);
  if (faults.length === 0) {
    const { passage, stem, choices, explanation, distractorNotes, workedSteps = [] } = question;
    const teaching = [explanation, ...distractorNotes, ...workedSteps];
    faults.push(
      ...ruleFaults(question, subtest),
      ...wordingFaults([passage, stem, ...choices, ...teaching]),
      ...arithmeticFaults(teaching),
      ...plainTextFaults(passage),
      ...(question.target ? plainTextFaults(stem) : stackingFaults(stem, subtest.domain)),
      ...[...choices, ...teaching].flatMap((line) => stackingFaults(line, subtest.domain)),
    );
  }
  return faults.map((fault) => `${question.id}: ${fault}`);
}

export function lessonFaults(lesson: Lesson, { domain, figures }: Subtest): string[] {
  const faults = shapeFaults(lessonSchema, lesson);
  if (faults.length === 0) {
    const { passage = '', problem, steps, answer } = lesson.example;
    const teaching = [lesson.idea, ...lesson.facts, problem, ...steps, answer, lesson.trap];
    const words = wordCount([passage, ...teaching].join(' ').trim());
    faults.push(
      ...wordingFaults([passage, ...teaching]),
      ...arithmeticFaults(teaching),
      ...plainTextFaults(passage),
      ...teaching.flatMap((line) => stackingFaults(line, domain)),
    );
    if (!(lesson.topic in topics[domain])) faults.push('has an unknown topic');
    if (words < 180 || words > 400) faults.push(`has ${words} words; two minutes is 180 to 400`);
    if (lesson.imageAsset && !figures[lesson.imageAsset]) faults.push('names a missing figure');
  }
  return faults.map((fault) => `${domain} lesson ${lesson.topic}: ${fault}`);
}
