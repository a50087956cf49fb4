export type Level = 1 | 2 | 3;

/**
 * Two changes, crossed. Each shows in exactly two of the four pictures, so a majority vote among
 * the pictures says nothing about the key.
 */
export type Crossed<Value> = [neither: Value, first: Value, second: Value, both: Value];

/** A generated question before its pictures are shuffled: the key comes first. */
export interface Item<Geometry> {
  geometry: Geometry;
  stem: string;
  explanation: string;
  notes: string[];
}

const eitherWay = (turns: number[]): number[] => turns.flatMap((turn) => [turn, -turn]);

/** How far a shape is turned between the problem panel and a choice. */
export const TURNS: Record<Level, number[]> = {
  1: eitherWay([0, 0, 20, 30, 45]),
  2: eitherWay([45, 90, 90, 135, 180]),
  3: eitherWay([70, 105, 125, 145, 160]),
};
