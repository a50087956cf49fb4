import type { Figure, FigureSet } from '@/types/figure';

import { crate, floor, guide } from '../kit/loads';
import { arrow, dot } from '../kit/marks';
import { figure, label, path, rect } from '../kit/shapes';
import { hydraulicLift, LIQUID, tank } from '../kit/tanks';
import { letter, lineup } from './panels';

function taperedPipe(): Figure {
  const top = 'M10 36H76L92 16H136L160 42H196L212 52H270';
  const bottom = '270 72H212L196 82H160L136 108H92L76 88H10';
  return figure(
    'Water flows through a pipe whose width changes. It is fairly wide at W, widest at X, narrower at Y and narrowest at Z.',
    138,
    [
      path(`${top}L${bottom}Z`, LIQUID),
      path(`${top}M${bottom}`),
      arrow([14, 62], [42, 62], 'cool'),
      ...[56, 114, 178, 242].flatMap((x, index) => [
        dot([x, 62]),
        guide([x, 62], [x, 116]),
        label([x, 126], letter(index)),
      ]),
    ],
  );
}

function siphon(): Figure {
  const outer = 'M90 148V40Q90 14 116 14H164Q190 14 190 40V148';
  const inner = '181 148V40Q181 23 164 23H116Q99 23 99 40V148';
  return figure(
    'Two matching open tanks stand on one floor. The water is high in X and low in Y. A hose full of water arches over the rims, with one end near the bottom of each tank.',
    174,
    [
      floor(160),
      tank({ base: [72, 160], width: 96, height: 114, depth: 100 }),
      tank({ base: [208, 160], width: 96, height: 114, depth: 32 }),
      path(`${outer}L${inner}Z`, LIQUID),
      path(`${outer}M${inner}`, { weight: 1.5 }),
      label([54, 34], 'X'),
      label([226, 34], 'Y'),
    ],
  );
}

export const fluidFigures: FigureSet = {
  'pipe-widths': taperedPipe,
  siphon,
  'tank-plugs': () =>
    figure(
      'An open tank of water with four plugs down one side, from W near the surface through X and Y to Z near the bottom.',
      178,
      [
        floor(164, 50, 230),
        tank({ base: [130, 164], width: 110, height: 154, depth: 140 }),
        ...[44, 78, 112, 146].flatMap((y, index) => [
          rect([180, y - 5], 16, 10, { fill: 'warmWash' }),
          label([212, y], letter(index)),
        ]),
      ],
    ),
  'tank-shapes': () =>
    figure(
      'Three open tanks, filled to one level. X is a narrow tube, Y is wide at the bottom and narrow at the top, and Z is narrow at the bottom and wide at the top.',
      150,
      [
        guide([8, 38], [272, 38]),
        ...lineup(
          [{ width: 26 }, { width: 96, topWidth: 50 }, { width: 30, topWidth: 82 }].map((shape) => [
            tank({ base: [0, 120], height: 104, depth: 82, ...shape }),
          ]),
          136,
        ),
      ],
    ),
  'floating-blocks': () =>
    figure(
      'Four blocks of equal size float in water. About half of W is under the surface, nearly all of X, a fifth of Y, and two thirds of Z.',
      130,
      [
        tank({ base: [140, 120], width: 260, height: 84, depth: 58 }),
        ...[0.5, 0.9, 0.2, 0.67].map((sunk, index) =>
          crate([47 + index * 62, 62 + 38 * sunk], letter(index), 50, 38),
        ),
      ],
    ),
  'watering-can': () =>
    figure(
      'An open watering can with a spout that rises from low on its side. Line W is at the rim, X is between the rim and the height of the spout’s tip, Y is level with the tip, and Z is where the spout joins the can.',
      176,
      [
        floor(162),
        path('M76 44C22 40 22 132 76 128M76 54C36 52 36 120 76 118'),
        path('M76 20V162H176V150L250 86M232 86L176 128V20'),
        ...[22, 54, 86, 128].flatMap((y, index) => [
          guide([78, y], [114, y]),
          label([126, y], letter(index)),
          guide([140, y], [176, y]),
        ]),
      ],
    ),
  'hydraulic-areas': () =>
    figure(
      'Two joined cylinders of oil. A 24-pound push acts on a piston with an area of 3 square inches. A load rests on a piston with an area of 12 square inches.',
      164,
      hydraulicLift(
        { width: 42, size: 'Area: 3 sq in', force: '24 lb' },
        { width: 84, size: 'Area: 12 sq in', force: '?' },
      ),
    ),
  'hydraulic-diameters': () =>
    figure(
      'Two joined cylinders of oil. A push acts on a piston 2 inches in diameter. A 900-pound load rests on a piston 6 inches in diameter.',
      164,
      hydraulicLift(
        { width: 34, size: 'Diameter: 2 in', force: 'Push' },
        { width: 102, size: 'Diameter: 6 in', force: '900 lb' },
      ),
    ),
  'hydraulic-advantage': () =>
    figure(
      'A 10-pound push on a piston of 1 square inch holds up 160 pounds on a piston of 16 square inches. The pressure in the oil is 10 psi.',
      164,
      [
        ...hydraulicLift(
          { width: 26, size: '1 sq in', force: '10 lb' },
          { width: 104, size: '16 sq in', force: '160 lb' },
        ),
        label([194, 104], '10 psi', { color: 'cool' }),
      ],
    ),
};
