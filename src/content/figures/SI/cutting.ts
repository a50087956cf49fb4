import type { FigureSet } from '@/types/figure';

import { backsaw, benchPlane, copingSaw, hacksaw, handsaw } from '../kit/cutting-tools';
import { caption } from '../kit/marks';
import { figure, group } from '../kit/shapes';

export const cuttingFigures: FigureSet = {
  hacksaw: () =>
    figure(
      'A saw with a long, shallow steel frame and a closed grip. A wing nut stretches a narrow blade with very fine teeth across the frame.',
      122,
      hacksaw(),
    ),
  'coping-saw': () =>
    figure(
      'A saw with a short, almost wire-thin blade stretched across a deep U-shaped frame. A straight wooden handle is in line with the blade.',
      146,
      copingSaw(),
    ),
  'bench-plane': () =>
    figure(
      'A tool with a long, flat metal base, a round knob in front and a curved handle behind. Between them a blade slants down through the base.',
      142,
      benchPlane(),
    ),
  'saw-family': () =>
    figure(
      'Four saws: a handsaw with a wide, tapered blade; a backsaw with a stiff spine; a hacksaw with a long, shallow frame; and a coping saw with a deep frame and a thin blade.',
      168,
      [
        group(handsaw(), { at: [2, 16], scale: 0.54 }),
        caption([76, 62], 'Rip or crosscut saw'),
        group(backsaw(), { at: [146, 18], scale: 0.5 }),
        caption([214, 62], 'Backsaw'),
        group(hacksaw(), { at: [6, 84], scale: 0.5 }),
        caption([76, 153], 'Hacksaw'),
        group(copingSaw(), { at: [158, 80], scale: 0.42 }),
        caption([214, 153], 'Coping saw'),
      ],
    ),
};
