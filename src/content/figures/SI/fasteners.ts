import type { FigureSet } from '@/types/figure';

import {
  type Drive,
  carriageBolt,
  castleNut,
  lagScrew,
  machineScrew,
  screwHead,
  woodScrew,
} from '../kit/hardware';
import { caption } from '../kit/marks';
import { figure, group } from '../kit/shapes';
import { numeral } from '../kit/tools';

const DRIVES: Drive[] = ['star', 'hex', 'phillips', 'square'];

const FASTENERS = [
  { name: 'Wood', kind: 'screw', draw: woodScrew },
  { name: 'Machine', kind: 'screw', draw: machineScrew },
  { name: 'Lag', kind: 'screw', draw: lagScrew },
  { name: 'Carriage', kind: 'bolt', draw: carriageBolt },
];

export const fastenerFigures: FigureSet = {
  'screw-drives': () =>
    figure(
      'Four screw heads from above. The recess in screw 1 is a six-pointed star, in screw 2 a hexagon, in screw 3 a cross and in screw 4 a square.',
      104,
      DRIVES.map((drive, index) =>
        group([...screwHead(drive), numeral([0, 45], index)], { at: [41 + index * 66, 42] }),
      ),
    ),
  'carriage-bolt': () =>
    figure(
      'A fastener with a smooth, domed head and a short square section just under the head. Its threaded end is blunt.',
      100,
      [group(carriageBolt(), { at: [70, 50], turn: -90, scale: 1.65 })],
    ),
  'castle-nut': () =>
    figure(
      'A six-sided nut with slots cut around its raised top, on a threaded shaft. A hole through the shaft lines up with one slot.',
      146,
      [group(castleNut(), { at: [140, 68] })],
    ),
  'screws-and-bolts': () =>
    figure(
      'A pointed wood screw with a flat head, a blunt machine screw with a round head, a heavy pointed lag screw with a hex head, and a carriage bolt with a domed head and a square neck.',
      168,
      FASTENERS.map(({ name, kind, draw }, index) =>
        group([...draw(), caption([0, 113], name), caption([0, 129], kind)], {
          at: [38 + index * 67, 24],
        }),
      ),
    ),
};
