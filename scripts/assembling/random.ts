import { createHash } from 'node:crypto';

import { sortBy } from '@/lib/lists';

/** Gives numbers from 0 up to 1. */
export type Random = () => number;

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** The Park-Miller generator, started from a hash so that similar seeds share nothing. */
export function seeded(seed: string): Random {
  let state = (createHash('sha256').update(seed).digest().readUInt32BE() % (MODULUS - 1)) + 1;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}

export function pick<Item>(random: Random, items: readonly Item[]): Item {
  const item = items[Math.floor(random() * items.length)];
  if (item === undefined) throw new Error('There is nothing to pick from');
  return item;
}

export function shuffled<Item>(random: Random, items: readonly Item[]): Item[] {
  return sortBy(items, random);
}

/** The first result that `attempt` gives within so many tries. */
export function firstFound<Result>(
  tries: number,
  attempt: () => Result | undefined,
): Result | undefined {
  for (let count = 0; count < tries; count += 1) {
    const result = attempt();
    if (result !== undefined) return result;
  }
  return undefined;
}
