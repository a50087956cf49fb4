import type { FigureSet, Point, Shape } from '@/types/figure';

import { arrow, callout, partName } from '../kit/marks';
import {
  circle,
  ellipse,
  figure,
  group,
  label,
  path,
  polar,
  rect,
  rounded,
  xy,
} from '../kit/shapes';
import { tube } from './tube';

const PUMP: Point = [116, 128];
const TANK = 12;
const FIN_PITCH = 6;

function finnedCore([x, y]: Point, width: number, height: number): Shape {
  const finned = height - 2 * TANK;
  const fins = `m0 ${FIN_PITCH}h${width}m${-width} 0`.repeat(finned / FIN_PITCH - 1);
  return group([
    rounded([x, y], width, height, 4, { fill: 'shade' }),
    path(`M${xy([x, y + TANK])}${fins}`, { stroke: 'soft', weight: 1.25 }),
    rect([x, y + TANK], width, finned),
  ]);
}

function waterPump(): Shape {
  const vanes = [0, 60, 120, 180, 240, 300].map(
    (angle) => `M${xy(PUMP)}Q${xy(polar(PUMP, 8, angle))} ${xy(polar(PUMP, 11, angle + 35))}`,
  );
  return group([circle(PUMP, 15, { fill: 'coolWash' }), path(vanes.join(''), { weight: 1.5 })]);
}

function coolingSystem(): Shape {
  return group([
    tube('M40 42H122Q134 42 134 54', 'warmWash'),
    tube('M40 140H84Q94 140 104 133', 'coolWash'),
    tube('M204 82H244', 'warmWash', 5),
    tube('M204 124H244', 'coolWash', 5),
    finnedCore([14, 35], 30, 114),
    rect([23, 29], 12, 6, { fill: 'soft', weight: 1.5 }),
    ...[78, 106].map((y) => ellipse([57, y], 4, 13, { fill: 'shade', weight: 1.5 })),
    rounded([53, 87], 16, 10, 3, { fill: 'soft', weight: 1.5 }),
    rounded([116, 70], 92, 76, 6, { fill: 'shade' }),
    label([166, 104], 'Engine', { size: 13 }),
    path('M120 80V62a14 12 0 0 1 28 0V80Z', { fill: 'warmWash' }),
    path('M121 63H147M128 63L131 57H137L140 63Z', { fill: 'soft', weight: 1.5 }),
    path('M129 64l10 3l-10 3l10 3l-10 3h10', { weight: 1.25 }),
    waterPump(),
    finnedCore([240, 76], 24, 54),
    arrow([104, 58], [74, 58]),
    arrow([66, 127], [92, 127], 'cool'),
  ]);
}

export const coolingFigures: FigureSet = {
  'cooling-numbered': () =>
    figure(
      'A cooling system. Part 1 is a round housing with vanes, where the lower hose enters the engine. Part 2 is a large finned unit at the front. Part 3 is in a small dome where the upper hose leaves the engine. Part 4 is a small finned unit behind the engine.',
      186,
      [
        coolingSystem(),
        callout([116, 171], [116, 143], '1'),
        callout([29, 171], [29, 143], '2'),
        callout([172, 32], [146, 57], '3'),
        callout([252, 46], [252, 82], '4'),
      ],
    ),
  'cooling-named': () =>
    figure(
      'Hot coolant leaves the top of the engine through the thermostat and flows to the radiator, which has a fan behind it. The water pump draws cooled coolant back through the lower hose. A smaller loop feeds the heater core.',
      184,
      [
        coolingSystem(),
        partName('Water pump', [116, 143], [116, 162], 'below'),
        partName('Radiator', [29, 143], [33, 162], 'below'),
        partName('Thermostat', [146, 57], [164, 32], 'above'),
        partName('Heater core', [252, 82], [238, 60], 'above'),
        partName('Fan', [58, 78], [78, 82], 'right'),
      ],
    ),
};
