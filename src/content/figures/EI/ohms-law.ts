import type { FigureSet, Point, Shape } from '@/types/figure';

import {
  BOTTOM,
  branch,
  inLine,
  junctions,
  LEFT,
  LOOP_HEIGHT,
  rail,
  RIGHT,
  source,
  TOP,
} from '../kit/circuits';
import { arrow, dot } from '../kit/marks';
import { figure, group, label, line, path } from '../kit/shapes';
import { meter, resistor } from '../kit/symbols';

const GRID_STEPS = [0, 1, 2, 3, 4];

function gridPoint(step: number): Point {
  return [60 + step * 46, 144 - step * 28];
}

function gridLines(step: number): Shape {
  const [x, y] = gridPoint(step);
  return group([
    path(`M${x} 144V32M60 ${y}H244`, step === 0 ? {} : { stroke: 'soft', weight: 0.75 }),
    label([x, 157], `${step * 2}`, { size: 13 }),
    label([52, y], `${step / 10}`, { size: 13, anchor: 'end' }),
  ]);
}

/** A memory aid in which the top quantity is the product of the two below it. */
function formulaTriangle(x: number, top: string, left: string, right: string): Shape {
  return group([
    path(`M${x} 10l62 104h-124Z`, { fill: 'coolWash' }),
    path(`M${x - 35} 70h70M${x} 70v44`),
    label([x, 50], top, { size: 20 }),
    label([x - 24, 93], left, { size: 20 }),
    label([x + 24, 93], right, { size: 20 }),
    label([x, 132], `${top} = ${left} × ${right}`),
  ]);
}

export const ohmsLawFigures: FigureSet = {
  'find-current': () =>
    figure('A 24-volt battery is connected to one 6-ohm resistor.', LOOP_HEIGHT, [
      source('24 V'),
      rail(TOP),
      arrow([120, 28], [166, 28]),
      branch(RIGHT, resistor, '6 Ω'),
      rail(BOTTOM),
    ]),
  'find-resistance': () =>
    figure(
      'A battery feeds resistor R. An ammeter in the loop reads 3 amperes, and a voltmeter across R reads 15 volts.',
      LOOP_HEIGHT,
      [
        group(
          [
            source(),
            inLine(LEFT, 160, meter('A'), '3 A'),
            rail(TOP, 160),
            branch(160, resistor, 'R', 'opposite'),
            junctions(160),
            branch(RIGHT, meter('V'), '15 V'),
            rail(BOTTOM),
          ],
          { at: [-20, 0] },
        ),
      ],
    ),
  'find-power': () =>
    figure(
      'An unmarked battery, an ammeter that reads 2 amperes and a 10-ohm resistor form one loop.',
      LOOP_HEIGHT,
      [
        source(),
        inLine(LEFT, RIGHT, meter('A'), '2 A'),
        branch(RIGHT, resistor, '10 Ω'),
        rail(BOTTOM),
      ],
    ),
  'current-graph': () =>
    figure(
      'A graph of current against voltage. A straight line rises from zero through 0.2 ampere at 4 volts to 0.4 ampere at 8 volts.',
      188,
      [
        ...GRID_STEPS.map(gridLines),
        line(GRID_STEPS.map(gridPoint), { stroke: 'cool', weight: 2.5 }),
        ...GRID_STEPS.map((step) => dot(gridPoint(step), 'cool')),
        label([14, 13], 'Current (amperes)', { anchor: 'start', size: 13 }),
        label([152, 176], 'Voltage (volts)', { size: 13 }),
      ],
    ),
  'formula-triangles': () =>
    figure(
      'Two triangles. The first has V above I and R, for voltage equals current times resistance. The second has P above V and I, for power equals voltage times current.',
      146,
      [formulaTriangle(72, 'V', 'I', 'R'), formulaTriangle(208, 'P', 'V', 'I')],
    ),
};
