import type { FigureSet, Shape } from '@/types/figure';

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
import { arrow, dot } from '../kit/marks';
import { figure, group, label } from '../kit/shapes';
import { battery, resistor, terminal } from '../kit/symbols';

const BRANCH_XS = [106, 162, RIGHT];

/** A battery with three resistors in parallel. */
function ladder(supply: string | undefined, names: string[]): Shape {
  return group([
    source(supply),
    rail(TOP),
    rail(BOTTOM),
    ...BRANCH_XS.map((x, index) => branch(x, resistor, names[index])),
    ...BRANCH_XS.slice(0, -1).map(junctions),
  ]);
}

export const resistorNetworkFigures: FigureSet = {
  'series-three': () =>
    figure(
      'A battery and resistors of 4, 6 and 12 ohms lie one after another around a single loop.',
      LOOP_HEIGHT,
      [
        source(),
        inLine(LEFT, 143, resistor, '4 Ω'),
        inLine(143, RIGHT, resistor, '6 Ω'),
        branch(RIGHT, resistor, '12 Ω'),
        rail(BOTTOM),
      ],
    ),
  'parallel-pair': () =>
    figure(
      'Two 30-ohm resistors each run from a wire that ends at terminal X to a wire that ends at terminal Y.',
      LOOP_HEIGHT,
      [
        rail(TOP),
        rail(BOTTOM),
        branch(146, resistor, '30 Ω'),
        junctions(146),
        branch(RIGHT, resistor, '30 Ω'),
        terminal([LEFT, TOP]),
        terminal([LEFT, BOTTOM]),
        label([LEFT - 16, TOP], 'X'),
        label([LEFT - 16, BOTTOM], 'Y'),
      ],
    ),
  'series-parallel': () =>
    figure(
      'From a battery, a wire passes through a 5-ohm resistor and then splits into two branches, of 6 ohms and 12 ohms, which rejoin and return to the battery.',
      LOOP_HEIGHT,
      [
        source(),
        inLine(LEFT, 160, resistor, '5 Ω'),
        rail(TOP, 160),
        branch(160, resistor, '6 Ω'),
        junctions(160),
        branch(RIGHT, resistor, '12 Ω'),
        rail(BOTTOM),
      ],
    ),
  'voltage-divider': () =>
    figure(
      'An 18-volt battery, a 2-ohm resistor and a 4-ohm resistor form a single loop.',
      LOOP_HEIGHT,
      [
        source('18 V'),
        inLine(LEFT, RIGHT, resistor, '2 Ω'),
        branch(RIGHT, resistor, '4 Ω'),
        rail(BOTTOM),
      ],
    ),
  'branch-currents': () =>
    figure(
      'A battery sends 11 amperes toward three side-by-side branches. The first carries 2 amperes, the second carries 5 amperes, and the third is resistor R.',
      LOOP_HEIGHT,
      [
        ladder(undefined, ['2 A', '5 A', 'R']),
        arrow([64, 31], [100, 31]),
        label([80, 16], '11 A'),
        arrow([122, 54], [122, 78]),
        arrow([178, 54], [178, 78]),
      ],
    ),
  'parallel-three': () =>
    figure(
      'Resistors of 6, 12 and 18 ohms are each connected straight across a 36-volt battery.',
      LOOP_HEIGHT,
      [ladder('36 V', ['6 Ω', '12 Ω', '18 Ω'])],
    ),
  'series-and-parallel': () =>
    figure(
      'On the left, a series circuit has two resistors in one loop. On the right, a parallel circuit has two resistors, each on its own branch across the battery.',
      160,
      [
        part([24, 14], [24, 110], battery),
        part([24, 14], [112, 14], resistor),
        part([112, 14], [112, 110], resistor),
        rail(110, 24, 112),
        label([68, 128], 'Series'),
        label([68, 146], 'Same current', { size: 13, color: 'cool' }),
        part([162, 14], [162, 110], battery),
        ...[214, 260].map((x) => part([x, 14], [x, 110], resistor)),
        ...[14, 110].flatMap((y) => [rail(y, 162, 260), dot([214, y])]),
        label([211, 128], 'Parallel'),
        label([211, 146], 'Same voltage', { size: 13, color: 'cool' }),
      ],
    ),
};
