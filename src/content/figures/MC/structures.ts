import type { FigureSet, Point, Shape } from '@/types/figure';

import { bar, loadedBeam, measuredBeam, onBeam, pin } from '../kit/levers';
import { CEILING, ceiling, crate, floor, hangingLoad } from '../kit/loads';
import { arrow, callout, dot, ground } from '../kit/marks';
import { circle, figure, label, path } from '../kit/shapes';
import { letter, lineup } from './panels';

type Member = readonly [from: Point, to: Point];

const { load, post } = onBeam;

function pinned(members: Member[], thickness: number): Shape[] {
  return [
    ...members.map(([from, to]) => bar(from, to, thickness)),
    ...members.flat().map((joint) => pin(joint, thickness * 0.7)),
  ];
}

function loop(corners: Point[]): Member[] {
  return corners.map((corner, index): Member => [corners.at(index - 1) ?? corner, corner]);
}

function frame(...braces: Member[]): Shape[] {
  return pinned(
    [
      ...braces,
      ...loop([
        [-23, 18],
        [23, 18],
        [23, 88],
        [-23, 88],
      ]),
    ],
    5,
  );
}

function cabinet(width: number, centerHeight: number): Shape[] {
  return [crate([0, 112], '', width, 96), circle([0, 112 - centerHeight], 4, { fill: 'ink' })];
}

function sling(spread: number, drop: number): Shape[] {
  const knot: Point = [0, CEILING + drop];
  return [
    path(`M${-spread} ${CEILING}l${spread} ${drop}l${spread} ${-drop}`, {
      stroke: 'cool',
      weight: 2.5,
    }),
    hangingLoad(knot, '40 lb'),
    dot(knot),
  ];
}

export const structureFigures: FigureSet = {
  'roof-truss': () =>
    figure(
      'A load presses on the peak of a triangular truss. The two sloping bars are in compression, and the bottom bar is in tension.',
      164,
      [
        floor(150),
        ...[40, 240].map((x) => bar([x, 126], [x, 150], 20, 'coolWash')),
        ...pinned(
          loop([
            [40, 122],
            [140, 56],
            [240, 122],
          ]),
          8,
        ),
        arrow([140, 22], [140, 48]),
        label([140, 12], 'Load', { color: 'warm' }),
        label([52, 68], 'Compression'),
        label([228, 68], 'Compression'),
        label([140, 106], 'Tension'),
      ],
    ),
  'beam-off-center': () =>
    figure(
      'A beam rests on post X at its left end and post Y at its right end. An engine sits on the beam close to Y.',
      112,
      [
        floor(94),
        ...loadedBeam([
          [0, post('X')],
          [4, load('Engine', 60)],
          [5, post('Y')],
        ]),
      ],
    ),
  'beam-shares': () =>
    figure(
      'A beam rests on posts X and Y. A 400-pound load sits between them, 3 feet from X and 9 feet from Y.',
      130,
      measuredBeam([
        [0, post('X')],
        [3, load('400 lb')],
        [12, post('Y')],
      ]),
    ),
  'four-frames': () =>
    figure(
      'Four rectangular frames with pinned joints. W has an extra bar from corner to corner, X an extra level bar, Y an extra upright bar, and Z no extra bar.',
      124,
      lineup(
        [
          frame([
            [-23, 88],
            [23, 18],
          ]),
          frame([
            [-23, 53],
            [23, 53],
          ]),
          frame([
            [0, 18],
            [0, 88],
          ]),
          frame(),
        ],
        110,
      ),
    ),
  'four-cabinets': () =>
    figure(
      'Four cabinets of equal height, each with a dot. W is wide with a high dot, X is narrow with a low dot, Y is wide with a low dot, and Z is narrow with a high dot.',
      146,
      [
        floor(112),
        ...lineup([cabinet(58, 74), cabinet(28, 22), cabinet(58, 22), cabinet(28, 74)], 134),
      ],
    ),
  'three-slings': () =>
    figure(
      'Three 40-pound signs each hang from two cables that form a V. The V is wide and nearly flat in X, narrow and steep in Y, and in between in Z.',
      150,
      [ceiling(4, 276), ...lineup([sling(42, 14), sling(14, 72), sling(34, 44)], 137)],
    ),
  'wall-bracket': () =>
    figure(
      'Level bar X sticks out from a wall. Bar Y slants up from lower on the wall to the outer end of X. A load hangs from the joint where they meet.',
      160,
      [
        ground([64, 10], [64, 152]),
        path('M210 32V72', { weight: 3 }),
        hangingLoad([210, 72], 'Load'),
        ...pinned(
          [
            [
              [70, 32],
              [210, 32],
            ],
            [
              [70, 132],
              [210, 32],
            ],
          ],
          8,
        ),
        label([136, 16], 'X'),
        label([142, 102], 'Y'),
      ],
    ),
  'beam-from-wall': () =>
    figure(
      'A beam is fixed in a wall at its left end and carries a load at its free right end. W is next to the wall, X and Y are farther out, and Z is under the load.',
      124,
      [
        bar([26, 58], [264, 58], 14),
        ground([26, 12], [26, 114]),
        crate([238, 51], 'Load'),
        ...[34, 104, 170, 238].map((x, index) =>
          callout([Math.max(x, 46), 98], [x, 58], letter(index)),
        ),
      ],
    ),
};
