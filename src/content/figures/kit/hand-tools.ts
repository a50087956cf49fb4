import type { Pen, Shape } from '@/types/figure';

import { circle, group, path, polar, polygon, rounded } from './shapes';
import { DETAIL, EDGED, GRIP, HOLE, STEEL, WOOD, repeat, teeth, thumbNut } from './tools';

export function ballPeenHammer(): Shape[] {
  return [
    path(
      'M22 56H62C90 57 104 60 130 58C170 55 210 52 258 53Q268 53 268 65T258 77' +
        'C210 78 170 75 130 72C104 70 90 73 62 74H22Z',
      WOOD,
    ),
    path('M150 63Q196 59 244 61M176 69Q214 71 254 69', DETAIL),
    path('M35 37A15 15 0 1 1 51 37Q49 43 57 47H29Q37 43 35 37Z', STEEL),
    path('M29 83Q39 89 31 96H55Q47 89 57 83Z', STEEL),
    path('M29 47H57Q61 48 61 54V76Q61 82 57 83H29Q25 82 25 76V54Q25 48 29 47Z', STEEL),
    path('M30 96H56L59 99V114L56 118H30L27 114V99Z', STEEL),
    path('M28 113H58M36 37H50M34 22Q35 16 41 14', DETAIL),
  ];
}

export function pipeWrench(): Shape[] {
  return [
    path(
      `M136 45V31${teeth([136, 31], [112, 31], 5, 2.5)}H42C22 31 11 41 12 57L16 84Q17 90 23 90` +
        `${teeth([30, 90], [35, 52], 7, 3.5)}Q36 45 43 45${teeth([112, 45], [136, 45], 5, 2.5)}Z`,
      { ...STEEL, weight: 1.75 },
    ),
    path(`M76 55${teeth([62, 55], [62, 89], 7, 3.5)}H76Z`, { ...STEEL, weight: 1.75 }),
    path(
      'M70 28Q70 23 75 23H89Q94 23 94 28V57H114V52H121C128 60 138 62 152 62L258 61' +
        'A11 11 0 0 1 258 83L126 83C104 83 94 91 72 91V56L70 52Z',
      GRIP,
    ),
    thumbNut([96, 21], 16, 34),
    rounded([122, 68], 122, 9, 4.5, DETAIL),
    circle([257, 72], 4.5, HOLE),
  ];
}

export function groovePliers(): Shape[] {
  const pen = { ...STEEL, weight: 1.75 };
  const channels = [
    repeat(6, (index) => path(`M${index * 7 - 36}-12q-5 8-2 17`, { weight: 1.4 })),
    rounded([-4, -4], 44, 9, 4.5, HOLE),
  ];
  return [
    path(
      'M12 54C10 34 22 14 42 12C54 11 64 17 74 25L126 68C136 76 146 80 160 82V93' +
        `C138 92 122 88 108 79L43 34${teeth([41, 34], [16, 57], 7, -2.4)}Z`,
      pen,
    ),
    group(channels, { at: [84, 49], turn: 38 }),
    path(
      `M33 75${teeth([31, 71], [56, 49], 7, -2.4)}C66 46 72 37 86 37C104 37 126 43 160 44V55` +
        'C134 55 114 54 100 58C86 64 62 82 33 75Z',
      pen,
    ),
    circle([84, 49], 6.5, HOLE),
    circle([84, 49], 2.5, EDGED),
    path('M150 42C190 42 228 42 264 47C273 49 272 60 263 60C226 56 190 57 150 57Z', GRIP),
    path('M153 79C190 85 226 88 262 88C271 89 271 100 262 101C224 102 188 100 151 94Z', GRIP),
  ];
}

/** A double-ended wrench, 190 long between its heads. The outline is drawn first, then filled over. */
function doubleEnded(head: string, turn: number): Shape[] {
  const body = (pen: Pen): Shape[] => [
    path('M13-8Q30-5 48-5H144Q162-5 179-7V7Q162 5 144 5H48Q30 5 13 8Z', pen),
    group([path(head, pen)], { turn }),
    group([path(head, pen)], { at: [190, 0], turn: turn + 180, scale: 0.9 }),
  ];
  return [...body({ weight: 3.5 }), ...body({ ...STEEL, stroke: 'none' })];
}

export function openEndWrench(): Shape[] {
  return doubleEnded('M-16-9C-8-21 12-20 19-9Q23 0 19 9C12 20-8 21-16 9H1Q10 0 1-9Z', 15);
}

export function flareNutWrench(): Shape[] {
  return doubleEnded('M-14.7-5.2A15.6 15.6 0 1 1-14.7 5.2H-9L0 10.4L9 5.2V-5.2L0-10.4L-9-5.2Z', 15);
}

export function boxEndWrench(): Shape[] {
  const opening = polygon(
    Array.from({ length: 24 }, (_, index) => polar([0, 0], index % 2 ? 8.6 : 10.4, index * 15)),
    { ...HOLE, weight: 1.25 },
  );
  return [
    ...doubleEnded('M-14.5 0A14.5 14.5 0 0 1 14.5 0A14.5 14.5 0 0 1-14.5 0Z', 0),
    opening,
    group([opening], { at: [190, 0], scale: 0.9 }),
  ];
}

export function adjustableWrench(): Shape[] {
  const pen = { ...STEEL, weight: 1.75 };
  const worm = [
    rounded([0, 0], 10, 16, 1.5, HOLE),
    repeat(3, (index) => path(`M0 ${3 + index * 4}l10 2`, { weight: 1.25 })),
  ];
  return [
    path('M4 7L-20 1C-19 9-11 17 0 19Z', pen),
    path(
      'M-16-14C-6-22 14-23 26-13C34-6 42-5 54-5L194-8A8.5 8.5 0 0 1 194 9L56 7' +
        'C42 7 34 10 26 16C18 22 6 23-2 21L5-8Z',
      pen,
    ),
    group(worm, { at: [12, -2], turn: 14 }),
    rounded([66, -1.5], 112, 4.5, 2.2, DETAIL),
    circle([193, 0.5], 4, HOLE),
  ];
}
