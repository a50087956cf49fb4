import type { QuestionRow } from '@/types/content';

import cutting from './cutting.json';
import drilling from './drilling.json';
import fasteners from './fasteners.json';
import finishing from './finishing.json';
import handTools from './hand-tools.json';
import joints from './joints.json';
import measuring from './measuring.json';
import welding from './welding.json';

export const rows: QuestionRow[] = [
  ...measuring,
  ...cutting,
  ...drilling,
  ...handTools,
  ...fasteners,
  ...finishing,
  ...welding,
  ...joints,
];
