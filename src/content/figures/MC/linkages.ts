import type { Figure, FigureSet, Point, Shape } from '@/types/figure';

import { bar, fulcrum, pin } from '../kit/levers';
import { CEILING, ceiling, floor, hangingLoad, spring, upright } from '../kit/loads';
import { arrow, callout, dot, ground, turnArrow } from '../kit/marks';
import { circle, figure, label, path, polar, polygon, xy } from '../kit/shapes';
import { letter, lineup } from './panels';

/** A cam's radius in each direction. */
type Profile = (degrees: number) => number;

const SHAFT: Point = [140, 112];

const cosine = (degrees: number): number => Math.cos((degrees * Math.PI) / 180);

function oneLobe(nose: number): Profile {
  return (degrees: number): number => 26 + 40 / (1 + 7 * (1 - cosine(degrees - nose)));
}

function camAndFollower(profile: Profile): Shape[] {
  const edge = Array.from({ length: 120 }, (_, step) => polar(SHAFT, profile(step * 3), step * 3));
  return [
    polygon(edge, { fill: 'warmWash' }),
    pin(SHAFT),
    path(`M${xy(polar(SHAFT, profile(-90) + 1, -90))}l-6 -10v-64h12v64Z`, { fill: 'shade' }),
    ground([130, 14], [130, 41]),
    ground([150, 41], [150, 14]),
  ];
}

function camPoints(): Figure {
  const profile = oneLobe(0);
  return figure(
    'An egg-shaped cam turns under a follower. On its edge, W is partway up the lobe, X is at the tip of the lobe, Y is at the bottom where the lobe has ended, and Z is on the round side opposite the lobe.',
    184,
    [
      ...camAndFollower(profile),
      label([166, 24], 'Follower', { anchor: 'start' }),
      ...[-36, 0, 95, 180].map((degrees, index) =>
        callout(
          polar(SHAFT, profile(degrees) + 26, degrees),
          polar(SHAFT, profile(degrees), degrees),
          letter(index),
        ),
      ),
    ],
  );
}

function crankAndPiston(): Figure {
  const inch = 14;
  const shaft: Point = [54, 66];
  const crankPin = polar(shaft, 3 * inch, -55);
  const wristX = crankPin[0] + Math.sqrt((9 * inch) ** 2 - (shaft[1] - crankPin[1]) ** 2);
  const wrist: Point = [wristX, shaft[1]];
  return figure(
    'A crank arm 3 inches long turns in a circle. A rod 9 inches long joins its end to a piston that slides in line with the crank’s shaft.',
    136,
    [
      circle(shaft, 3 * inch, { stroke: 'soft', weight: 1.25, dashed: true }),
      ground([272, 33], [126, 33]),
      ground([126, 99], [272, 99]),
      path(`M${wristX - 12} 36h44v60h-44Z`, { fill: 'coolWash' }),
      bar(shaft, crankPin, 9, 'warmWash'),
      bar(crankPin, wrist, 6),
      ...[shaft, crankPin, wrist].map((joint) => pin(joint)),
      upright(68, 54, 113, { stroke: 'soft', weight: 1.5 }),
      label([62, 122], 'Crank arm: 3 in'),
      label([138, 74], 'Rod: 9 in'),
      label([210, 122], 'Piston'),
    ],
  );
}

function ratchet(): Figure {
  const center: Point = [120, 114];
  const teeth = Array.from({ length: 12 }, (_, tooth) =>
    [60, 46].map((radius) => polar(center, radius, tooth * 30 - 80)),
  );
  return figure(
    'A wheel with sawtooth teeth. At the top of the wheel, each tooth has its steep face on the right and its gentle slope on the left. A spring-loaded pawl reaches in from the right and rests against a steep face.',
    182,
    [
      ceiling(144, 224),
      polygon(teeth.flat(), { fill: 'coolWash' }),
      pin(center),
      spring([164, CEILING], 35),
      bar([200, CEILING], [200, 46], 10),
      path('M129 67L131 57L197 38a9.5 9.5 0 0 1 5 18Z', { fill: 'warmWash' }),
      pin([199, 47], 3.5),
      label([218, 48], 'Pawl', { anchor: 'start' }),
    ],
  );
}

export const linkageFigures: FigureSet = {
  'cam-points': camPoints,
  'crank-and-piston': crankAndPiston,
  ratchet,
  'cam-parts': () =>
    figure(
      'An egg-shaped cam on a shaft. Its lobe swings around and lifts a follower that slides up and down in a guide.',
      160,
      [
        ...camAndFollower(oneLobe(180)),
        turnArrow(SHAFT, 42, -35, 30),
        arrow([104, 40], [104, 18]),
        arrow([104, 40], [104, 62]),
        label([166, 36], 'Follower', { anchor: 'start' }),
        label([66, 112], 'Lobe', { anchor: 'end' }),
        label([110, 112], 'Cam'),
      ],
    ),
  'cam-lobes': () =>
    figure('A follower rests on a turning cam that has three evenly spaced bumps.', 172, [
      ...camAndFollower((degrees: number): number => 40 + 10 * cosine(3 * (degrees - 90))),
      turnArrow(SHAFT, 18, -190, -30),
      label([166, 36], 'Follower', { anchor: 'start' }),
    ]),
  'bell-crank': () =>
    figure(
      'An L-shaped arm is pinned at its corner. One leg points straight up, and its top is pulled to the left. The other leg points to the right and ends at X.',
      156,
      [
        floor(142, 100, 172),
        fulcrum([136, 110], 32),
        path('M128 28a8 8 0 0 1 16 0V102H220a8 8 0 0 1 0 16H136a8 8 0 0 1 -8 -8Z', {
          fill: 'shade',
        }),
        pin([136, 110], 4),
        dot([220, 110]),
        arrow([136, 29], [72, 29]),
        dot([136, 29]),
        label([50, 29], 'Pull', { color: 'warm' }),
        label([242, 110], 'X'),
        label([118, 106], 'Pivot', { anchor: 'end' }),
      ],
    ),
  'springs-two-ways': () =>
    figure(
      'In X a 20-pound load hangs from two springs side by side. In Y a 20-pound load hangs from two springs joined end to end.',
      180,
      lineup(
        [
          [
            ceiling(-46, 46),
            spring([-20, CEILING], 44),
            spring([20, CEILING], 44),
            hangingLoad([0, 61], '20 lb'),
            bar([-30, 59], [30, 59], 6),
          ],
          [
            ceiling(-46, 46),
            spring([0, CEILING], 53),
            spring([0, 65], 53),
            dot([0, 65]),
            hangingLoad([0, 118], '20 lb'),
          ],
        ],
        168,
      ),
    ),
};
