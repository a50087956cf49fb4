import type { FigureSet, Point, Shape } from '@/types/figure';

import { arrow, callout, dimension, ground, partName } from '../kit/marks';
import { circle, figure, group, label, path, polar, rect } from '../kit/shapes';
import { sine, trace } from '../kit/waves';

const NUCLEUS: Point = [88, 86];

function electron(shell: number, degrees: number): Shape {
  const body = circle([0, 0], 7, { fill: 'coolWash', stroke: 'cool' });
  return group([body, path('M-3 0H3', { weight: 1.5 })], { at: polar(NUCLEUS, shell, degrees) });
}

export const physicalScienceFigures: FigureSet = {
  'lithium-atom': () =>
    figure(
      'A lithium atom. Its nucleus holds three positive protons and four neutrons. Two negative electrons lie in an inner shell and one in an outer shell.',
      172,
      [
        ...[50, 78].map((shell) => circle(NUCLEUS, shell, { stroke: 'soft', weight: 1.5 })),
        ...[0, 1, 2, 3, 4, 5].map((place) =>
          circle(polar(NUCLEUS, 18, place * 60 - 20), 9, {
            fill: place % 2 === 0 ? 'warmWash' : 'shade',
            stroke: place % 2 === 0 ? 'warm' : 'ink',
          }),
        ),
        circle(NUCLEUS, 9, { fill: 'shade' }),
        ...[-20, 100, 220].map((degrees) =>
          group([path('M-4 0H4M0 -4V4', { weight: 1.5 })], { at: polar(NUCLEUS, 18, degrees) }),
        ),
        electron(50, 100),
        electron(50, 280),
        electron(78, -45),
        partName('Electron (−)', [152, 31], [190, 31], 'right'),
        partName('Proton (+)', [115, 80], [190, 80], 'right'),
        partName('Neutron (0)', polar(NUCLEUS, 28, 38), [190, 128], 'right'),
      ],
    ),
  'coaster-track': () =>
    figure(
      'A hilly track with a cart at point 1, 30 meters high. The track dips to point 2 at 12 meters, climbs to point 3 at 21 meters, and dips to point 4 at 3 meters.',
      190,
      [
        path('M32 46V166M98 118V166M162 82V166M234 154V166', {
          stroke: 'soft',
          weight: 1.25,
          dashed: true,
        }),
        path(
          'M8 42Q22 42 32 46C62 58 66 118 98 118C126 118 134 82 162 82C196 82 200 154 234 154Q256 154 272 128',
          { weight: 3 },
        ),
        path('M22 20L52 31L45 42L21 33Z', { fill: 'warmWash' }),
        circle([25, 38], 3.5, { fill: 'shade' }),
        circle([40, 44], 3.5, { fill: 'shade' }),
        ground([6, 166], [274, 166]),
        callout([16, 72], [32, 46], '1'),
        callout([98, 88], [98, 118], '2'),
        callout([162, 52], [162, 82], '3'),
        callout([236, 122], [234, 154], '4'),
        label([272, 16], 'Dashed lines show height', { anchor: 'end', size: 13, color: 'soft' }),
        label([32, 182], '30 m', { size: 13 }),
        label([98, 182], '12 m', { size: 13 }),
        label([162, 182], '21 m', { size: 13 }),
        label([234, 182], '3 m', { size: 13 }),
      ],
    ),
  'net-force': () =>
    figure(
      'A 10-kilogram crate on a floor. A long arrow shows a push of 60 newtons to the right, and a short arrow shows 20 newtons of friction to the left.',
      112,
      [
        rect([112, 16], 80, 80, { fill: 'warmWash' }),
        rect([121, 25], 62, 62, { weight: 1.25 }),
        label([152, 56], '10 kg'),
        ground([8, 96], [272, 96]),
        arrow([14, 54], [110, 54]),
        label([58, 38], 'Push: 60 N'),
        arrow([226, 88], [194, 88]),
        label([202, 54], 'Friction:', { anchor: 'start' }),
        label([202, 71], '20 N', { anchor: 'start' }),
      ],
    ),
  'wave-parts': () =>
    figure(
      'A wave. The wavelength runs from one crest to the next. The amplitude runs from the middle line up to a crest. The lowest point is a trough.',
      164,
      [
        trace([8, 92], sine, { width: 192, amplitude: 46, cycles: 2 }),
        dimension([32, 32], [128, 32], 'Wavelength', -14),
        path('M134 46H200', { stroke: 'soft', weight: 1.25, dashed: true }),
        dimension([203, 46], [203, 92], 'Amplitude', -39),
        label([154, 34], 'Crest'),
        label([80, 152], 'Trough'),
      ],
    ),
};
