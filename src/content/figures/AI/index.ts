import type { FigureSet } from '@/types/figure';

import { brakeFigures } from './brakes';
import { coolingFigures } from './cooling';
import { drivetrainFigures } from './drivetrain';
import { engineFigures } from './engine';
import { exhaustFigures } from './exhaust';
import { ignitionFigures } from './ignition';
import { wheelFigures } from './wheels';

export const figures: FigureSet = {
  ...engineFigures,
  ...exhaustFigures,
  ...ignitionFigures,
  ...coolingFigures,
  ...drivetrainFigures,
  ...brakeFigures,
  ...wheelFigures,
};
