import type { FigureSet, Shape } from '@/types/figure';

import { dimension } from '../kit/marks';
import { figure, group, label, path } from '../kit/shapes';
import { halfWave, sawtooth, sine, square, steady, trace, type Waveform } from '../kit/waves';

function numberedGraph(form: Waveform, index: number): Shape {
  const [x, y] = [20 + (index % 2) * 134, 34 + Math.floor(index / 2) * 88];
  return group([
    path(`M${x} ${y - 27}v54`, { stroke: 'soft', weight: 1.25 }),
    trace([x, y], form, { width: 106, amplitude: 21, cycles: 2 }),
    label([x + 53, y + 39], `${index + 1}`, { size: 16 }),
  ]);
}

export const signalFigures: FigureSet = {
  'four-waves': () =>
    figure(
      'Four graphs of voltage over time. 1 jumps between a flat top and a flat bottom. 2 is a level line above zero. 3 curves smoothly above and below zero. 4 climbs in straight ramps with sudden drops.',
      176,
      [square, steady, sine, sawtooth].map(numberedGraph),
    ),
  'timed-wave': () =>
    figure(
      'A smooth wave makes three humps above the zero line and three dips below it in a span marked 0.1 second.',
      146,
      [
        trace([20, 54], sine, { width: 240, amplitude: 40, cycles: 3 }),
        dimension([20, 112], [260, 112], '0.1 second', 16),
      ],
    ),
  'input-output': () =>
    figure(
      'The input is a smooth wave that swings above and below zero. The output has the same humps above zero, but lies flat at zero wherever the input is below it.',
      146,
      [
        label([10, 42], 'Input', { anchor: 'start' }),
        trace([68, 42], sine, { width: 200, amplitude: 28, cycles: 3 }),
        label([10, 124], 'Output', { anchor: 'start' }),
        trace([68, 124], halfWave, { width: 200, amplitude: 28, cycles: 3 }),
      ],
    ),
  'ac-and-dc': () =>
    figure(
      'Direct current is a level line above zero. Alternating current is a sine wave, and one cycle is a hump above zero together with a dip below it.',
      166,
      [
        label([24, 28], 'DC'),
        trace([52, 40], steady, { width: 200, amplitude: 24, cycles: 1 }),
        label([24, 92], 'AC'),
        trace([52, 92], sine, { width: 200, amplitude: 28, cycles: 2 }),
        ...[40, 92].map((y) => label([264, y], '0', { size: 13, color: 'soft' })),
        dimension([52, 134], [152, 134], 'One cycle', 16),
      ],
    ),
};
