/** Colors for lines and labels, by role. The theme gives each a light and a dark value. */
export type Ink = 'ink' | 'soft' | 'cool' | 'warm';

/** Colors for areas. Every ink is readable on each of the four washes. */
export type Paint = Ink | 'paper' | 'shade' | 'coolWash' | 'warmWash';

export interface Pen {
  stroke?: Paint | 'none';
  fill?: Paint | 'none';
  weight?: number;
  dashed?: boolean;
}

export interface Lettering {
  anchor?: 'start' | 'middle' | 'end';
  color?: Ink;
  size?: number;
}

export interface PathShape extends Pen {
  kind: 'path';
  d: string;
}

export interface LabelShape extends Lettering {
  kind: 'label';
  at: Point;
  text: string;
}

interface GroupShape {
  kind: 'group';
  transform: string;
  shapes: Shape[];
}

export type Shape = PathShape | LabelShape | GroupShape;

export type Point = readonly [x: number, y: number];

export interface Drawing {
  /** What a screen reader says. It never gives the answer away. */
  description: string;
  width: number;
  height: number;
  shapes: Shape[];
}

export interface Figure extends Drawing {
  /** One picture per choice, for Assembling Objects. */
  choices?: Drawing[];
}

/** Figures by name. Each is built only when it is shown. */
export type FigureSet = Record<string, () => Figure>;
