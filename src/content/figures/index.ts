import type { Domain } from '@/types/content';
import type { Figure, FigureSet } from '@/types/figure';

import { figures as AI } from './AI';
import { figures as AO } from './AO';
import { figures as AR } from './AR';
import { figures as EI } from './EI';
import { figures as GS } from './GS';
import { figures as MC } from './MC';
import { figures as MK } from './MK';
import { figures as SI } from './SI';

const SETS: Partial<Record<Domain, () => FigureSet>> = {
  AI: () => AI,
  AO: () => AO,
  AR: () => AR,
  EI: () => EI,
  GS: () => GS,
  MC: () => MC,
  MK: () => MK,
  SI: () => SI,
};

export function findFigure(domain: Domain, name: string | undefined): Figure | undefined {
  return name === undefined ? undefined : SETS[domain]?.()[name]?.();
}
