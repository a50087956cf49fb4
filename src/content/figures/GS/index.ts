import type { FigureSet } from '@/types/figure';

import { earthScienceFigures } from './earth-science';
import { lifeScienceFigures } from './life-science';
import { physicalScienceFigures } from './physical-science';

export const figures: FigureSet = {
  ...lifeScienceFigures,
  ...physicalScienceFigures,
  ...earthScienceFigures,
};
