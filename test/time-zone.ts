import { runInThisContext } from 'node:vm';

// Jest hands a test a copy of `process.env`, and Node hears only of changes to the real one.
const { env } = runInThisContext('process');

export const HOME_ZONE = env.TZ;

/** Moves the whole worker, so a test file that travels must return to `HOME_ZONE`. */
export function travelTo(zone) {
  if (env.TZ !== zone) env.TZ = zone;
}
