import type { FigureSet } from '@/types/figure';

import {
  adjustableWrench,
  ballPeenHammer,
  boxEndWrench,
  flareNutWrench,
  groovePliers,
  openEndWrench,
  pipeWrench,
} from '../kit/hand-tools';
import { caption } from '../kit/marks';
import { figure, group } from '../kit/shapes';
import { numeral } from '../kit/tools';

const WRENCHES = [
  { name: 'Open-end', draw: openEndWrench },
  { name: 'Box-end', draw: boxEndWrench },
  { name: 'Flare-nut', draw: flareNutWrench },
  { name: 'Adjustable', draw: adjustableWrench },
];

export const handToolFigures: FigureSet = {
  'pipe-wrench': () =>
    figure(
      'A heavy, long-handled tool with two sharply toothed jaws. The outer jaw is shaped like a hook and is moved by a ridged nut.',
      112,
      pipeWrench(),
    ),
  'ball-peen-hammer': () =>
    figure(
      'A hammer with a wooden handle. Its steel head has a flat face at one end and a rounded knob at the other.',
      130,
      ballPeenHammer(),
    ),
  'groove-pliers': () =>
    figure(
      'Long-handled pliers with toothed jaws set at an angle. The pivot sits in a long slot next to a row of curved ridges.',
      116,
      groovePliers(),
    ),
  'numbered-wrenches': () =>
    figure(
      'Four wrenches. Wrench 1 has U-shaped ends. Wrench 2 has closed rings. Wrench 3 has six-sided rings, each with a narrow gap. Wrench 4 has one jaw that is moved by a thumb screw.',
      190,
      WRENCHES.map(({ draw }, index) =>
        group([numeral([-42, 0], index), ...draw()], { at: [60, 26 + index * 45] }),
      ),
    ),
  'wrench-family': () =>
    figure(
      'An open-end wrench with U-shaped jaws, a box-end wrench with closed rings, a flare-nut wrench with a gap in each ring, and an adjustable wrench with a movable jaw.',
      172,
      WRENCHES.flatMap(({ name, draw }, index) => [
        caption([42, 24 + index * 40], name),
        group(draw(), { at: [104, 24 + index * 40], scale: 0.82 }),
      ]),
    ),
};
