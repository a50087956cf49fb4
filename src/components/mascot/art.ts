import { mascotColors as color } from '@/theme/mascot-colors';

export const MASCOT_SIZE = 120;

export type Pose = 'hello' | 'cheer' | 'think' | 'rest';

/** The attributes of one SVG path. */
export interface Stroke {
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
  strokeLinecap?: 'round';
  strokeLinejoin?: 'round';
  transform?: string;
}

const area = (d: string, fill: string): Stroke => ({ d, fill });

const line = (d: string, stroke: string, strokeWidth: number): Stroke => ({
  d,
  fill: 'none',
  stroke,
  strokeWidth,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
});

const oval = (x: number, y: number, rx: number, ry: number, fill: string): Stroke =>
  area(`M${x - rx} ${y}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0`, fill);

const sparkle = (x: number, y: number, r: number): Stroke =>
  area(
    `M${x} ${y - r}q0 ${r} ${r} ${r}q${-r} 0 ${-r} ${r}q0 ${-r} ${-r} ${-r}q${r} 0 ${r} ${-r}`,
    color.bandana,
  );

const moved = (transform: string, strokes: Stroke[]): Stroke[] =>
  strokes.map((stroke) => ({
    ...stroke,
    transform: `${transform} ${stroke.transform ?? ''}`.trim(),
  }));

const mirrored = (left: Stroke[]): Stroke[] =>
  moved(`translate(${MASCOT_SIZE} 0) scale(-1 1)`, left);

const pair = (left: Stroke[]): Stroke[] => [...left, ...mirrored(left)];

const EAR = [
  area('M27 50C20 36 19 20 22 8q1-4 5-2c12 5 21 13 27 23Z', color.coatShade),
  area('M31 40c-4-8-5-16-3.5-25 7 4 12 9 16 15Z', color.tan),
];
const FOLDED_EAR = [
  area('M50 26C42 16 27 14 18 21 11 27 9 38 12 46q2 4 5 1c6-5 10-9 14-10Z', color.coatShade),
];

const BODY = [
  area('M27 116c0-19 12-32 33-32s33 13 33 32q0 4-4 4H31q-4 0-4-4Z', color.coatShade),
  area('M43 120c0-12 7-22 17-22s17 10 17 22Z', color.tan),
  area('M85 86c6-6 12-7 18-5-2 6-7 9-13 9 5 2 8 7 8 13-7-1-12-6-13-13Z', color.bandanaShade),
  area(
    'M33 80h54q3 5 0 10C81 100 71 108 62 113q-2 1-4 0C49 108 39 100 33 90q-3-5 0-10Z',
    color.bandana,
  ),
  oval(60, 104, 1.8, 1.8, color.cream),
  ...pair([oval(50, 98, 1.8, 1.8, color.cream), oval(41, 91, 1.8, 1.8, color.cream)]),
];

const HEAD = [
  area(
    'M60 22c19 0 33 12 35 30l5 12q1 2-1 3l-5 1C89 81 76 89 60 89S31 81 26 68l-5-1q-2-1-1-3l5-12c2-18 16-30 35-30Z',
    color.coat,
  ),
  area(
    'M60 44c4 0 5 11 11 15 6 3 15 3 23 9C89 81 76 89 60 89S31 81 26 68c8-6 17-6 23-9 6-4 7-15 11-15Z',
    color.tan,
  ),
  oval(60, 74, 17, 14, color.cream),
  ...pair([oval(45, 39, 4.6, 3, color.tan)]),
];

const NOSE = [
  area('M60 61c5 0 8 1.5 8 4.5S63 72 60 72s-8-3.5-8-6.5S55 61 60 61Z', color.dark),
  line('M60 71v4M49 74.5q5.5 6 11 .5 5.5 5.5 11-.5', color.dark, 2.2),
  line('M56 64h3', color.cream, 1.4),
];

const PANTING = [
  area('M51 77q5 1 9-2 4 3 9 2c-1 6-4 9-9 9s-8-3-9-9Z', color.dark),
  area('M55 81q5-3 10 0v4a5 5 0 0 1-10 0Z', color.tongue),
];

const openEyes = (lift: number): Stroke[] =>
  [44, 76].flatMap((x) => [
    oval(x, 51 - lift, 4.6, 5.4, color.dark),
    oval(x + 1.5, 49 - lift, 1.6, 1.6, color.shine),
  ]);

const POSES: Record<Pose, () => Stroke[]> = {
  hello: () => [...pair(EAR), ...HEAD, ...openEyes(0), ...PANTING, ...NOSE],
  cheer: () => [
    ...moved('rotate(-6 60 80)', [
      ...pair(EAR),
      ...HEAD,
      ...pair([line('M38.5 53q5.5-8 11 0', color.dark, 3.2)]),
      ...PANTING,
      ...NOSE,
    ]),
    sparkle(108, 34, 10),
    sparkle(111, 58, 5),
    sparkle(10, 84, 8),
  ],
  think: () => [
    ...moved('rotate(9 60 80)', [
      ...mirrored(EAR),
      ...HEAD,
      ...FOLDED_EAR,
      ...openEyes(1),
      ...NOSE,
    ]),
  ],
  rest: () => [
    ...moved('translate(0 3)', [
      ...HEAD,
      ...pair([...FOLDED_EAR, line('M38.5 51q5.5 6 11 0', color.dark, 3)]),
      ...NOSE,
    ]),
    line('M86 9h7l-7 8h7M101 3h10l-10 11h10', color.bandanaShade, 2.6),
  ],
};

/** A kelpie, the dog that musters a herd, in a mustard bandana. */
export function mascotArt(pose: Pose): Stroke[] {
  return [...BODY, ...POSES[pose]()];
}
