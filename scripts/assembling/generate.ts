/** Rewrites the Assembling Objects questions and their geometry: `npm run content:assemble`. */
import { writeFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { format, resolveConfig } from 'prettier';

import { tryConnection } from './connections/build';
import { CONNECTION_PLANS } from './connections/plan';
import { tryPuzzle } from './puzzles/build';
import { PUZZLE_PLANS } from './puzzles/plan';
import { type Entry, generateEntries } from './questions';

async function writeJson(name: string, value: unknown): Promise<void> {
  const filepath = resolve(__dirname, '../../src/content', name);
  const options = await resolveConfig(filepath);
  writeFileSync(filepath, await format(JSON.stringify(value), { ...options, filepath }));
  console.log(`src/content/${name}`);
}

async function writeKind(kind: string, entries: Entry<unknown>[]): Promise<void> {
  const questions = entries.map(({ question }) => question);
  const geometry = Object.fromEntries(entries.map((entry) => [entry.question.id, entry.geometry]));
  await writeJson(`figures/AO/${kind}.json`, geometry);
  for (const topic of new Set(questions.map((question) => question.topic))) {
    await writeJson(
      `questions/AO/${topic}.json`,
      questions.filter((question) => question.topic === topic),
    );
  }
}

async function main(): Promise<void> {
  const connections = generateEntries(CONNECTION_PLANS, tryConnection, 1);
  const puzzles = generateEntries(PUZZLE_PLANS, tryPuzzle, connections.length + 1);
  await writeKind('connections', connections);
  await writeKind('puzzles', puzzles);
}

void main();
