import type { QuestionRow } from '@/types/content';

import averages from './averages.json';
import fractions from './fractions.json';
import percents from './percents.json';
import rates from './rates.json';
import ratios from './ratios.json';
import units from './units.json';
import wholeNumbers from './whole-numbers.json';

export const rows: QuestionRow[] = [
  ...wholeNumbers,
  ...fractions,
  ...ratios,
  ...percents,
  ...rates,
  ...units,
  ...averages,
];
