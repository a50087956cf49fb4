import type { QuestionRow } from '@/types/content';

import angles from './angles.json';
import areaVolume from './area-volume.json';
import coordinates from './coordinates.json';
import equations from './equations.json';
import exponents from './exponents.json';
import factors from './factors.json';
import polynomials from './polynomials.json';
import probability from './probability.json';
import signedNumbers from './signed-numbers.json';

export const rows: QuestionRow[] = [
  ...factors,
  ...signedNumbers,
  ...exponents,
  ...equations,
  ...polynomials,
  ...angles,
  ...areaVolume,
  ...coordinates,
  ...probability,
];
