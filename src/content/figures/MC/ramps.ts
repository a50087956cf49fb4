import type { Figure, FigureSet, Shape } from '@/types/figure';

import { crate, floor, guide } from '../kit/loads';
import { arrow, dimension, ground } from '../kit/marks';
import { rope, ropeEnd, sheave, type Wheel } from '../kit/pulleys';
import { circle, figure, group, heading, label, path, rect } from '../kit/shapes';
import { quartet } from './panels';

const SLOPE = 208;

/** A cart on a ramp that is drawn to scale from its length and height in feet. */
function cartOnRamp(length: number, height: number, load: string, pull: string): Shape[] {
  const rise = (SLOPE * height) / length;
  const run = Math.sqrt(SLOPE ** 2 - rise ** 2);
  const [left, base] = [26, rise + 66];
  const edge = left + run + 10;
  return [
    floor(base),
    path(`M${left} ${base}h${run}v${-rise}Z`, { fill: 'shade' }),
    dimension([edge, base], [edge, base - rise], `${height} ft`, 19),
    group(
      [
        crate([70, -10], load),
        ...[54, 86].map((x) => circle([x, -6], 5, { fill: 'paper' })),
        arrow([97, -22], [136, -22]),
        label([142, -22], pull, { anchor: 'start', color: 'warm' }),
        ...[0, SLOPE].map((x) => guide([x, 0], [x, -48])),
        dimension([0, -48], [SLOPE, -48], `${length} ft`, -12),
      ],
      { at: [left, base], turn: heading([0, 0], [run, -rise]) },
    ),
  ];
}

function bolt(name: string, y: number, threads: number): Shape {
  const pitch = 160 / threads;
  const half = pitch / 2;
  const top = `l${half} -6l${half} 6`.repeat(threads);
  const bottom = `l${-half} -6l${-half} 6`.repeat(threads);
  const crests = Array.from(
    { length: threads },
    (_, index) => `M${90 + half + index * pitch} -16l${half} 32`,
  );
  return group(
    [
      label([22, 0], name),
      path(`M64 -16H86L90 -10${top}V16${bottom}H64Z`, { fill: 'shade', weight: 1.5 }),
      path(crests.join(''), { weight: 1.25 }),
      rect([44, -26], 20, 52, { fill: 'shade' }),
      path('M44 -12h20M44 12h20', { weight: 1.25 }),
    ],
    { at: [0, y] },
  );
}

function wheelAndAxle(): Figure {
  const wheel: Wheel = { center: [136, 90], radius: 56 };
  const axle: Wheel = { center: wheel.center, radius: 14 };
  return figure(
    'A wheel with a radius of 12 inches is fixed to an axle with a radius of 3 inches. A 72-pound load hangs from a rope on the axle. A rope on the opposite rim of the wheel is pulled down.',
    188,
    [
      sheave(wheel),
      sheave(axle, undefined, 'paper'),
      ...[wheel, axle].map(({ center, radius }) =>
        circle(center, radius, { stroke: 'cool', weight: 2.5 }),
      ),
      ...[122, 136, 192].map((x) => guide([x, 25], [x, 88])),
      rope([ropeEnd([122, 90]), ropeEnd([122, 156])]),
      rope([ropeEnd([192, 90]), ropeEnd([192, 146])], 'pulled'),
      crate([122, 182], '72 lb'),
      dimension([122, 25], [136, 25], ''),
      label([116, 25], '3 in', { anchor: 'end' }),
      dimension([136, 25], [192, 25], '12 in', -14),
      label([216, 156], 'Pull', { color: 'warm' }),
    ],
  );
}

export const rampFigures: FigureSet = {
  'wheel-and-axle': wheelAndAxle,
  'ramp-advantage': () =>
    figure(
      'A ramp 12 feet long and 4 feet high. A pull of 30 pounds moves a 90-pound cart up it.',
      150,
      cartOnRamp(12, 4, '90 lb', '30 lb'),
    ),
  'ramp-cart': () =>
    figure(
      'A 300-pound cart is pulled up a ramp that is 15 feet long, measured along the slope, and 3 feet high.',
      124,
      cartOnRamp(15, 3, '300 lb', 'Pull'),
    ),
  'ramp-four-slopes': () =>
    figure(
      'Four ramps of equal height. From shortest to longest they are X, W, Z and Y.',
      170,
      quartet(
        [58, 32, 122, 86].map((run) => [path(`M${-run / 2} 22h${run}v-40Z`, { fill: 'shade' })]),
      ),
    ),
  'bolt-threads': () =>
    figure(
      'Two bolts of equal length and thickness. Bolt X has 10 widely spaced threads. Bolt Y has 20 closely spaced threads.',
      144,
      [bolt('X', 38, 10), bolt('Y', 106, 20)],
    ),
  'wedge-under-post': () =>
    figure(
      'A wedge 12 inches long and 3 inches thick at its back lies on the floor. It is driven under a post that can only slide straight up.',
      168,
      [
        floor(126),
        path('M36 126h168v-42Z', { fill: 'coolWash' }),
        path('M76 116V14h44V105Z', { fill: 'warmWash' }),
        ground([72, 30], [72, 84]),
        ground([124, 84], [124, 30]),
        label([98, 58], 'Post'),
        arrow([194, 112], [150, 112]),
        dimension([36, 143], [204, 143], '12 in'),
        dimension([216, 126], [216, 84], '3 in', 20),
      ],
    ),
};
