import type { Figure, FigureSet, Point, Shape } from '@/types/figure';

import { CEILING, ceiling, crate, floor, hangingLoad } from '../kit/loads';
import { dot } from '../kit/marks';
import { pulley, rope, ropeEnd, tackle, type Wheel } from '../kit/pulleys';
import { figure, label } from '../kit/shapes';
import { lineup } from './panels';

/** A load whose rope runs up from `top`, over fixed pulleys, to a hand at `hand`. */
function hoist(top: Point, wheels: Wheel[], hand: Point, load: string): Shape[] {
  return [
    ...wheels.map((wheel) => pulley(wheel)),
    rope([ropeEnd(top), ...wheels, ropeEnd(hand)], 'pulled'),
    crate([top[0], top[1] + 26], load),
  ];
}

function threeRigs(): Figure {
  const fixedAt = (x: number): Wheel => ({ center: [x, 40], radius: 11 });
  return figure(
    'Three rigs, each lifting 60 pounds. In X the rope runs from the load over one ceiling pulley. In Y it runs from the load over two ceiling pulleys. In Z it runs from the ceiling, under a pulley on the load, and over a ceiling pulley.',
    190,
    [
      ceiling(8, 272),
      ...lineup(
        [
          hoist([-14, 138], [fixedAt(-3)], [18, 86], '60 lb'),
          hoist([-26, 138], [fixedAt(-15), fixedAt(15)], [34, 86], '60 lb'),
          [tackle({ left: -22, strands: 2, pull: 'down', load: '60 lb', radius: 11 })],
        ],
        178,
        -16,
      ),
    ],
  );
}

function fourPulleys(): Figure {
  const radius = 16;
  const w: Wheel = { center: [72, 42], radius };
  const x: Wheel = { center: [104, 94], radius, counter: true };
  const y: Wheel = { center: [136, 42], radius };
  const z: Wheel = { center: [168, 144], radius, counter: true };
  return figure(
    'A rope tied to the floor runs over pulley W on the ceiling, under pulley X on the load, over pulley Y on the ceiling and under pulley Z on the floor, and is then pulled sideways.',
    188,
    [
      ceiling(36, 200),
      floor(174, 36, 200),
      pulley(w),
      pulley(x, 116),
      pulley(y),
      pulley(z, 174),
      rope([ropeEnd([56, 174]), w, x, y, z, ropeEnd([226, 160])], 'pulled'),
      dot([56, 174], 'cool'),
      hangingLoad([104, 116], 'Load'),
      label([40, 42], 'W'),
      label([104, 66], 'X'),
      label([166, 42], 'Y'),
      label([192, 128], 'Z'),
      label([236, 144], 'Pull', { color: 'warm' }),
    ],
  );
}

function twoRopes(): Figure {
  const radius = 16;
  const lower: Wheel = { center: [112, 124], radius, counter: true };
  const middle: Wheel = { center: [128, 72], radius, counter: true };
  const fixed: Wheel = { center: [160, 38], radius };
  return figure(
    'A 240-pound load hangs from a pulley. One rope runs from the ceiling, under that pulley, and up to the axle of a second pulley. Another rope runs from the ceiling, under the second pulley, over a ceiling pulley, and down to the pull.',
    188,
    [
      ceiling(70, 210),
      pulley(lower, 146),
      pulley(middle, 98),
      pulley(fixed),
      rope([ropeEnd([96, CEILING]), lower, ropeEnd([128, 98])]),
      rope([ropeEnd([112, CEILING]), middle, fixed, ropeEnd([194, 92])], 'pulled'),
      dot([96, CEILING], 'cool'),
      dot([112, CEILING], 'cool'),
      dot([128, 98], 'cool'),
      hangingLoad([112, 146], '240 lb'),
      label([204, 126], 'Pull', { color: 'warm' }),
    ],
  );
}

function tiedOff(): Figure {
  const wheel: Wheel = { center: [140, 62], radius: 22 };
  return figure(
    'A pulley hangs from the ceiling by a strap. A rope over it holds an 80-pound box in the air on one side and runs straight down to the floor, where it is tied, on the other.',
    186,
    [
      ceiling(90, 190),
      floor(172, 70, 210),
      pulley(wheel),
      rope([ropeEnd([118, 116]), wheel, ropeEnd([162, 172])]),
      dot([162, 172], 'cool'),
      crate([118, 142], '80 lb'),
      label([148, 26], 'Strap', { anchor: 'start' }),
    ],
  );
}

function equalWeights(): Figure {
  const wheel: Wheel = { center: [140, 54], radius: 30 };
  return figure(
    'A rope over a ceiling pulley has a 25-pound box on each end. Box X hangs higher than box Y.',
    182,
    [
      ceiling(90, 190),
      pulley(wheel),
      rope([ropeEnd([110, 98]), wheel, ropeEnd([170, 148])]),
      crate([110, 124], '25 lb'),
      crate([170, 174], '25 lb'),
      label([70, 111], 'X'),
      label([210, 161], 'Y'),
    ],
  );
}

export const pulleyFigures: FigureSet = {
  'pulley-three-rigs': threeRigs,
  'pulley-four-wheels': fourPulleys,
  'pulley-two-ropes': twoRopes,
  'pulley-tied-off': tiedOff,
  'pulley-equal-weights': equalWeights,
  'pulley-fixed': () =>
    figure(
      'A rope runs up from a 70-pound load, over one pulley on the ceiling, and down at a slant to the pull.',
      156,
      [
        ceiling(76, 186),
        ...hoist([108, 120], [{ center: [128, 48], radius: 20 }], [186, 92], '70 lb'),
        label([206, 124], 'Pull', { color: 'warm' }),
      ],
    ),
};
