/** Halves go up, also when floating point leaves one a hair short. */
export function round(value: number): number {
  return Math.round(value + 1e-9);
}
