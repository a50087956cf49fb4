import type { FigureSet, Paint, Point, Shape } from '@/types/figure';

import { arrow, callout, caption } from '../kit/marks';
import { figure, group, label, path, rect, rounded } from '../kit/shapes';

function sparkPlug(): Shape {
  const ribs = (step: number): string => `q${step / 2} ${-step / 2} ${step} 0`.repeat(4);
  const threads = (step: number): string => `l${step} ${-step}l${step} ${step}`.repeat(8);
  return group([
    path('M14 69H22L25 72L28 69H36V83H28L25 80L22 83H14Z', { fill: 'shade' }),
    path(`M36 64${ribs(10)}H122V88H76${ribs(-10)}Z`, { fill: 'paper' }),
    rect([148, 55], 32, 42, { fill: 'shade' }),
    path('M122 56L126 50H146L150 56V96L146 102H126L122 96Z', { fill: 'shade' }),
    path('M122 65H150M122 87H150', { weight: 1.5 }),
    path('M230 69L238 72V80L230 83Z', { fill: 'paper', weight: 1.5 }),
    rect([238, 74], 12, 4, { fill: 'ink', weight: 1 }),
    path(`M180 61${threads(3)}H231V91H228${threads(-3)}Z`, { fill: 'shade' }),
    path(`M183 60${'l3 30m3 -30'.repeat(8)}`, { stroke: 'soft', weight: 1 }),
    path('M231 91H252Q263 91 263 80V70H256V79Q256 85 250 85H231Z', { fill: 'shade' }),
  ]);
}

function unit([x, y]: Point, name: string, fill: Paint = 'shade'): Shape {
  return group([rounded([x - 42, y - 14], 84, 28, 5, { fill }), label([x, y], name, { size: 13 })]);
}

export const ignitionFigures: FigureSet = {
  'spark-plug-numbered': () =>
    figure(
      'A spark plug on its side. Part 1 is a metal stud at the outer end. Part 2 is a long ribbed sleeve. Part 3 is a thin pin in the middle of the threaded end. Part 4 is a metal hook that curves from the threaded shell to just beyond that pin.',
      140,
      [
        sparkPlug(),
        callout([20, 28], [19, 75], '1'),
        callout([94, 28], [94, 73], '2'),
        callout([245, 28], [245, 70], '3'),
        callout([246, 123], [250, 89], '4'),
      ],
    ),
  'electrical-flow': () =>
    figure(
      'A flow chart. The alternator charges the battery. For starting, the battery feeds the solenoid and then the starter. For ignition, it feeds the ignition coil and then the spark plugs.',
      190,
      [
        unit([140, 17], 'Alternator'),
        arrow([140, 34], [140, 53]),
        caption([180, 44], 'Charging'),
        unit([140, 70], 'Battery', 'coolWash'),
        arrow([104, 88], [84, 104]),
        caption([52, 92], 'Starting'),
        unit([66, 121], 'Solenoid'),
        arrow([66, 138], [66, 156]),
        unit([66, 173], 'Starter'),
        arrow([176, 88], [196, 104]),
        caption([228, 92], 'Ignition'),
        unit([214, 121], 'Ignition coil'),
        arrow([214, 138], [214, 156]),
        unit([214, 173], 'Spark plugs'),
      ],
    ),
};
