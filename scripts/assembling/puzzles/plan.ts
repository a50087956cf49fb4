import type { Level } from '../item';

/** The figures that get cut up, centered on the origin. A cut may start at any listed corner. */
export const WHOLES = {
  square: '-45,-45 45,-45 45,45 -45,45',
  rectangle: '-57,-36 57,-36 57,36 -57,36',
  triangle: '0,-49.4 57,49.4 -57,49.4',
  'right triangle': '-51,-51 51,51 -51,51',
  diamond: '0,-48 60,0 0,48 -60,0',
  trapezoid: '-30,-39 30,-39 60,39 -60,39',
  parallelogram: '-30,-39 60,-39 30,39 -60,39',
  pentagon: '0,-48 50.4,-11.4 31.2,47.9 -31.2,47.9 -50.4,-11.4',
  hexagon: '-27,-46.8 27,-46.8 54,0 27,46.8 -27,46.8 -54,0',
  house: '0,-51 42,-9 42,51 -42,51 -42,-9',
  kite: '-60,0 -24,-48 60,0 -24,48',
  arrow: '-57,-24 6,-24 6,-51 57,0 6,51 6,24 -57,24',
  'L shape': '-48,-48 0,-48 0,0 48,0 48,48 -48,48',
  'T shape': '-57,-45 57,-45 57,-3 24,-3 24,45 -24,45 -24,-3 -57,-3',
  gem: '-30,-45 30,-45 57,-15 0,48 -57,-15',
  banner: '-57,-39 57,-39 27,0 57,39 -57,39',
  circle: '0,-48,90 48,0,90 0,48,90 -48,0,90',
  arch: '-42,-6,90 0,-48,90 42,-6 42,48 -42,48',
  'quarter circle': '-48,-48,90 48,48 -48,48',
  'leaf shape': '-45,45,110 45,-45,110',
  shield: '-42,-48 42,-48 42,-6,70 0,51,70 -42,-6',
  fan: '-60,-21,84 60,-21 0,45.6',
  heart: '0,-30,180 39,9 0,48 -39,9,180',
  capsule: '-24,-36 24,-36,180 24,36 -24,36,180',
  teardrop: '-45,-45 0,-45,90 45,0,90 0,45,90 -45,0',
  barrel: '-33,-45 33,-45,80 33,45 -33,45,80',
};

/**
 * One change always moves a seam. The twist is the other: it moves a second seam, adds one, omits
 * one, or mirrors one so that the pieces beside it are flipped.
 */
export type Twist = 'move' | 'add' | 'omit' | 'mirror';

export interface PuzzlePlan {
  level: Level;
  whole: keyof typeof WHOLES;
  twist: Twist;
  /** Whether seams may curve. The outline may be curved either way. */
  arcs: boolean;
}

function lines(level: Level, whole: PuzzlePlan['whole'], twist: Twist = 'move'): PuzzlePlan {
  return { level, whole, twist, arcs: false };
}

function arcs(level: Level, whole: PuzzlePlan['whole'], twist: Twist = 'move'): PuzzlePlan {
  return { level, whole, twist, arcs: true };
}

export const PUZZLE_PLANS: Record<string, PuzzlePlan[]> = {
  'straight-puzzles': [
    lines(1, 'square'),
    lines(1, 'triangle'),
    lines(1, 'gem'),
    lines(1, 'rectangle'),
    lines(1, 'trapezoid'),
    lines(1, 'L shape'),
    lines(1, 'hexagon', 'add'),
    lines(1, 'arrow', 'add'),
    lines(1, 'kite'),
    lines(1, 'T shape', 'add'),
    lines(1, 'parallelogram'),
    lines(2, 'house'),
    lines(2, 'pentagon', 'omit'),
    lines(2, 'square'),
    lines(2, 'diamond'),
    lines(2, 'gem', 'omit'),
    lines(2, 'banner'),
    lines(2, 'right triangle'),
    lines(2, 'rectangle', 'mirror'),
    lines(2, 'L shape', 'omit'),
    lines(3, 'hexagon'),
    lines(3, 'square', 'mirror'),
    lines(3, 'trapezoid'),
    lines(3, 'house', 'mirror'),
  ],
  'curved-puzzles': [
    lines(1, 'circle'),
    arcs(1, 'square'),
    lines(1, 'arch'),
    lines(1, 'heart', 'add'),
    arcs(1, 'quarter circle'),
    lines(1, 'capsule'),
    arcs(1, 'circle'),
    arcs(1, 'leaf shape', 'add'),
    arcs(2, 'circle'),
    arcs(2, 'fan', 'omit'),
    lines(2, 'shield'),
    arcs(2, 'rectangle'),
    lines(2, 'teardrop', 'omit'),
    arcs(2, 'barrel'),
    arcs(3, 'circle'),
    arcs(3, 'arch', 'mirror'),
  ],
};
