import type { FigureSet } from '@/types/figure';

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
import { figure, path } from '../kit/shapes';
import { battery, diode, fuse, lamp, meter, openSwitch, resistor } from '../kit/symbols';

const MIDDLE = (TOP + BOTTOM) / 2;

export const lampCircuitFigures: FigureSet = {
  'three-lamps': () =>
    figure(
      'A battery feeds two branches. One branch holds lamp 1. The other holds lamp 2 followed by lamp 3.',
      LOOP_HEIGHT,
      [
        source(),
        rail(TOP, LEFT, 132),
        branch(132, lamp, '1'),
        junctions(132),
        inLine(132, RIGHT, lamp, '2'),
        branch(RIGHT, lamp, '3'),
        rail(BOTTOM),
      ],
    ),
  'two-ammeters': () =>
    figure(
      'One loop runs from a battery through ammeter 1, a lamp, a second lamp and ammeter 2, and back to the battery.',
      182,
      [
        source(),
        inLine(LEFT, 150, meter('A'), 'Ammeter 1'),
        inLine(150, RIGHT, lamp),
        branch(RIGHT, lamp),
        rail(BOTTOM, 150),
        part([LEFT, BOTTOM], [150, BOTTOM], meter('A'), 'Ammeter 2', 'opposite'),
      ],
    ),
  'three-switches': () =>
    figure(
      'A wire from a battery splits into two branches, one with switch 1 and one with switch 2. They rejoin and lead through a lamp and then switch 3 back to the battery. All three switches are open.',
      LOOP_HEIGHT,
      [
        source(),
        inLine(LEFT, RIGHT, openSwitch, '1'),
        path(`M104 ${TOP}V90M182 ${TOP}V90`),
        part([104, 90], [182, 90], openSwitch, '2'),
        dot([104, TOP]),
        dot([182, TOP]),
        branch(RIGHT, lamp),
        part([LEFT, BOTTOM], [RIGHT, BOTTOM], openSwitch, '3'),
      ],
    ),
  'bypass-switch': () =>
    figure(
      'A battery, lamp 1 and lamp 2 form one loop. An open switch is connected from one side of lamp 2 to the other.',
      LOOP_HEIGHT,
      [
        source(),
        inLine(LEFT, 160, lamp, '1'),
        rail(TOP, 160),
        branch(160, lamp, '2', 'opposite'),
        junctions(160),
        branch(RIGHT, openSwitch),
        rail(BOTTOM),
      ],
    ),
  'paired-batteries': () =>
    figure(
      'Two 12-volt batteries have their positive ends joined to one side of a load and their negative ends joined to the other side.',
      LOOP_HEIGHT,
      [
        source('12 V'),
        rail(TOP),
        branch(134, battery, '12 V'),
        junctions(134),
        branch(RIGHT, resistor, 'Load'),
        rail(BOTTOM),
      ],
    ),
  'numbered-loop': () =>
    figure(
      'A loop of four symbols. Part 1 is a stack of long and short lines, part 2 an S-shaped curve, part 3 a hinged line with a gap, and part 4 a circle with a loop inside.',
      LOOP_HEIGHT,
      [
        source('1'),
        inLine(LEFT, 143, fuse, '2'),
        inLine(143, RIGHT, openSwitch, '3'),
        branch(RIGHT, lamp, '4'),
        rail(BOTTOM),
      ],
    ),
  'diode-lamps': () =>
    figure(
      'A battery’s positive end feeds the top wire of two branches, each with a diode above a lamp. The diode’s triangle points up toward the top wire in the branch of lamp 1, and down toward the lamp in the branch of lamp 2.',
      LOOP_HEIGHT,
      [
        source(),
        rail(TOP),
        rail(BOTTOM),
        junctions(146),
        part([146, MIDDLE], [146, TOP], diode),
        part([146, MIDDLE], [146, BOTTOM], lamp, '1'),
        part([RIGHT, TOP], [RIGHT, MIDDLE], diode),
        part([RIGHT, MIDDLE], [RIGHT, BOTTOM], lamp, '2'),
      ],
    ),
};
