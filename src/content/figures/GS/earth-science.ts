import type { FigureSet, Point, Shape } from '@/types/figure';

import { arrow, ground, partName } from '../kit/marks';
import { circle, ellipse, figure, group, label, line, path, polar, rect } from '../kit/shapes';

const EARTH_CENTER: Point = [94, 92];
const SUN: Point = [140, 70];
const AXIS_TILT = 23.5;

/** Earth with its north pole leaning to the right and its night side turned from the Sun. */
function tiltedEarth(x: number, month: string, season: string): Shape {
  const at: Point = [x, SUN[1]];
  return group([
    circle(at, 26, { fill: 'warmWash' }),
    group(
      [path(`M0 -26A26 26 0 0 ${Number(x > SUN[0])} 0 26Z`, { fill: 'shade', stroke: 'none' })],
      {
        at,
      },
    ),
    circle(at, 26),
    group([path('M0 -38V38M-26 0H26', { weight: 1.5 })], { at, turn: AXIS_TILT }),
    label(polar(at, 49, AXIS_TILT - 90), 'N'),
    label([x, 122], month),
    label([x, 140], season, { size: 13, color: 'soft' }),
  ]);
}

export const earthScienceFigures: FigureSet = {
  'rock-layers': () =>
    figure(
      'Three flat rock layers, numbered 1 at the top, 2 in the middle and 3 at the bottom. A band of rock, X, rises through layers 3 and 2 and ends at the uneven base of layer 1. Pebbles of X lie inside layer 1.',
      180,
      [
        rect([8, 122], 200, 50, { fill: 'shade' }),
        rect([8, 56], 200, 66, { fill: 'coolWash' }),
        path('M78 172L88 146L91 124L103 98L112 56H146L134 100L124 124L120 148L114 172Z', {
          fill: 'warmWash',
        }),
        path('M8 12Q60 6 108 11T208 10V68Q183 74 158 69T108 69T58 69T8 68Z', { fill: 'paper' }),
        ...[72, 98, 126, 152, 182].map((x, index) =>
          group([ellipse([0, 0], 8 - (index % 2) * 2, 4.5, { fill: 'warmWash', weight: 1.5 })], {
            at: [x, 56 - (index % 2) * 5],
            turn: index * 14 - 25,
          }),
        ),
        label([32, 39], '1', { size: 16 }),
        label([32, 96], '2', { size: 16 }),
        label([32, 147], '3', { size: 16 }),
        label([113, 111], 'X', { size: 16 }),
        partName('Pebbles', [185, 56], [218, 44], 'right'),
        label([222, 60], 'of X', { anchor: 'start', size: 13 }),
      ],
    ),
  'earth-layers': () =>
    figure(
      'Earth cut in half. From the outside in: a very thin crust, a thick mantle, the outer core and the inner core.',
      184,
      [
        circle(EARTH_CENTER, 84, { fill: 'warmWash', weight: 3.5 }),
        circle(EARTH_CENTER, 46, { fill: 'shade', weight: 1.5 }),
        circle(EARTH_CENTER, 16, { fill: 'paper', weight: 1.5 }),
        partName('Crust', polar(EARTH_CENTER, 84, -54), [198, 24], 'right'),
        partName('Mantle', [150, 60], [198, 60], 'right'),
        partName('Outer core', [126, 90], [198, 96], 'right'),
        partName('Inner core', [97, 96], [198, 134], 'right'),
      ],
    ),
  'cold-front': () =>
    figure(
      'A cold front from the side. A wedge of cold air moves right along the ground and forces warm air upward. A tall storm cloud with rain stands over the boundary.',
      184,
      [
        path('M8 66C84 70 164 104 176 170H8Z', { fill: 'coolWash', stroke: 'none' }),
        path('M8 66C84 70 164 104 176 170', { stroke: 'cool', weight: 2.5 }),
        path(
          'M120 84C102 84 102 62 118 61C110 48 120 38 130 39Q134 26 108 16Q160 2 226 14Q184 24 184 38C198 38 202 52 195 60C212 62 210 84 194 84Z',
          { fill: 'shade' },
        ),
        path(
          'M136 91l-3 9M150 91l-3 9M164 91l-3 9M178 91l-3 9M158 107l-3 9M172 107l-3 9M167 123l-3 9',
          {
            stroke: 'cool',
            weight: 1.5,
          },
        ),
        label([66, 122], 'Cold air', { color: 'cool' }),
        arrow([36, 144], [124, 144], 'cool'),
        path('M258 156Q200 156 194 112', { stroke: 'warm', weight: 2.5 }),
        arrow([194, 112], [192, 92]),
        label([240, 122], 'Warm air', { color: 'warm' }),
        ground([8, 170], [272, 170]),
      ],
    ),
  seasons: () =>
    figure(
      'Earth on opposite sides of the Sun, with its axis leaning the same way in both places. In June the north pole leans toward the Sun, giving summer in the United States. In December it leans away, giving winter.',
      154,
      [
        circle(SUN, 22, { fill: 'warmWash', stroke: 'warm' }),
        ...[45, 90, 135, 225, 270, 315].map((degrees) =>
          line([polar(SUN, 28, degrees), polar(SUN, 37, degrees)], { stroke: 'warm' }),
        ),
        label(SUN, 'Sun'),
        ...[0, 180].map((degrees) => arrow(polar(SUN, 28, degrees), polar(SUN, 62, degrees))),
        tiltedEarth(44, 'June', 'US summer'),
        tiltedEarth(236, 'December', 'US winter'),
      ],
    ),
};
