import type { Point, Shape } from '@/types/figure';

import { group, line } from './shapes';

/** A signal's height, from −1 to 1, after a number of cycles. */
export type Waveform = (cycles: number) => number;

export const sine: Waveform = (cycles: number): number => Math.sin(2 * Math.PI * cycles);

export const square: Waveform = (cycles: number): number => (cycles % 1 < 0.5 ? 1 : -1);

export const sawtooth: Waveform = (cycles: number): number => 2 * ((cycles + 0.5) % 1) - 1;

export const steady: Waveform = (): number => 1;

export const halfWave: Waveform = (cycles: number): number => Math.max(0, sine(cycles));

interface Span {
  width: number;
  amplitude: number;
  cycles: number;
}

const SAMPLES_PER_UNIT = 3;

/** A waveform and its zero line, which runs to the right from the given point. */
export function trace([x, y]: Point, form: Waveform, { width, amplitude, cycles }: Span): Shape {
  const steps = width * SAMPLES_PER_UNIT;
  const points = Array.from({ length: steps + 1 }, (_, step): Point => {
    const along = step / steps;
    return [x + along * width, y - amplitude * form(along * cycles)];
  });
  const end: Point = [x + width, y];
  return group([
    line([[x, y], end], { stroke: 'soft', weight: 1.25 }),
    line(points, { stroke: 'cool', weight: 2.5 }),
  ]);
}
