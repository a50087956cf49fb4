import type { Figure, FigureSet, Shape } from '@/types/figure';

import { dimension, turnArrow } from '../kit/marks';
import { belt, sheave, type Wheel } from '../kit/pulleys';
import { figure, label } from '../kit/shapes';
import { letter, quartet } from './panels';

function crossed(): Figure {
  const x: Wheel = { center: [72, 66], radius: 48 };
  const y: Wheel = { center: [226, 66], radius: 24, counter: true };
  return figure(
    'Large pulley X turns clockwise. A belt that crosses itself in a figure eight joins it to small pulley Y.',
    132,
    [sheave(x, 'X', 'warmWash'), sheave(y, 'Y'), belt([x, y]), turnArrow(x.center, 31, -150, -45)],
  );
}

function measured(): Figure {
  const motor: Wheel = { center: [80, 60], radius: 50 };
  const fan: Wheel = { center: [220, 60], radius: 20 };
  return figure(
    'A belt joins a motor pulley 10 inches across to a fan pulley 4 inches across.',
    150,
    [
      sheave(motor, 'Motor', 'warmWash'),
      sheave(fan, 'Fan'),
      belt([motor, fan]),
      dimension([30, 122], [130, 122], '10 in'),
      dimension([200, 98], [240, 98], '4 in'),
    ],
  );
}

function serpentine(): Figure {
  const driver: Wheel = { center: [62, 128], radius: 34 };
  const driven: Wheel[] = [
    { center: [62, 36], radius: 22 },
    { center: [216, 38], radius: 27 },
    { center: [226, 144], radius: 15 },
    { center: [150, 116], radius: 20, counter: true },
  ];
  return figure(
    'One belt loops around a clockwise driver and pulleys W, X and Y, which are all inside the loop. Pulley Z presses on the belt from outside the loop. X is the largest of the four and Y the smallest.',
    186,
    [
      sheave(driver, undefined, 'warmWash'),
      ...driven.map((wheel, index) => sheave(wheel, letter(index))),
      belt([driver, ...driven]),
      turnArrow(driver.center, 20, -190, -30),
      label([62, 175], 'Driver'),
    ],
  );
}

function drive(driverRadius: number, drivenRadius: number): Shape[] {
  const driver: Wheel = { center: [-32, 0], radius: driverRadius };
  const driven: Wheel = { center: [32, 0], radius: drivenRadius };
  return [sheave(driver, 'M', 'warmWash'), sheave(driven), belt([driver, driven])];
}

export const beltFigures: FigureSet = {
  'belt-crossed': crossed,
  'belt-measured': measured,
  'belt-serpentine': serpentine,
  'belt-four-drives': () =>
    figure(
      'Four belt drives. In W a large motor pulley drives a small pulley. In X both are large. In Y a small motor pulley drives a large pulley. In Z both are small.',
      170,
      quartet([drive(25, 12), drive(25, 25), drive(12, 25), drive(12, 12)]),
    ),
};
