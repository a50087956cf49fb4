import type { Figure, FigureSet, Point, Shape } from '@/types/figure';

import { REGION } from '../kit/geometry';
import { GRID_LINE, SCALE_TEXT, steps } from '../kit/grid';
import { arrow, dot } from '../kit/marks';
import { circle, figure, group, label, line, path, polar, rect } from '../kit/shapes';

function spinner(): Figure {
  const center: Point = [140, 86];
  const sections = [2, 7, 4, 9, 5, 1, 8, 3].flatMap((value, index) => [
    line([center, polar(center, 76, index * 45 - 90)], { weight: 1.5 }),
    label(polar(center, 58, index * 45 - 67.5), String(value), { size: 16 }),
  ]);
  return figure('A round spinner with equal sections numbered 2, 7, 4, 9, 5, 1, 8 and 3.', 172, [
    circle(center, 76, REGION),
    ...sections,
    arrow(center, polar(center, 44, -67.5)),
    dot(center, 'warm'),
  ]);
}

function petsChart(): Figure {
  const level = (students: number): number => 146 - students * 14;
  const scale = steps(0, 8, 2).flatMap((students) => [
    path(`M48 ${level(students)}h208`, GRID_LINE),
    label([40, level(students)], String(students), { ...SCALE_TEXT, anchor: 'end' }),
  ]);
  const bars = [4, 8, 6, 2].flatMap((students, pets) => [
    rect([60 + pets * 50, level(students)], 34, level(0) - level(students), REGION),
    label([77 + pets * 50, 158], String(pets), SCALE_TEXT),
  ]);
  return figure(
    'A bar chart. Four students have no pets, eight have one pet, six have two pets, and two have three pets.',
    190,
    [
      ...scale,
      ...bars,
      path(`M48 26V${level(0)}h208`),
      label([48, 13], 'Students'),
      label([152, 177], 'Number of pets'),
    ],
  );
}

function scaleMark(x: number, value: string, meaning: string): Shape {
  return group([
    path(`M${x} 36v16`),
    label([x, 20], meaning, { color: 'cool' }),
    label([x, 66], value),
  ]);
}

function probabilityScale(): Figure {
  return figure('A scale on which 0 is impossible, 0.5 is an even chance and 1 is certain.', 82, [
    path('M46 44h188'),
    scaleMark(46, '0', 'impossible'),
    scaleMark(140, '0.5', 'even chance'),
    scaleMark(234, '1', 'certain'),
  ]);
}

export const probabilityFigures: FigureSet = {
  spinner,
  'pets-chart': petsChart,
  'probability-scale': probabilityScale,
};
