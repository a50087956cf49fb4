import type { Shape } from '@/types/figure';

import { circle, group, path, rect, rounded } from './shapes';
import { DETAIL, EDGED, GRIP, HOLE, STEEL, WOOD, teeth, thumbNut } from './tools';

export function hacksaw(): Shape[] {
  return [
    path(`M36 82H204${teeth([204, 90], [36, 90], 44, 2.4, 0.8)}Z`, { ...EDGED, weight: 1.1 }),
    rect([6, 83], 38, 6, EDGED),
    path('M26 82H22C20 72 13 68 11 72S14 81 17 83V89C14 91 9 96 11 100S20 100 22 90H26Z', EDGED),
    path('M26 94V50Q26 24 52 24H212V33H53Q35 33 35 51V94Z', STEEL),
    rect([122, 22], 90, 13, STEEL),
    circle([132, 28.5], 2, HOLE),
    rect([196, 83], 16, 6, EDGED),
    path(
      'M208 19H230C243 19 249 26 253 39L269 86C273 98 266 104 256 104H230C214 104 208 98 208 88Z' +
        'M219 45C219 36 230 35 233 43L246 82C248 90 244 93 239 93H229C222 93 219 89 219 83Z',
      GRIP,
    ),
  ];
}

export function copingSaw(): Shape[] {
  return [
    path(`M34 117H156${teeth([156, 120], [34, 120], 32, 2.2, 0.2)}Z`, { ...EDGED, weight: 1 }),
    path('M34 118L37 105M156 118L153 105', { weight: 2.5 }),
    rounded([13, 115], 27, 7, 2, EDGED),
    rounded([150, 115], 28, 7, 2, EDGED),
    path(
      'M20 126V38Q20 14 44 14H146Q170 14 170 38V126H164V39Q164 20 145 20H45Q26 20 26 39V126Z',
      STEEL,
    ),
    path(
      'M186 111C194 107 198 112 206 111C222 109 236 104 252 105C274 106 274 131 252 132' +
        'C236 133 222 128 206 126C198 125 194 130 186 126Z',
      WOOD,
    ),
    rounded([174, 111], 13, 15, 2, STEEL),
    path('M222 116Q240 112 256 114M218 122Q236 124 250 123', DETAIL),
  ];
}

function sawHandle(): Shape {
  return group([
    path(
      'M4 8C14 2 28 4 36 8C46 8 54 4 60-2C64 2 60 8 56 12C66 22 68 36 66 44C70 46 73 50 72 54' +
        'C62 50 54 56 42 54C32 53 30 44 20 44H8C-6 40-8 16 4 8Z' +
        'M33 21C35 15 43 16 46 21C51 28 53 35 52 40C50 46 43 45 40 40C35 34 32 27 33 21Z',
      WOOD,
    ),
    circle([10, 16], 2.3, EDGED),
    circle([9, 34], 2.3, EDGED),
    circle([20, 26], 2.3, EDGED),
  ]);
}

export function handsaw(): Shape[] {
  return [
    path(`M10 34L214 6${teeth([214, 54], [10, 52], 34, 4, 0.8)}Z`, EDGED),
    group([sawHandle()], { at: [198, 2] }),
  ];
}

export function backsaw(): Shape[] {
  return [
    path(`M36 10H190${teeth([190, 56], [36, 56], 36, 2.8, 0.8)}Z`, EDGED),
    rounded([34, 6], 156, 9, 2, GRIP),
    group([sawHandle()], { at: [176, 0], turn: -6 }),
  ];
}

export function benchPlane(): Shape[] {
  const cutter = [
    path('M10 3H84V10L44 40Z', GRIP),
    path('M80 6H124L130 10', { weight: 2.5 }),
    rect([0, -2], 122, 4, EDGED),
    path('M10-2C18-14 40-11 56-12C70-13 80-16 88-13V-2Z', STEEL),
    path('M82-13C90-19 98-12 110-11Q114-8 109-6L88-5Z', EDGED),
    rounded([48, -17], 9, 5, 2, EDGED),
  ];
  return [
    path('M36 116C42 108 42 102 38 96C24 84 32 68 47 68S70 84 56 96C52 102 52 108 58 116Z', WOOD),
    path(
      'M184 116V110C198 109 208 107 208 96C208 82 196 72 192 58C189 48 196 43 206 43' +
        'C216 43 228 45 236 50C236 55 228 55 222 57C218 62 226 72 231 84C236 96 235 106 246 111V116Z',
      WOOD,
    ),
    path('M146 94H178', { weight: 3 }),
    thumbNut([165, 83], 8, 22),
    group(cutter, { at: [88, 121], turn: -47 }),
    path(
      'M12 126V119Q12 115 18 115H58C82 115 88 86 114 86C138 86 144 112 178 115H262Q268 115 268 120V126Z',
      STEEL,
    ),
  ];
}
