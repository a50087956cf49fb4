import type { FigureSet, Pen, Shape } from '@/types/figure';

import { arrow, callout, caption } from '../kit/marks';
import { figure, group, path, rect } from '../kit/shapes';
import { DETAIL, GRIP, STEEL, WOOD } from '../kit/tools';

const LUMBER: Pen = { ...WOOD, weight: 1.5 };
const BEAD: Pen = { fill: 'warm', stroke: 'warm', weight: 1 };

const WOOD_JOINTS = [
  { name: 'Butt', first: 'M0 0H16V52H0Z', second: 'M16 0H64V16H16Z' },
  { name: 'Miter', first: 'M0 0L16 16V52H0Z', second: 'M0 0H64V16H16Z' },
  { name: 'Rabbet', first: 'M0 0H8V16H18V52H0Z', second: 'M8 0H64V16H8Z' },
  { name: 'Dado', first: 'M0 0H18V18H9V34H18V52H0Z', second: 'M9 18H64V34H9Z' },
  {
    name: 'Mortise\nand tenon',
    first: 'M0 0H24V21H6V31H24V52H0Z',
    second: 'M24 13H64V39H24V31H6V21H24Z',
  },
  { name: 'Half lap', first: 'M-4 16H18V26H46V36H-4Z', second: 'M18 16H68V36H46V26H18Z' },
];

function drawerCorner(): Shape[] {
  return [
    path('M176 52L246 14V118L176 156Z', GRIP),
    path('M150 52L220 14H246L176 52Z', GRIP),
    rect([150, 52], 26, 104, GRIP),
    path('M30 52L48 42H168.4L150 52Z', WOOD),
    path(
      'M30 52H150V68L176 62V85L150 79V98.5L176 92.5V115.5L150 109.5V129L176 123V146L150 140V156H30Z',
      WOOD,
    ),
    path('M42 72Q80 67 132 73M52 102Q92 108 138 103M40 136Q84 130 126 137', DETAIL),
    path('M188 70Q210 55 236 44M190 100Q212 91 234 76M188 130Q210 115 236 104', DETAIL),
  ];
}

function channeledBoard(): Shape[] {
  return [
    path('M106 106L156 56H186L136 106Z', WOOD),
    path('M106 92L156 42V56L106 106Z', STEEL),
    path('M14 92L64 42H156L106 92Z', WOOD),
    path('M136 92L186 42H266L216 92Z', WOOD),
    path('M216 92L266 42V72L216 122Z', WOOD),
    path('M14 92H106V106H136V92H216V122H14Z', WOOD),
    path(
      'M64 54Q98 50 134 55M52 67Q84 71 120 66M38 81Q70 77 106 81M184 54Q212 51 242 55' +
        'M170 67Q200 71 230 66M158 81Q186 77 216 81M26 108Q58 104 94 110M148 110Q176 113 206 107',
      DETAIL,
    ),
    arrow([172, 12], [154, 68]),
  ];
}

function framedWall(): Shape[] {
  return [
    ...[34, 68, 95, 178, 205, 239].map((x) => rect([x, 26], 7, 144, LUMBER)),
    ...[102, 171].map((x) => rect([x, 64], 7, 106, LUMBER)),
    ...[109, 136.5, 164].map((x) => rect([x, 131], 7, 39, LUMBER)),
    ...[102, 136.5, 171].map((x) => rect([x, 26], 7, 20, LUMBER)),
    rect([102, 46], 76, 18, LUMBER),
    rect([109, 124], 62, 7, LUMBER),
    ...[12, 19, 170].map((y) => rect([34, y], 212, 7, LUMBER)),
  ];
}

export const jointFigures: FigureSet = {
  'dovetail-joint': () =>
    figure(
      'Two boards meet at a corner. Three fingers on one board widen toward their tips and fit matching sockets in the other.',
      170,
      drawerCorner(),
    ),
  'dado-cut': () =>
    figure(
      'An arrow points to a flat-bottomed channel with two square walls. It runs across the grain, from edge to edge, near the middle of a board.',
      136,
      channeledBoard(),
    ),
  'framed-wall': () =>
    figure(
      'Wall framing around a window. Part 1 is a thin piece across the bottom of the opening. Part 2 is a deep piece across the top of the opening. Part 3 is a full-height upright. Part 4 runs along the top of the whole wall.',
      188,
      [
        ...framedWall(),
        callout([126, 82], [126, 55], '2'),
        callout([154, 103], [154, 127.5], '1'),
        callout([14, 70], [37.5, 88], '3'),
        callout([265, 42], [228, 19], '4'),
      ],
    ),
  'wood-joints': () =>
    figure(
      'Six wood joints. Butt: a square end meets a face. Miter: two angled ends meet. Rabbet: a board sits in a step at the end of another. Dado: a board sits in a channel. Mortise and tenon: a tongue fills a pocket. Half lap: two thinned ends overlap.',
      188,
      WOOD_JOINTS.map(({ name, first, second }, index) =>
        group(
          [
            path(first, WOOD),
            path(second, GRIP),
            ...name.split('\n').map((row, rank) => caption([32, 65 + rank * 15], row)),
          ],
          {
            at: [14 + (index % 3) * 94, 10 + Math.floor(index / 3) * 86],
          },
        ),
      ),
    ),
  'welded-joints': () =>
    figure(
      'Three welded joints seen from the end. In a butt joint, a groove weld fills the V between two plates. In a lap joint and a tee joint, triangular fillet welds fill the inside corners.',
      122,
      [
        path('M39 56Q49 48 59 56L51 70H47Z', BEAD),
        path('M10 56H39L47 70H10ZM88 56H59L51 70H88Z', STEEL),
        caption([49, 88], 'Butt joint'),
        caption([49, 105], 'Groove weld'),
        path('M152 42Q162 46 167 56H152Z', BEAD),
        path('M102 42H152V56H102ZM126 56H180V70H126Z', STEEL),
        caption([141, 88], 'Lap joint'),
        caption([141, 105], 'Fillet weld'),
        path('M225 41Q215 46 210 56H225ZM239 41Q249 46 254 56H239Z', BEAD),
        path('M225 14H239V56H225ZM194 56H270V70H194Z', STEEL),
        caption([232, 88], 'Tee joint'),
        caption([232, 105], 'Fillet welds'),
      ],
    ),
};
