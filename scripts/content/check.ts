/** Prints the bank's measures and faults: `npm run content:check -- [subtest ...]`. */
import { DOMAINS, type Question } from '@/types/content';

import { guessingFaults, repetitionFaults, subtestFaults } from './bank-checks';
import { namedSubtests } from './load';
import { difficultyMix, isNumeric, keyPositions, lengthGuessScore, percentOf } from './measures';

function summary(questions: Question[]): Record<string, string | number> {
  const list = (shares: number[]): string => shares.map(Math.round).join('/');
  const numeric = questions.filter(isNumeric);
  return {
    questions: questions.length,
    'figure %': Math.round(percentOf(questions, ({ imageAsset }) => !!imageAsset)),
    'difficulty %': list(difficultyMix(questions)),
    'longest %': Math.round(lengthGuessScore(questions, 'max')),
    'shortest %': Math.round(lengthGuessScore(questions, 'min')),
    'key position %': list(keyPositions(questions)),
    numeric: numeric.length,
    'numeric rank %': list(keyPositions(numeric)),
  };
}

const subtests = namedSubtests(process.argv.slice(2));
const all = subtests.flatMap(({ questions }) => questions);
const faults = [
  ...subtests.flatMap(subtestFaults),
  ...repetitionFaults(all),
  ...(subtests.length === DOMAINS.length ? guessingFaults(all) : []),
];

console.table({
  ...Object.fromEntries(subtests.map(({ domain, questions }) => [domain, summary(questions)])),
  All: summary(all),
});
console.log([...faults, `${faults.length} faults`].join('\n'));
process.exitCode = Number(faults.length > 0);
