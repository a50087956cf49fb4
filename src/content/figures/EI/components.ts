import type { FigureSet, Shape } from '@/types/figure';

import { part, specimen } from '../kit/circuits';
import { figure, group, label, path } from '../kit/shapes';
import {
  battery,
  capacitor,
  type CircuitSymbol,
  diode,
  earthGround,
  fuse,
  inductor,
  lamp,
  led,
  openSwitch,
  pointer,
  resistor,
  terminal,
  transistor,
} from '../kit/symbols';

function numberedSymbol(symbol: CircuitSymbol, index: number): Shape {
  const [x, y] = [74 + (index % 2) * 132, 32 + Math.floor(index / 2) * 82];
  return group([specimen([x, y], symbol, 1.4), label([x, y + 35], `${index + 1}`, { size: 16 })]);
}

function symbolChart(): Shape[] {
  const small = (symbol: CircuitSymbol): Shape => part([-26, 0], [26, 0], symbol);
  const entries: [name: string, drawing: Shape][] = [
    ['Battery', small(battery)],
    ['Resistor', small(resistor)],
    ['Capacitor', small(capacitor)],
    ['Inductor', small(inductor(4))],
    ['Switch', small(openSwitch)],
    ['Fuse', small(fuse)],
    ['Lamp', small(lamp)],
    ['Ground', earthGround],
    ['Diode', small(diode)],
    ['LED', small(led)],
    ['Transistor', group([transistor], { at: [0, -4], scale: 0.8 })],
    ['Rheostat', group([small(resistor), pointer([15, -17], -48, 43)])],
  ];
  return entries.map(([name, drawing], index) =>
    group([drawing, label([0, 27], name, { size: 13, color: 'cool' })], {
      at: [36 + (index % 4) * 69, 21 + Math.floor(index / 4) * 65],
    }),
  );
}

export const componentFigures: FigureSet = {
  'zigzag-symbol': () =>
    figure('A sharp zigzag line with a lead at each end.', 90, [specimen([140, 45], resistor, 2)]),
  'four-symbols': () =>
    figure(
      'Four symbols. 1 is long and short lines in turn. 2 is a row of loops. 3 is a triangle against a bar. 4 is two equal lines with a gap between them.',
      164,
      [battery, inductor(4), diode, capacitor].map(numberedSymbol),
    ),
  'stacked-bars-symbol': () =>
    figure('A wire runs down to three level lines, each shorter than the one above it.', 100, [
      group([earthGround], { at: [140, 52], scale: 2 }),
    ]),
  'outward-arrows-symbol': () =>
    figure(
      'A symbol with two leads: a triangle against a bar, with two small arrows pointing away from it.',
      104,
      [specimen([140, 68], led, 2)],
    ),
  'transistor-leads': () =>
    figure(
      'A circle with a bar inside and three leads. One meets the bar squarely, and two slant away from it. Lead X is the slanted one that carries an arrowhead.',
      144,
      [
        group([transistor], { at: [144, 64], scale: 2 }),
        label([160, 131], 'X', { size: 16, color: 'cool' }),
      ],
    ),
  'two-way-switch': () =>
    figure(
      'A switch with one blade, hinged at a terminal on the left. The blade rests on the upper of two terminals on the right and can swing to the lower one.',
      110,
      [
        group(
          [
            path('M-46 0H-20L18 -11M20 -14H46M20 14H46'),
            terminal([-20, 0]),
            terminal([20, -14]),
            terminal([20, 14]),
          ],
          { at: [140, 55], scale: 1.8 },
        ),
      ],
    ),
  'wiper-symbol': () =>
    figure(
      'A zigzag line with a lead at each end. A third lead ends in an arrow that touches the middle of the zigzag.',
      112,
      [group([specimen([0, 0], resistor), pointer([-3, -9], 90, 22)], { at: [140, 80], scale: 2 })],
    ),
  'symbol-chart': () =>
    figure(
      'Twelve symbols. Battery: long and short lines. Resistor: a zigzag. Capacitor: two equal lines. Inductor: loops. Switch: a hinged line. Fuse: an S curve. Lamp: a loop in a circle. Ground: shrinking lines. Diode: a triangle and bar. LED: a diode with outward arrows. Transistor: a circle with three leads. Rheostat: a zigzag crossed by an arrow.',
      190,
      symbolChart(),
    ),
};
