import type { FigureSet, Paint, Point, Shape } from '@/types/figure';

import { dimension } from '../kit/marks';
import { figure, group, label, line, rect } from '../kit/shapes';

const STRIP_HEIGHT = 34;

interface Cell {
  width: number;
  fill: Paint;
  text: string;
}

function cells(count: number, width: number, fill: Paint, text: string): Cell[] {
  return Array.from({ length: count }, () => ({ width, fill, text }));
}

/** Labeled boxes laid end to end. */
function strip([left, top]: Point, row: Cell[]): Shape {
  return group(
    row.flatMap(({ width, fill, text }, index) => {
      const x = row.slice(0, index).reduce((sum, cell) => sum + cell.width, left);
      return [
        rect([x, top], width, STRIP_HEIGHT, { fill }),
        label([x + width / 2, top + STRIP_HEIGHT / 2], text),
      ];
    }),
  );
}

function columnsWithAverage(values: number[]): Shape[] {
  const floor = 140;
  const unit = 14;
  const average = values.reduce((sum, value) => sum + value, 0) / values.length;
  const level = floor - average * unit;
  return [
    ...values.flatMap((value, index) => [
      rect([20 + index * 44, floor - value * unit], 34, value * unit, { fill: 'coolWash' }),
      label([37 + index * 44, floor - 16], String(value)),
    ]),
    line(
      [
        [10, level],
        [198, level],
      ],
      { stroke: 'warm', dashed: true },
    ),
    label([204, level], `average ${average}`, { anchor: 'start', color: 'warm' }),
  ];
}

export const barFigures: FigureSet = {
  'fraction-strips': () =>
    figure(
      'A half and a third lie end to end above a whole strip of six sixths. The half covers three sixths and the third covers two, making five sixths.',
      130,
      [
        strip([20, 10], [...cells(1, 120, 'coolWash', '1/2'), ...cells(1, 80, 'warmWash', '1/3')]),
        strip(
          [20, 54],
          [
            ...cells(3, 40, 'coolWash', '1/6'),
            ...cells(2, 40, 'warmWash', '1/6'),
            ...cells(1, 40, 'paper', '1/6'),
          ],
        ),
        dimension([20, 101], [220, 101], '5/6 of the whole'),
      ],
    ),
  'ratio-bar': () =>
    figure(
      'A bar for 60 pounds of mix is cut into four equal parts of 15 pounds. Three parts are sand and one is cement.',
      114,
      [
        dimension([20, 28], [200, 28], 'sand', -13),
        dimension([200, 28], [260, 28], 'cement', -13),
        strip([20, 40], [...cells(3, 60, 'coolWash', '15'), ...cells(1, 60, 'warmWash', '15')]),
        dimension([20, 86], [260, 86], '60 pounds in 4 parts'),
      ],
    ),
  'percent-bar': () =>
    figure(
      'A bar for the original price of $90 is cut into ten parts of $9. Six parts are the 60% paid, or $54, and four are the 40% discount.',
      114,
      [
        dimension([10, 28], [166, 28], '60% paid: $54', -13),
        dimension([166, 28], [270, 28], '40% off', -13),
        strip([10, 40], [...cells(6, 26, 'coolWash', '$9'), ...cells(4, 26, 'warmWash', '$9')]),
        dimension([10, 86], [270, 86], '100% of the price: $90'),
      ],
    ),
  'leveled-bars': () =>
    figure(
      'Four columns have heights of 3, 8, 4 and 9. A dashed line crosses them at the average, 6. The parts above the line would just fill the gaps below it.',
      150,
      columnsWithAverage([3, 8, 4, 9]),
    ),
};
