import type { FigureSet, Point, Shape } from '@/types/figure';

import { bar, fulcrum, pin } from '../kit/levers';
import { floor } from '../kit/loads';
import { arrow, callout } from '../kit/marks';
import { circle, figure, group, label, path, polar } from '../kit/shapes';
import { letter } from './panels';

const RIVET: Point = [102, 80];
const OPENING = 13;

/** One blade of a pair of snips with its handle. `side` is 1 for the upper blade, −1 for the lower. */
function snipHalf(side: number): Shape {
  return group(
    [
      path(
        `M-84 0Q-56 ${-24 * side} 0 ${-14 * side}L32 ${-4 * side}H50V${4 * side}H26Q0 ${18 * side} -14 0Z`,
        { fill: 'shade' },
      ),
      path('M44 -6H158a6 6 0 0 1 0 12H44Z', { fill: 'warmWash' }),
    ],
    { at: RIVET, turn: OPENING * side },
  );
}

export const leverToolFigures: FigureSet = {
  'pry-bar': () =>
    figure(
      'A long bar rests on a fulcrum with its short end under a rock. Points W, X, Y and Z run in order from the free end of the bar toward the fulcrum.',
      156,
      [
        floor(142),
        fulcrum([188, 123], 19),
        bar([20, 60], [236, 135], 7),
        path('M214 123L207 102L222 82L250 78L269 100L267 142H247L238 131Z', { fill: 'warmWash' }),
        label([239, 106], 'Rock'),
        ...[26, 70, 114, 158].map((x, index) =>
          group([arrow([0, -32], [0, -6]), label([0, -43], letter(index))], {
            at: [x, 60 + ((x - 20) * 75) / 216],
          }),
        ),
      ],
    ),
  wheelbarrow: () =>
    figure(
      'A loaded wheelbarrow from the side. W marks the axle of the wheel, X the load in the tray, Y the foot of the leg, and Z the handle grip.',
      170,
      [
        floor(156),
        circle([66, 131], 24, { fill: 'shade' }),
        circle([66, 131], 16, { fill: 'paper', weight: 1.5 }),
        path('M142 110L176 154L184 98', { weight: 4 }),
        path('M78 60Q122 14 176 60Z', { fill: 'warmWash' }),
        path('M56 58H196L180 95L104 117Z', { fill: 'coolWash' }),
        bar([66, 131], [240, 81], 7),
        bar([228, 84.5], [260, 75.3], 10, 'warmWash'),
        pin([66, 131], 6),
        callout([22, 96], [66, 131], 'W'),
        callout([170, 18], [130, 49], 'X'),
        callout([218, 134], [176, 153], 'Y'),
        callout([246, 38], [246, 79], 'Z'),
      ],
    ),
  snips: () =>
    figure(
      'Open snips. On the blades, W is near the tips and X is near the pivot. On the handles, Y is near the pivot and Z is near the ends.',
      136,
      [
        snipHalf(-1),
        snipHalf(1),
        pin(RIVET, 4),
        callout([24, 20], polar(RIVET, -74, OPENING), 'W'),
        callout([76, 20], polar(RIVET, -26, OPENING), 'X'),
        callout([154, 20], polar(RIVET, 54, -OPENING), 'Y'),
        callout([222, 20], polar(RIVET, 152, -OPENING), 'Z'),
      ],
    ),
};
