import type { FigureSet, Shape } from '@/types/figure';

import { callout, partName } from '../kit/marks';
import { circle, figure, group, label, path, rect, rounded } from '../kit/shapes';

function universalJoint(x: number): Shape {
  return group([
    circle([x, 90], 6, { fill: 'paper', weight: 1.5 }),
    path(`M${x - 6} 90h12M${x} 84v12`, { weight: 1.5 }),
  ]);
}

function rearWheelDrive(): Shape {
  return group([
    path('M32 68L44 44L56 68M32 112L44 136L56 112', { stroke: 'soft' }),
    rect([232, 42], 8, 96, { fill: 'shade' }),
    ...[20, 212].flatMap((x) => [24, 136].map((y) => rounded([x, y], 48, 20, 6, { fill: 'soft' }))),
    rect([124, 86], 98, 8, { fill: 'shade' }),
    path('M74 70L92 78H116L128 84V96L116 102H92L74 110Z', { fill: 'coolWash' }),
    rounded([12, 66], 62, 48, 5, { fill: 'shade' }),
    label([43, 90], 'Engine', { size: 13 }),
    path('M214 84L227 75A17.5 17.5 0 1 1 227 105L214 96Z', { fill: 'coolWash' }),
    universalJoint(137),
    universalJoint(205),
  ]);
}

export const drivetrainFigures: FigureSet = {
  'drivetrain-numbered': () =>
    figure(
      'A rear-wheel-drive car from above. Part 1 is a tapered case bolted behind the engine. Part 2 is a long tube that runs toward the rear. Part 3 is a rounded case midway between the rear wheels. Part 4 is a bar from that case to one wheel.',
      172,
      [
        rearWheelDrive(),
        callout([102, 46], [102, 86], '1'),
        callout([150, 46], [162, 90], '2'),
        callout([192, 126], [232, 93], '3'),
        callout([192, 56], [236, 58], '4'),
      ],
    ),
  'drivetrain-named': () =>
    figure(
      'A rear-wheel-drive car from above. Power goes from the engine to the transmission, along a driveshaft with a U-joint at each end, into the differential and out through an axle to each rear wheel.',
      172,
      [
        rearWheelDrive(),
        partName('Transmission', [102, 86], [124, 44], 'above'),
        partName('Driveshaft', [170, 90], [170, 68], 'above'),
        partName('U-joint', [137, 96], [114, 118], 'below'),
        partName('Differential', [232, 95], [168, 136], 'below'),
        partName('Axle', [236, 56], [244, 56], 'right'),
      ],
    ),
};
