import type { Level } from '../item';

/** A shape, and what the wrong pictures do to it. */
export type End =
  { change: 'move' | 'flip'; shape: string } | { change: 'swap'; shape: string; lookalike: string };

export interface ConnectionPlan {
  level: Level;
  ends: [End, End];
}

const move = (shape: string): End => ({ change: 'move', shape });
const flip = (shape: string): End => ({ change: 'flip', shape });
const swap = (shape: string, lookalike: string): End => ({ change: 'swap', shape, lookalike });
const join = (level: Level, ...ends: [End, End]): ConnectionPlan => ({ level, ends });

export const CONNECTION_PLANS: Record<string, ConnectionPlan[]> = {
  connections: [
    join(1, move('arrow'), move('heart')),
    join(1, move('house'), move('circle')),
    join(1, swap('square', 'rectangle'), move('teardrop')),
    join(1, move('five-pointed star'), move('half circle')),
    join(1, move('T shape'), swap('oval', 'circle')),
    join(1, move('shield'), move('diamond')),
    join(1, move('mushroom'), swap('triangle', 'trapezoid')),
    join(1, move('cross'), move('fish')),
    join(1, move('hexagon'), move('keyhole')),
    join(1, swap('four-pointed star', 'five-pointed star'), move('bottle')),
    join(1, move('crown'), move('square')),
    join(1, move('crescent'), move('triangle')),
    join(1, move('bow tie'), move('pentagon')),
    join(2, move('kite'), move('U shape')),
    join(2, move('trapezoid'), move('boot')),
    join(2, swap('pentagon', 'square'), move('arrowhead')),
    join(2, move('quarter circle'), move('crown')),
    join(2, move('flag'), swap('diamond', 'kite')),
    join(2, move('rectangle'), move('hatchet')),
    join(2, swap('half circle', 'quarter circle'), move('house')),
    join(2, move('mitten'), move('T shape')),
    join(2, move('right triangle'), move('crescent')),
    join(3, move('check mark'), move('chair')),
    join(3, move('F shape'), move('L shape')),
  ],
  mirrors: [
    join(1, flip('boot'), move('five-pointed star')),
    join(1, move('circle'), flip('flag')),
    join(1, flip('P shape'), move('arrow')),
    join(1, move('teardrop'), flip('chair')),
    join(2, flip('hatchet'), move('heart')),
    join(2, move('keyhole'), flip('L shape')),
    join(2, flip('hook'), move('trapezoid')),
    join(2, move('fish'), flip('F shape')),
    join(2, flip('key'), move('shield')),
    join(2, move('mushroom'), flip('right triangle')),
    join(2, flip('mitten'), flip('P shape')),
    join(2, move('bow tie'), flip('shark fin')),
    join(3, flip('lightning bolt'), flip('hook')),
    join(3, flip('Z shape'), flip('boot')),
    join(3, flip('parallelogram'), flip('key')),
    join(3, flip('shark fin'), flip('check mark')),
  ],
};
