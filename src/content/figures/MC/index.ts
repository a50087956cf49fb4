import type { FigureSet } from '@/types/figure';

import { beltFigures } from './belts';
import { fluidFigures } from './fluids';
import { forceFigures } from './forces';
import { gearFigures } from './gears';
import { leverToolFigures } from './lever-tools';
import { leverFigures } from './levers';
import { linkageFigures } from './linkages';
import { materialFigures } from './materials';
import { pulleyFigures } from './pulleys';
import { rampFigures } from './ramps';
import { structureFigures } from './structures';
import { tackleFigures } from './tackles';

export const figures: FigureSet = {
  ...leverFigures,
  ...leverToolFigures,
  ...pulleyFigures,
  ...tackleFigures,
  ...gearFigures,
  ...beltFigures,
  ...rampFigures,
  ...linkageFigures,
  ...fluidFigures,
  ...forceFigures,
  ...structureFigures,
  ...materialFigures,
};
