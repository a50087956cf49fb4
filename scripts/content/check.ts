/** Prints the bank's measures and faults: `npm run content:check -- [subtest ...]`. */
import forms from '@/content/data/forms.json';
import type { Question } from '@/types/content';

import { checkContent } from './bank-checks';
import { duplicateShare } from './duplicates';
import { namedSubtests } from './load';
import {
  difficultyMix,
  figureShare,
  isNumeric,
  isWorded,
  keyPositions,
  lengthGuessScore,
} from './measures';

function summary(questions: Question[]): Record<string, string | number> {
  const list = (shares: number[]): string => shares.map(Math.round).join('/');
  const worded = questions.filter(isWorded);
  const numeric = questions.filter(isNumeric);
  return {
    questions: questions.length,
    free: questions.filter(({ free }) => free).length,
    'figure %': Math.round(figureShare(questions)),
    'difficulty %': list(difficultyMix(questions)),
    'key position %': list(keyPositions(questions)),
    worded: worded.length,
    ...(worded.length > 0 && {
      'longest %': Math.round(lengthGuessScore(worded, 'max')),
      'shortest %': Math.round(lengthGuessScore(worded, 'min')),
    }),
    numeric: numeric.length,
    ...(numeric.length > 0 && { 'numeric rank %': list(keyPositions(numeric)) }),
  };
}

const subtests = namedSubtests(process.argv.slice(2));
const all = subtests.flatMap(({ questions }) => questions);
const { faults, duplicates } = checkContent(subtests, forms.questionIds);

console.table({
  ...Object.fromEntries(subtests.map(({ domain, questions }) => [domain, summary(questions)])),
  All: summary(all),
});
console.log(`Near duplicates: ${+duplicateShare(all, duplicates).toFixed(2)}%`);
duplicates.forEach(({ id, original }) => console.log(`  ${id} is like ${original}`));
console.log([...faults, `${faults.length} faults`].join('\n'));
process.exitCode = Number(faults.length > 0);
