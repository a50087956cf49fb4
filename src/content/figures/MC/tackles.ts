import type { FigureSet } from '@/types/figure';

import { ceiling } from '../kit/loads';
import { tackle } from '../kit/pulleys';
import { figure, label } from '../kit/shapes';

export const tackleFigures: FigureSet = {
  'tackle-counted': () =>
    figure(
      'A 100-pound load hangs from a movable pulley on two strands that carry 50 pounds each. The rope then passes over a fixed pulley and is pulled down with 50 pounds.',
      172,
      [
        ceiling(80, 200),
        tackle({ left: 104, strands: 2, pull: 'down', load: '100 lb', radius: 18 }),
        label([95, 68], '1', { color: 'cool' }),
        label([131, 68], '2', { color: 'cool' }),
        label([96, 104], 'Movable', { anchor: 'end' }),
        label([186, 34], 'Fixed', { anchor: 'start' }),
        label([208, 122], 'Pull: 50 lb', { color: 'warm' }),
      ],
    ),
  'tackle-one-wheel': () =>
    figure(
      'A rope tied to the ceiling runs down, under a pulley that carries a 90-pound load, and straight up to the pull.',
      172,
      [
        ceiling(76, 140),
        tackle({ left: 118, strands: 2, pull: 'up', load: '90 lb', radius: 19 }),
        label([180, 44], 'Pull', { color: 'warm' }),
      ],
    ),
  'tackle-pulled-up': () =>
    figure(
      'A load hangs from a bar with two pulleys. A rope tied to the ceiling runs under the first, over a ceiling pulley, under the second, and straight up to the pull.',
      172,
      [
        ceiling(66, 168),
        tackle({ left: 90, strands: 4, pull: 'up', load: 'Load' }),
        label([210, 44], 'Pull', { color: 'warm' }),
      ],
    ),
  'tackle-pulled-down': () =>
    figure(
      'A load hangs from a bar. A rope tied to the bar runs up over a ceiling pulley, down under a pulley on the bar, up over a second ceiling pulley, and down to the pull.',
      172,
      [
        ceiling(70, 210),
        tackle({ left: 88, strands: 3, pull: 'down', load: 'Load' }),
        label([210, 122], 'Pull', { color: 'warm' }),
      ],
    ),
};
