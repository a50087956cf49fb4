import type { FigureSet } from '@/types/figure';

import { algebraFigures } from './algebra';
import { angleFigures } from './angles';
import { areaFigures } from './areas';
import { circleFigures } from './circles';
import { coordinateFigures } from './coordinates';
import { numberLineFigures } from './number-lines';
import { probabilityFigures } from './probability';
import { triangleFigures } from './triangles';

export const figures: FigureSet = {
  ...numberLineFigures,
  ...algebraFigures,
  ...angleFigures,
  ...triangleFigures,
  ...areaFigures,
  ...circleFigures,
  ...coordinateFigures,
  ...probabilityFigures,
};
