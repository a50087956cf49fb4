import type { FigureSet } from '@/types/figure';

import { componentFigures } from './components';
import { lampCircuitFigures } from './lamp-circuits';
import { magnetismFigures } from './magnetism';
import { ohmsLawFigures } from './ohms-law';
import { quantityFigures } from './quantities';
import { resistorNetworkFigures } from './resistor-networks';
import { signalFigures } from './signals';
import { wiringFigures } from './wiring';

export const figures: FigureSet = {
  ...componentFigures,
  ...lampCircuitFigures,
  ...magnetismFigures,
  ...ohmsLawFigures,
  ...quantityFigures,
  ...resistorNetworkFigures,
  ...signalFigures,
  ...wiringFigures,
};
