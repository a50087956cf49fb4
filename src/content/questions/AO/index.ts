import type { QuestionRow } from '@/types/content';

import connections from './connections.json';
import curvedPuzzles from './curved-puzzles.json';
import mirrors from './mirrors.json';
import straightPuzzles from './straight-puzzles.json';

export const rows: QuestionRow[] = [
  ...connections,
  ...mirrors,
  ...straightPuzzles,
  ...curvedPuzzles,
];
