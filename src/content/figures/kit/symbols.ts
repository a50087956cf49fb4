import type { Point, Shape } from '@/types/figure';

import { circle, group, path } from './shapes';

/** A US schematic symbol, drawn about the origin for a wire that runs from left to right. */
export interface CircuitSymbol {
  /** How far from the origin the wire meets it on each side. */
  reach: number;
  /** How far it stands out from the wire, which is the room that its label must leave. */
  girth: number;
  shapes: Shape[];
  /** A letter at its center that stays upright. */
  letter?: string;
}

export function terminal(at: Point): Shape {
  return circle(at, 3, { fill: 'paper' });
}

/** A thin arrow that is part of a symbol. */
export function pointer(tip: Point, turn: number, length: number): Shape {
  const head = path('M0 0L-6 -2.5V2.5Z', { fill: 'ink', weight: 1 });
  return group([path(`M${-length} 0H-4`, { weight: 1.5 }), head], { at: tip, turn });
}

export function meter(letter: string): CircuitSymbol {
  return { reach: 14, girth: 14, shapes: [circle([0, 0], 14, { fill: 'coolWash' })], letter };
}

export const resistor: CircuitSymbol = {
  reach: 18,
  girth: 7,
  shapes: [path('M-18 0l3 -7l6 14l6 -14l6 14l6 -14l6 14l3 -7')],
};

/** The wire reaches the positive plate first. */
export const battery: CircuitSymbol = {
  reach: 10.5,
  girth: 14,
  shapes: [
    path('M-10.5 -14v28M-3.5 -7v14M3.5 -14v28M10.5 -7v14'),
    path('M-23 -11h8m-4 -4v8', { stroke: 'warm', weight: 1.5 }),
  ],
};

export const capacitor: CircuitSymbol = {
  reach: 4,
  girth: 13,
  shapes: [path('M-4 -13v26M4 -13v26')],
};

export function inductor(loops: number): CircuitSymbol {
  const reach = loops * 5;
  return { reach, girth: 9, shapes: [path(`M${-reach} 0${'a5 9 0 0 1 10 0'.repeat(loops)}`)] };
}

/** The wire reaches the anode first. */
export const diode: CircuitSymbol = {
  reach: 8,
  girth: 9,
  shapes: [path('M-8 -9L7 0L-8 9Z', { fill: 'ink' }), path('M8 -9v18')],
};

export const led: CircuitSymbol = {
  ...diode,
  shapes: [...diode.shapes, pointer([9, -25], -50, 14), pointer([18, -24], -50, 14)],
};

export const fuse: CircuitSymbol = {
  reach: 16,
  girth: 8,
  shapes: [path('M-16 0a8 8 0 0 1 16 0a8 8 0 0 0 16 0')],
};

export const lamp: CircuitSymbol = {
  reach: 14,
  girth: 14,
  shapes: [
    circle([0, 0], 14),
    path('M-14 0C-6 8 5 4 5 -3A5 5 0 0 0 -5 -3C-5 4 6 8 14 0', { weight: 1.5 }),
  ],
};

export const openSwitch: CircuitSymbol = {
  reach: 15,
  girth: 13,
  shapes: [path('M-15 0L12 -14'), terminal([-15, 0]), terminal([15, 0])],
};

export const acSource: CircuitSymbol = {
  reach: 14,
  girth: 14,
  shapes: [circle([0, 0], 14), path('M0 -8q-9 4 0 8t0 8', { weight: 1.5 })],
};

export const earthGround: Shape = path('M0 -16V2M-14 2h28M-9 8h18M-4 14h8');

/** An NPN transistor: base at the left, collector above and emitter below. */
export const transistor: Shape = group([
  circle([0, 0], 18),
  path('M-30 0H-8M-8 -10v20M-8 -4L8 -13V-26M8 13V26'),
  path('M-8 4L8 13'),
  path('M7 12.4L-2 11.6L1.6 5.2Z', { fill: 'ink', weight: 1 }),
]);
