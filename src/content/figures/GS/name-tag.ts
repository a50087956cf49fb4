import type { Point, Shape } from '@/types/figure';

import { dot } from '../kit/marks';
import { group, label, line } from '../kit/shapes';

/** A name to the right of a drawing, with a leader back to its part. */
export function nameTag([x, y]: Point, part: Point, name: string): Shape {
  return group([
    line([[x - 6, y], part], { stroke: 'cool', weight: 1.5 }),
    dot(part, 'cool'),
    label([x, y], name, { anchor: 'start', size: 13 }),
  ]);
}
