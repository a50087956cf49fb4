/**
 * The stored geometry. shapes.json is drawn by hand; `npm run content:assemble` writes
 * connections.json and puzzles.json, both keyed by question id.
 *
 * An outline lists its corners clockwise as "x,y". A third number bends the edge that leaves the
 * corner into an arc of that many degrees, outward if positive: "-20,0,180 20,0" is a half circle.
 */

export interface Panel {
  width: number;
  height: number;
}

export const PROBLEM_PANEL: Panel = { width: 280, height: 120 };
export const CHOICE_PANEL: Panel = { width: 140, height: 120 };

/** Flips left to right, turns clockwise about the origin, then moves the origin to x, y. */
export interface Pose {
  x?: number;
  y?: number;
  turn?: number;
  flip?: boolean;
}

/** A place on a shape where a line can attach. */
export interface Spot {
  x: number;
  y: number;
  name: string;
}

export interface StockShape {
  outline: string;
  spots: Record<string, Spot>;
  /** Where two features of a lopsided shape point on a clock face, so that a flip can be heard. */
  hours?: Record<string, number>;
}

export interface Part extends Pose {
  shape: string;
  spot: string;
  /** The direction from the dot to its letter. Only the problem panel has letters. */
  letter?: number;
}

export interface Connection {
  lineLength: number;
  parts: Part[];
  choices: Part[][];
}

export interface Puzzle {
  whole: string;
  pieces: string[];
  choices: string[][];
}
