import type { FigureSet, Point, Shape } from '@/types/figure';

import { handTap, holeSaw, spadeBit, threadingDie, twistBit } from '../kit/drilling-tools';
import { caption } from '../kit/marks';
import { figure, group, path, rect } from '../kit/shapes';
import { DETAIL, STEEL, numeral, teeth } from '../kit/tools';

/** The metal left around a countersunk, a blind, a tapped and a counterbored hole. */
const HOLE_SECTIONS = [
  'M0 0H28L42 16V52H0ZM104 0H76L62 16V52H104Z',
  'M0 0H42V30L52 36L62 30V0H104V52H0Z',
  `M0 0${teeth([40, 0], [40, 52], 7, -5)}H0ZM104 0${teeth([60, 0], [60, 52], 7, -5)}H104Z`,
  'M0 0H31V19H42V52H0ZM104 0H73V19H62V52H104Z',
];

function holeSection(outline: string, index: number): Shape {
  const at: Point = [24 + (index % 2) * 128, 28 + Math.floor(index / 2) * 88];
  return group([rect([0, 0], 104, 52, DETAIL), path(outline, STEEL), numeral([52, -14], index)], {
    at,
  });
}

export const drillingFigures: FigureSet = {
  'hand-tap': () =>
    figure(
      'A short steel tool with a square end on a smooth shank. The other half has rows of sharp ridges, broken by straight lengthwise grooves, and narrows slightly at the tip.',
      84,
      [group(handTap(), { at: [14, 42], turn: -90, scale: 2.1 })],
    ),
  'hole-saw': () =>
    figure(
      'A drill attachment shaped like an upside-down cup, with teeth around its rim. A small twist bit sticks out from its center.',
      172,
      [group(holeSaw(), { at: [140, 10] })],
    ),
  'hole-sections': () =>
    figure(
      'Four holes, cut open. Hole 1 has a cone-shaped mouth. Hole 2 stops partway through. Hole 3 has ridged walls. Hole 4 has a wide mouth that steps down to a flat shoulder.',
      180,
      HOLE_SECTIONS.map(holeSection),
    ),
  'bits-tap-and-die': () =>
    figure(
      'A twist bit with spiral grooves, a flat spade bit with a center point, a tap that looks like a grooved bolt, and a round die with cutting teeth around a center hole.',
      160,
      [
        group(twistBit(), { at: [38, 10] }),
        caption([38, 146], 'Twist bit'),
        group(spadeBit(), { at: [108, 10] }),
        caption([108, 146], 'Spade bit'),
        group(handTap(), { at: [172, 10] }),
        caption([172, 146], 'Tap'),
        group(threadingDie(), { at: [236, 102] }),
        caption([236, 146], 'Die'),
      ],
    ),
};
