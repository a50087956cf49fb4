import type { QuestionRow } from '@/types/content';

import fluids from './fluids.json';
import forces from './forces.json';
import gears from './gears.json';
import levers from './levers.json';
import linkages from './linkages.json';
import materials from './materials.json';
import pulleys from './pulleys.json';
import ramps from './ramps.json';
import structures from './structures.json';

export const rows: QuestionRow[] = [
  ...levers,
  ...pulleys,
  ...gears,
  ...ramps,
  ...linkages,
  ...fluids,
  ...forces,
  ...structures,
  ...materials,
];
