import type { FigureSet } from '@/types/figure';

import { barFigures } from './bars';
import { measureFigures } from './measures';

export const figures: FigureSet = { ...barFigures, ...measureFigures };
