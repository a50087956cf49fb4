import type { Figure, FigureSet, Shape } from '@/types/figure';

import {
  type Gear,
  gearAt,
  meshedWith,
  pitchRadius,
  rack,
  ringGear,
  spurGear,
  worm,
} from '../kit/gears';
import { upright } from '../kit/loads';
import { turnArrow } from '../kit/marks';
import { figure, label, polar } from '../kit/shapes';

function toothCount(gear: Gear, shift = 0): Shape {
  const [x, y] = gear.center;
  return label([x + shift, y + pitchRadius(gear) + 17], `${gear.teeth} teeth`);
}

function fiveInLine(): Figure {
  const first = gearAt([42, 78], 14, 4.2);
  const second = meshedWith(first, 10, 28);
  const third = meshedWith(second, 16, -30);
  const fourth = meshedWith(third, 12, 35);
  const fifth = meshedWith(fourth, 13, -25);
  return figure(
    'Five gears, numbered 1 to 5, each meshing with the next. An arrow shows gear 1 turning clockwise.',
    146,
    [
      ...[first, second, third, fourth, fifth].map((gear, index) =>
        spurGear(gear, index ? 'coolWash' : 'warmWash', `${index + 1}`),
      ),
      turnArrow(first.center, 44, -125, -65),
    ],
  );
}

function fourSizes(): Figure {
  const w = gearAt([41, 70], 16, 3.7);
  const x = meshedWith(w, 26, 10);
  const y = meshedWith(x, 9, -15);
  const z = meshedWith(y, 19, 10);
  return figure(
    'Four gears, each meshing with the next. W has 16 teeth, X has 26, Y has 9 and Z has 19.',
    146,
    [
      spurGear(w, 'warmWash', 'W'),
      spurGear(x, 'coolWash', 'X'),
      spurGear(y, 'warmWash', 'Y'),
      spurGear(z, 'coolWash', 'Z'),
    ],
  );
}

function pair(): Figure {
  const x = gearAt([70, 74], 12, 3.6);
  const y = meshedWith(x, 36);
  return figure('Gear X, with 12 teeth, meshes with gear Y, with 36 teeth.', 168, [
    spurGear(x, 'warmWash', 'X'),
    spurGear(y, 'coolWash', 'Y'),
    toothCount(x, -8),
    toothCount(y),
  ]);
}

function idler(): Figure {
  const x = gearAt([80, 72], 30, 4);
  const y = meshedWith(x, 10);
  const z = meshedWith(y, 20);
  return figure(
    'Gear X, with 30 teeth, meshes with gear Y, with 10 teeth, which meshes with gear Z, with 20 teeth.',
    162,
    [
      spurGear(x, 'warmWash', 'X'),
      spurGear(y, 'shade', 'Y'),
      spurGear(z, 'coolWash', 'Z'),
      toothCount(x),
      toothCount(z),
      label([164, 16], `${y.teeth} teeth`),
      upright(y.center[0], 27, 44, { stroke: 'soft', weight: 1.5 }),
    ],
  );
}

function compound(): Figure {
  const w = gearAt([44, 86], 12, 4);
  const x = meshedWith(w, 24);
  const y = gearAt(x.center, 10, 4);
  const z = meshedWith(y, 30);
  return figure(
    'Gear W, with 12 teeth, meshes with gear X, with 24. Gear Y, with 10 teeth, is on the same shaft as X and meshes with gear Z, with 30.',
    176,
    [
      spurGear(w, 'warmWash', 'W'),
      spurGear(x, 'shade'),
      spurGear(y, 'warmWash', 'Y'),
      spurGear(z, 'coolWash', 'Z'),
      label(polar(x.center, 33, 108), 'X'),
      toothCount(w, -4),
      toothCount(x, -8),
      toothCount(z),
      label([y.center[0], 14], `${y.teeth} teeth`),
      upright(y.center[0], 24, 72, { stroke: 'cool', weight: 1.5 }),
    ],
  );
}

function twoRacks(): Figure {
  const pinion = gearAt([146, 76], 18, 4.6);
  return figure(
    'A gear turns clockwise between two level toothed bars. Bar X meshes with the top of the gear and bar Y with the bottom.',
    152,
    [
      rack(pinion, 14, 'above'),
      rack(pinion, 14, 'below'),
      spurGear(pinion, 'warmWash'),
      turnArrow(pinion.center, 22, -190, -20),
      label([28, 23], 'X'),
      label([28, 129], 'Y'),
    ],
  );
}

function wormDrive(): Figure {
  const wheel = gearAt([140, 68], 26, 4.4);
  return figure(
    'A shaft with a screw thread, labeled worm, meshes with the teeth at the bottom of a large gear.',
    186,
    [
      worm(wheel, 6),
      spurGear(wheel, 'coolWash'),
      label([140, 46], 'Gear'),
      label([142, 173], 'Worm'),
    ],
  );
}

function insideRing(): Figure {
  const ring = gearAt([140, 94], 32, 4);
  const pinion = gearAt([140, 129], 14, 4);
  return figure(
    'Small gear X turns clockwise inside a large ring, Y. It meshes with teeth on the inside of the ring.',
    188,
    [
      ringGear(ring, 25),
      spurGear(pinion, 'warmWash', 'X'),
      turnArrow(pinion.center, 42, -125, -65),
      label([140, 16], 'Y'),
    ],
  );
}

function tradeOff(): Figure {
  const driver = gearAt([76, 84], 10, 5);
  const driven = meshedWith(driver, 20);
  return figure(
    'A 10-tooth driver turning clockwise meshes with a 20-tooth gear, which turns counterclockwise at half the speed.',
    164,
    [
      spurGear(driver, 'warmWash'),
      spurGear(driven, 'coolWash'),
      turnArrow(driver.center, 40, -150, -90),
      turnArrow(driven.center, 64, -50, -95),
      toothCount(driver, -8),
      toothCount(driven),
      label([48, 28], '2 turns', { color: 'warm' }),
      label([224, 28], '1 turn', { color: 'warm' }),
    ],
  );
}

export const gearFigures: FigureSet = {
  'gears-five': fiveInLine,
  'gears-four-sizes': fourSizes,
  'gears-pair': pair,
  'gears-idler': idler,
  'gears-compound': compound,
  'gears-two-racks': twoRacks,
  'gears-worm': wormDrive,
  'gears-ring': insideRing,
  'gears-trade-off': tradeOff,
};
