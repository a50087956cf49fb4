import type { FigureSet, Shape } from '@/types/figure';

import { bar, fulcrum, measuredBeam, onBeam, pin } from '../kit/levers';
import { crate } from '../kit/loads';
import { arrow } from '../kit/marks';
import { figure, group, label } from '../kit/shapes';
import { quartet } from './panels';

const { lift, load, pivot, push } = onBeam;

function leverClass(name: string, pivotX: number, loadX: number, effortX: number): Shape[] {
  const pushesDown = pivotX > loadX;
  // An effort in the middle would lift the bar off a fulcrum that it only rested on.
  const hinged = effortX < loadX;
  return [
    label([8, 0], name, { anchor: 'start' }),
    bar([76, 0], [266, 0], 6),
    hinged ? group([fulcrum([pivotX, 0], 17), pin([pivotX, 0], 4)]) : fulcrum([pivotX, 3], 14),
    crate([loadX, -3], 'Load', 44, 22),
    pushesDown ? arrow([effortX, -30], [effortX, -5]) : arrow([effortX, -4], [effortX, -30]),
    label([effortX - 9, -18], 'Effort', { anchor: 'end', color: 'warm' }),
  ];
}

export const leverFigures: FigureSet = {
  'lever-classes': () =>
    figure(
      'Three levers. First class has the fulcrum in the middle, second class has the load in the middle, and third class has the effort in the middle.',
      184,
      [
        group(leverClass('1st class', 160, 98, 260), { at: [0, 38] }),
        group(leverClass('2nd class', 86, 160, 260), { at: [0, 98] }),
        group(leverClass('3rd class', 86, 244, 160), { at: [0, 158] }),
      ],
    ),
  'lever-four-fulcrums': () =>
    figure(
      'Four equal levers, each with a load at the left end and a push at the right. The fulcrum is at the middle in W, very near the push in X, a little left of the middle in Y, and very near the load in Z.',
      170,
      quartet(
        [0, 30, -15, -32].map((x) => [
          bar([-56, 4], [56, 4], 6),
          fulcrum([x, 7], 16),
          crate([-46, 1], '', 20, 20),
          arrow([46, -26], [46, -1]),
        ]),
      ),
    ),
  'lever-two-boxes': () =>
    figure(
      'A level plank on a fulcrum at its middle. Box X is at the left end. Box Y is on the right, about halfway between the fulcrum and the end.',
      104,
      [
        bar([16, 62], [264, 62]),
        fulcrum([140, 66]),
        crate([38, 58], 'X', 40, 34),
        crate([191, 58], 'Y', 40, 34),
      ],
    ),
  'lever-push': () =>
    figure(
      'A lever with a 120-pound load 2 feet to the left of the fulcrum and a downward push 6 feet to the right of it.',
      130,
      measuredBeam([
        [0, load('120 lb')],
        [2, pivot()],
        [8, push('Push')],
      ]),
    ),
  'lever-unknown-arm': () =>
    figure(
      'A lever with a 45-pound box 4 feet to the left of the fulcrum and a 20-pound box an unknown distance to the right.',
      130,
      measuredBeam(
        [
          [0, load('45 lb')],
          [4, pivot()],
          [13, load('20 lb')],
        ],
        1,
      ),
    ),
  'lever-travel': () =>
    figure(
      'A lever pushed down 9 feet to the left of the fulcrum, with a load 3 feet to the right of the fulcrum.',
      130,
      measuredBeam([
        [0, push('Push')],
        [9, pivot()],
        [12, load('Load')],
      ]),
    ),
  'lever-load-between': () =>
    figure(
      'A plank with its fulcrum at the left end. A 150-pound load is 2 feet from the fulcrum, and an upward lift is 3 feet beyond the load.',
      130,
      measuredBeam([
        [0, pivot()],
        [2, load('150 lb')],
        [5, lift('Lift')],
      ]),
    ),
  'lever-effort-between': () =>
    figure(
      'A boom hinged at its left end. A cable pulls straight up 2 feet from the hinge, and a 50-pound load is 6 feet beyond the cable.',
      130,
      measuredBeam([
        [0, group([fulcrum([0, 0], 26), pin([0, 0]), label([0, -18], 'Hinge')])],
        [2, lift('Cable')],
        [8, load('50 lb')],
      ]),
    ),
  'lever-three-boxes': () =>
    figure(
      'From left to right on a beam: a 20-pound box, a gap of 3 feet, a 40-pound box, a gap of 2 feet, the fulcrum, a gap of 4 feet, and box X.',
      130,
      measuredBeam([
        [0, load('20 lb')],
        [3, load('40 lb')],
        [5, pivot()],
        [9, load('X')],
      ]),
    ),
};
