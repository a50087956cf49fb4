import type { FigureSet, Point, Shape } from '@/types/figure';

import { callout, partName } from '../kit/marks';
import { arc, circle, figure, group, label, path, polar, rect, rounded, xy } from '../kit/shapes';

const HUB: Point = [0, 0];

/** A curved strip between two radii, running clockwise. */
function band(inner: number, outer: number, from: number, to: number): string {
  const at = (radius: number, angle: number): string => xy(polar(HUB, radius, angle));
  return (
    `M${at(outer, from)}A${outer} ${outer} 0 0 1 ${at(outer, to)}` +
    `L${at(inner, to)}A${inner} ${inner} 0 0 0 ${at(inner, from)}Z`
  );
}

function hub(radius: number): Shape {
  return group([
    circle(HUB, radius, { fill: 'paper' }),
    circle(HUB, radius * 0.3, { fill: 'shade', weight: 1.5 }),
    ...[54, 126, 198, 270, 342].map((angle) =>
      circle(polar(HUB, radius * 0.66, angle), radius * 0.08, { fill: 'ink' }),
    ),
  ]);
}

function returnSpring(y: number, reach: number): Shape {
  return path(`M${-reach} ${y}H-15${'l1.5 -4l3 8l1.5 -4'.repeat(5)}H${reach}`, { weight: 1.5 });
}

function discBrake(at: Point, scale: number): Shape {
  return group(
    [
      circle(HUB, 72, { fill: 'shade' }),
      circle(HUB, 40, { stroke: 'soft', weight: 1.25 }),
      ...[52, 61].map((radius) => arc(HUB, radius, 195, 250, { stroke: 'soft', weight: 1.25 })),
      path('M78 -18Q98 -28 88 -50T92 -76', { weight: 4 }),
      path(band(46, 70, -42, 42), { fill: 'warmWash', weight: 1.5 }),
      path('M38 -22L58 -40Q68 -45 74 -36Q92 0 74 36Q68 45 58 40L38 22Q46 0 38 -22Z', {
        fill: 'coolWash',
      }),
      circle([62, 0], 13, { weight: 1.5 }),
      ...[-31, 31].map((y) => circle([65, y], 3, { fill: 'ink' })),
      hub(30),
    ],
    { at, scale },
  );
}

function drumBrake(at: Point, scale: number): Shape {
  return group(
    [
      circle(HUB, 78, { fill: 'shade' }),
      circle(HUB, 69, { fill: 'paper' }),
      path('M-30 -47H30', { weight: 4 }),
      rect([-22, 46], 44, 9, { fill: 'soft', weight: 1.5 }),
      ...[
        { from: -62, to: 70 },
        { from: 110, to: 242 },
      ].flatMap(({ from, to }) => [
        path(band(57, 65, from + 8, to - 8), { fill: 'warmWash', weight: 1.5 }),
        path(band(44, 57, from, to), { fill: 'shade' }),
      ]),
      rounded([-18, -57], 36, 19, 4, { fill: 'coolWash' }),
      path('M-11 -57v19M11 -57v19', { weight: 1.25 }),
      returnSpring(-29, 41),
      returnSpring(33, 38),
      hub(19),
    ],
    { at, scale },
  );
}

export const brakeFigures: FigureSet = {
  'disc-brake-marked-part': () =>
    figure(
      'A brake with the wheel removed. A large flat metal disc surrounds the hub. X marks a housing that straddles the edge of the disc and has a hose running to it.',
      168,
      [discBrake([120, 86], 1), callout([244, 124], [194, 104], 'X')],
    ),
  'drum-brake-marked-part': () =>
    figure(
      'The inside of a drum brake. Two curved shoes face the drum and are linked by springs. X marks a short barrel between the upper ends of the shoes, with a pin reaching to each shoe.',
      172,
      [drumBrake([140, 90], 1), callout([222, 16], [144, 41], 'X')],
    ),
  'brakes-named': () =>
    figure(
      'Two brakes. In the disc brake, a caliper holds pads over the edge of a rotor. In the drum brake, a wheel cylinder sits between two curved shoes inside a drum.',
      190,
      [
        discBrake([62, 86], 0.72),
        drumBrake([214, 86], 0.72),
        partName('Rotor', [48, 48], [34, 22], 'above'),
        partName('Pad', [94, 59], [94, 22], 'above'),
        partName('Caliper', [104, 102], [112, 142], 'below'),
        partName('Wheel cylinder', [214, 52], [214, 22], 'above'),
        partName('Shoe', [180, 99], [168, 142], 'below'),
        partName('Drum', [248, 127], [258, 142], 'below'),
        label([66, 178], 'Disc brake', { color: 'soft' }),
        label([214, 178], 'Drum brake', { color: 'soft' }),
      ],
    ),
};
