import type { FigureSet } from '@/types/figure';

export const figures: FigureSet = {};
