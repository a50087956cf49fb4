import type { QuestionRow } from '@/types/content';

import astronomy from './astronomy.json';
import cells from './cells.json';
import chemistry from './chemistry.json';
import ecology from './ecology.json';
import forceEnergy from './force-energy.json';
import geology from './geology.json';
import heatWaves from './heat-waves.json';
import humanBody from './human-body.json';
import weather from './weather.json';

export const rows: QuestionRow[] = [
  ...humanBody,
  ...cells,
  ...ecology,
  ...chemistry,
  ...forceEnergy,
  ...heatWaves,
  ...geology,
  ...weather,
  ...astronomy,
];
