import type { Paint, Shape } from '@/types/figure';

import { group, path } from '../kit/shapes';

/** An outlined hose or pipe that follows the path `d`. */
export function tube(d: string, inside: Paint, bore = 8): Shape {
  return group([path(d, { weight: bore + 3.5 }), path(d, { stroke: inside, weight: bore })]);
}
