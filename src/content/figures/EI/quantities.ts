import type { FigureSet, Point, Shape } from '@/types/figure';

import {
  BOTTOM,
  branch,
  inLine,
  junctions,
  LEFT,
  LOOP_HEIGHT,
  part,
  rail,
  RIGHT,
  source,
  TOP,
} from '../kit/circuits';
import { dot } from '../kit/marks';
import { arc, circle, figure, group, label, line, path, polar, rect } from '../kit/shapes';
import { lamp, meter, openSwitch, resistor } from '../kit/symbols';

const PIVOT: Point = [140, 162];
const SCALE_RADIUS = 118;

function markAngle(mark: number): number {
  return -140 + mark * 10;
}

function scaleMark(mark: number): Shape {
  const at = (offset: number): Point => polar(PIVOT, SCALE_RADIUS + offset, markAngle(mark));
  if (mark % 2 === 1) return line([at(0), at(7)], { weight: 1.5 });
  return group([
    line([at(-5), at(10)]),
    label(at(22), `${mark * 5}`),
    label(at(-17), `${mark}`, { color: 'cool' }),
  ]);
}

export const quantityFigures: FigureSet = {
  'meter-positions': () =>
    figure(
      'A battery lights a lamp. Meter 1 is in the wire from the battery to the lamp. Meter 2 has one lead on each side of the lamp.',
      LOOP_HEIGHT,
      [
        source(),
        inLine(LEFT, 160, meter('1')),
        rail(TOP, 160),
        branch(160, lamp, 'Lamp', 'opposite'),
        junctions(160),
        branch(RIGHT, meter('2')),
        rail(BOTTOM),
      ],
    ),
  'meter-scale': () =>
    figure(
      'A meter dial with an upper scale from 0 to 50 and a lower scale from 0 to 10. The needle is on the one small mark between 30 and 40 on the upper scale, which is between 6 and 8 on the lower.',
      182,
      [
        rect([10, 6], 260, 170, { stroke: 'soft' }),
        arc(PIVOT, SCALE_RADIUS, markAngle(0), markAngle(10)),
        ...Array.from({ length: 11 }, (_, mark) => scaleMark(mark)),
        label([92, 148], 'DC volts', { color: 'soft' }),
        line([PIVOT, polar(PIVOT, SCALE_RADIUS - 2, markAngle(7))], {
          stroke: 'warm',
          weight: 2.5,
        }),
        circle(PIVOT, 6, { fill: 'shade' }),
      ],
    ),
  'open-switch-meter': () =>
    figure(
      'A 9-volt battery, an open switch and a lamp form one loop. A voltmeter has one lead on each side of the switch.',
      LOOP_HEIGHT,
      [
        source('9 V'),
        inLine(LEFT, RIGHT, openSwitch),
        path(`M104 ${TOP}V84M182 ${TOP}V84`),
        part([104, 84], [182, 84], meter('V')),
        dot([104, TOP]),
        dot([182, TOP]),
        branch(RIGHT, lamp),
        rail(BOTTOM),
      ],
    ),
  'meter-connections': () =>
    figure(
      'A battery and a resistor, with an ammeter in series in the loop and a voltmeter connected across the resistor.',
      172,
      [
        source(),
        inLine(LEFT, 160, meter('A'), 'Ammeter: in the path'),
        rail(TOP, 160),
        branch(160, resistor, 'Load', 'opposite'),
        junctions(160),
        branch(RIGHT, meter('V')),
        rail(BOTTOM),
        label([272, 159], 'Voltmeter: across the load', { anchor: 'end' }),
      ],
    ),
};
