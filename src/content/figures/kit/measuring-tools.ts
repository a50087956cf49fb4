import type { Shape } from '@/types/figure';

import { caption } from './marks';
import { circle, ellipse, group, label, path, rect, rounded } from './shapes';
import { DETAIL, EDGED, GRIP, HOLE, STEEL, WOOD, repeat, thumbNut } from './tools';

const TICK = { weight: 1.25 };

/** The first three inches of a rule marked in eighths, with its zero end at the origin. */
export function inchRule(inch: number): Shape[] {
  const lengths = [8, 13, 8, 19, 8, 13, 8, 25];
  return [
    path(`M0 0H${inch * 3 + 14}l-4 14l6 10l-5 12l3 14H0Z`, STEEL),
    repeat(24, (index) => path(`M${((index + 1) * inch) / 8} 0v${lengths[index % 8]}`, TICK)),
    repeat(3, (index) => label([(index + 1) * inch, 36], String(index + 1))),
  ];
}

/** A close view of an inch micrometer's sleeve and thimble. */
export function micrometerScale(thousandths: number): Shape[] {
  const [zero, step, middle] = [26, 9, 75];
  const edge = zero + (thousandths / 25) * step;
  const sleeveMark = (index: number): Shape => {
    const x = zero + index * step;
    return index % 4
      ? path(`M${x} ${middle}v-9`, TICK)
      : group([path(`M${x} ${middle}v-16`, TICK), caption([x, middle - 25], String(index / 4))]);
  };
  const thimbleMark = (index: number): Shape => {
    const value = (thousandths + index - 5) % 25;
    const y = middle - (index - 5) * 8;
    return value % 5
      ? path(`M${edge} ${y}h12`, TICK)
      : group([path(`M${edge} ${y}h21`, TICK), caption([edge + 33, y], String(value))]);
  };
  return [
    rect([12, middle - 38], edge - 12, 76, { fill: 'paper' }),
    path(`M${edge} ${middle - 47}l48-9H250v112H${edge + 48}l-48-9Z`, STEEL),
    thumbNut([232, middle - 58], 36, 116),
    path(`M12 ${middle}H${edge}`, { weight: 1.5 }),
    repeat(Math.floor(thousandths / 25) + 1, sleeveMark),
    repeat(11, thimbleMark),
  ];
}

export function micrometer(): Shape[] {
  return [
    rect([32, 14], 12, 12, STEEL),
    rect([70, 14], 44, 12, STEEL),
    rect([130, 10], 44, 20, { fill: 'paper' }),
    path('M18 10H34V42C34 80 104 80 104 42V6H132V44C132 112 12 112 12 44V17Q12 10 18 10Z', GRIP),
    circle([118, 20], 5, EDGED),
    path('M132 21H170', TICK),
    repeat(7, (index) => path(`M${138 + index * 4.5} 21v${index % 4 ? -4 : -8}`, { weight: 1 })),
    rect([238, 15], 12, 10, STEEL),
    path('M170 8L186 5H220V35H186L170 32Z', STEEL),
    repeat(5, (index) => path(`M170 ${12 + index * 4.2}h8`, { weight: 1 })),
    thumbNut([212, 4], 28, 32),
    thumbNut([248, 10], 18, 20),
  ];
}

export function combinationSquare(): Shape[] {
  const tick = (index: number): number => (index % 4 === 3 ? 7 : 3.5);
  return [
    rect([12, 16], 256, 26, STEEL),
    repeat(47, (index) =>
      path(`M${17.3 + index * 5.33} 16v${tick(index)}m0 ${26 - 2 * tick(index)}V42`, { weight: 1 }),
    ),
    path('M12 29H268', DETAIL),
    rect([164, 64], 6, 12, EDGED),
    group([thumbNut([0, -9], 14, 18)], { at: [167, 73], turn: 90 }),
    path(
      'M110 34H216V128H206C204 114 188 114 188 98V80Q188 68 178 68H158Q150 70 151 83L147 87L102 42Z',
      GRIP,
    ),
    path('M128 48H150Q140 54 140 62Z', HOLE),
    rounded([196, 66], 12, 32, 6, HOLE),
    ellipse([202, 82], 2.5, 5, DETAIL),
  ];
}

/** A spring caliper with bowed legs, hanging from its pivot at the origin. */
export function outsideCaliper(): Shape[] {
  const leg = (s: number): Shape =>
    path(
      `M${2 * s} 0L${13 * s} 54C${58 * s} 68 ${62 * s} 116 ${20 * s} 141L${21 * s} 144` +
        `C${70 * s} 122 ${72 * s} 64 ${22 * s} 47L${11 * s} -2Z`,
      { ...STEEL, weight: 1.75 },
    );
  return [
    rect([-22, 30], 76, 4, EDGED),
    leg(1),
    leg(-1),
    path('M-11 4A18 18 0 1 1 11 4L9 0A13.5 13.5 0 1 0-9 0Z', { ...GRIP, weight: 1.75 }),
    circle([0, 3], 5.5, EDGED),
    rect([19, 28], 8, 8, EDGED),
    thumbNut([26, 23], 10, 18),
  ];
}

/** A level 250 long, under an enlarged view of its center vial. */
export function spiritLevel(bubbleShift: number): Shape[] {
  const vial = [
    rounded([-60, -15], 120, 30, 15, GRIP),
    ellipse([bubbleShift, -4], 13, 8, HOLE),
    path('M-16-15v30M16-15v30'),
  ];
  const endVial = (x: number): Shape =>
    group([circle([x, 94], 10, HOLE), rounded([x - 3, 85], 6, 18, 2, { ...GRIP, weight: 1 })]);
  return [
    rounded([15, 79], 250, 30, 3, WOOD),
    path('M24 79v30M256 79v30', DETAIL),
    endVial(52),
    endVial(228),
    rounded([114, 85], 52, 18, 3, HOLE),
    group(vial, { at: [140, 94], scale: 0.38 }),
    path('M114 85L84 46M166 85L196 46', { ...DETAIL, dashed: true }),
    group(vial, { at: [140, 28] }),
  ];
}
