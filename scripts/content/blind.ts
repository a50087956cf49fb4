/**
 * Prints questions without their keys: `npm run content:blind -- [subtest ...] [--only id,id]`.
 * With `--grade FILE`, whose lines read "AR-001 C", it lists the answers that differ from the keys.
 */
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { choiceLetter } from '@/lib/choice-letter';

import { namedSubtests } from './load';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { only: { type: 'string' }, grade: { type: 'string' } },
});
const questions = namedSubtests(positionals)
  .flatMap((subtest) => subtest.questions)
  .filter(({ id }) => values.only?.split(',').includes(id) ?? true);

if (values.grade) {
  const answers = readFileSync(values.grade, 'utf8');
  const differing = questions
    .map(({ id, correctIndex }) => `${id} ${choiceLetter(correctIndex)}`)
    .filter((key) => !answers.includes(key));
  differing.forEach((key) => console.log(`Differs from the key: ${key}`));
  console.log(`${questions.length - differing.length} of ${questions.length} agree`);
} else {
  for (const { id, passage, stem, target, imageAsset, choices } of questions) {
    const lines = [
      imageAsset ? `${id} (see its figure)` : id,
      passage,
      target ? stem.replace(new RegExp(`\\b${target}\\b`), '[$&]') : stem,
      choices.map((choice, index) => `${choiceLetter(index)}) ${choice}`).join('   '),
    ];
    console.log(`${lines.filter(Boolean).join('\n')}\n`);
  }
}
