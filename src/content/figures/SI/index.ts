import type { FigureSet } from '@/types/figure';

import { cuttingFigures } from './cutting';
import { drillingFigures } from './drilling';
import { fastenerFigures } from './fasteners';
import { handToolFigures } from './hand-tools';
import { jointFigures } from './joints';
import { measuringFigures } from './measuring';

export const figures: FigureSet = {
  ...measuringFigures,
  ...cuttingFigures,
  ...drillingFigures,
  ...handToolFigures,
  ...fastenerFigures,
  ...jointFigures,
};
