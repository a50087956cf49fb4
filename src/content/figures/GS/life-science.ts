import type { FigureSet, Point, Shape } from '@/types/figure';

import { arrow, partName } from '../kit/marks';
import { circle, ellipse, figure, group, label, path } from '../kit/shapes';

function chamberName([x, y]: Point, side: string, chamber: string): Shape {
  return group([label([x, y - 7], side, { size: 13 }), label([x, y + 8], chamber, { size: 13 })]);
}

function chloroplast(at: Point, turn: number): Shape {
  const stacks = path('M-8 -2h4m-4 4h4M-2 -3h4m-4 3h4m-4 3h4M4 -2h4m-4 4h4', { weight: 1.25 });
  return group([ellipse([0, 0], 14, 8, { fill: 'shade', weight: 1.5 }), stacks], { at, turn });
}

function mitochondrion(at: Point, turn: number): Shape {
  const folds = path('M-10 0q2 -7 4 0t4 0t4 0t4 0t4 0', { stroke: 'warm', weight: 1.25 });
  return group([ellipse([0, 0], 14, 7, { fill: 'warmWash', weight: 1.5 }), folds], { at, turn });
}

/** One band of the energy pyramid, counted from the top. */
function feedingLevel(row: number, name: string, share: string): Shape {
  const [half, y] = [38 + row * 22, 28 + row * 37];
  return group([
    path(`M${140 - half} ${y}h${2 * half}l22 37h${-2 * half - 44}Z`, {
      fill: row === 3 ? 'coolWash' : 'warmWash',
    }),
    label([140, y + 11], name, { size: 13 }),
    label([140, y + 26], share, { size: 13, color: 'warm' }),
  ]);
}

export const lifeScienceFigures: FigureSet = {
  'blood-flow': () =>
    figure(
      'Blood flows from the body into the right atrium, down to the right ventricle and out to the lungs. It returns to the left atrium, passes to the left ventricle and goes out to the body.',
      190,
      [
        path('M128 90V62Q128 46 94 46Q54 46 54 80V90Z', { fill: 'coolWash' }),
        path('M146 90V62Q146 46 186 46Q226 46 226 80V90Z', { fill: 'warmWash' }),
        path('M128 42V90H54Q56 140 146 152V42', { fill: 'coolWash' }),
        path('M146 90H226Q226 150 146 152Z', { fill: 'warmWash' }),
        chamberName([96, 68], 'Right', 'atrium'),
        chamberName([182, 68], 'Left', 'atrium'),
        chamberName([110, 114], 'Right', 'ventricle'),
        chamberName([179, 112], 'Left', 'ventricle'),
        ellipse([137, 16], 40, 12, { fill: 'shade' }),
        label([137, 15], 'Lungs'),
        ellipse([137, 175], 40, 12, { fill: 'shade' }),
        label([137, 174], 'Body'),
        path('M97 175H40Q22 175 22 157V88Q22 72 38 72', { stroke: 'cool', weight: 2.5 }),
        arrow([38, 72], [52, 72], 'cool'),
        arrow([67, 80], [70, 105], 'cool'),
        arrow([137, 98], [137, 32], 'cool'),
        path('M177 16H240Q258 16 258 34V56Q258 72 242 72', { stroke: 'warm', weight: 2.5 }),
        arrow([242, 72], [228, 72]),
        arrow([214, 80], [212, 105]),
        path('M221 118H240Q258 118 258 136V157Q258 175 240 175', { stroke: 'warm', weight: 2.5 }),
        arrow([240, 175], [180, 175]),
      ],
    ),
  'plant-cell': () =>
    figure(
      'A plant cell. A thick cell wall surrounds a thin membrane. Inside are a round nucleus, a large vacuole, and small oval chloroplasts and mitochondria.',
      186,
      [
        path('M26 6H146L166 26V160L146 180H26L6 160V26Z', { fill: 'shade' }),
        path('M40 17H132Q155 17 155 40V146Q155 169 132 169H40Q17 169 17 146V40Q17 17 40 17Z', {
          fill: 'paper',
          weight: 1.5,
        }),
        path('M34 66Q36 46 62 48Q88 50 92 76Q96 92 110 104Q116 134 74 136Q28 138 32 104Z', {
          fill: 'coolWash',
          weight: 1.5,
        }),
        circle([122, 62], 20, { fill: 'warmWash' }),
        circle([117, 58], 5, { fill: 'warm', stroke: 'none' }),
        chloroplast([48, 32], -8),
        chloroplast([136, 122], 100),
        chloroplast([48, 152], 12),
        mitochondrion([92, 32], 15),
        mitochondrion([112, 153], -12),
        partName('Cell wall', [151, 19], [180, 16], 'right'),
        partName('Membrane', [155, 44], [180, 44], 'right'),
        partName('Nucleus', [133, 69], [180, 72], 'right'),
        partName('Vacuole', [84, 100], [180, 100], 'right'),
        partName('Chloroplast', [143, 126], [180, 128], 'right'),
        partName('Mitochondrion', [126, 151], [180, 156], 'right'),
      ],
    ),
  'energy-pyramid': () =>
    figure(
      'An energy pyramid. Producers at the base hold 100% of the energy, primary consumers 10%, secondary consumers 1% and tertiary consumers at the top 0.1%.',
      182,
      [
        label([140, 13], 'Energy at each level', { color: 'soft' }),
        feedingLevel(0, 'Tertiary', '0.1%'),
        feedingLevel(1, 'Secondary', '1%'),
        feedingLevel(2, 'Primary consumers', '10%'),
        feedingLevel(3, 'Producers', '100%'),
      ],
    ),
};
