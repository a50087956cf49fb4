/** Turns plans into numbered questions. Each has its own seed, so editing one leaves the rest alone. */
import type { Question } from '@/types/content';

import type { Item, Level } from './item';
import { firstFound, type Random, seeded, shuffled } from './random';

export interface Entry<Geometry> {
  question: Question;
  geometry: Geometry;
}

const TRIES = 400;
const POSITIONS = [0, 1, 2, 3];
const FREE_IDS = ['AO-001', 'AO-032', 'AO-062'];

/** To replace a question whose pictures look poor, give it another take. */
const TAKES: Record<string, number> = {
  'AO-052': 2,
  'AO-056': 2,
  'AO-057': 2,
  'AO-058': 2,
  'AO-071': 2,
  'AO-075': 2,
};

/** Moves the key from the front to `correctIndex`, and the wrong choices into the order of `wrong`. */
function arranged<Value>(values: Value[], wrong: number[], correctIndex: number): Value[] {
  const order = [...wrong.slice(0, correctIndex), 0, ...wrong.slice(correctIndex)];
  return order.flatMap((index) => values.slice(index, index + 1));
}

export function generateEntries<
  Plan extends { level: Level },
  Geometry extends { choices: unknown[] },
>(
  plansByTopic: Record<string, Plan[]>,
  attempt: (random: Random, plan: Plan) => Item<Geometry> | undefined,
  firstNumber: number,
): Entry<Geometry>[] {
  const planned = Object.entries(plansByTopic).flatMap(([topic, plans]) => {
    const keys = shuffled(
      seeded(topic),
      plans.map((_, index) => index % POSITIONS.length),
    );
    return plans.map((plan, index) => ({ topic, plan, correctIndex: keys[index] ?? 0 }));
  });
  return planned.map(({ topic, plan, correctIndex }, index) => {
    const id = `AO-${String(firstNumber + index).padStart(3, '0')}`;
    const random = seeded(`${id} take ${TAKES[id] ?? 1}`);
    const item = firstFound(TRIES, () => attempt(random, plan));
    if (!item) throw new Error(`${id}: no pictures satisfy the plan ${JSON.stringify(plan)}`);
    const wrong = shuffled(random, POSITIONS.slice(1));
    return {
      geometry: { ...item.geometry, choices: arranged(item.geometry.choices, wrong, correctIndex) },
      question: {
        id,
        domain: 'AO',
        topic,
        difficulty: plan.level,
        free: FREE_IDS.includes(id),
        stem: item.stem,
        imageAsset: id,
        choices: POSITIONS.map((position) => `Picture ${position + 1}`),
        correctIndex,
        explanation: item.explanation,
        distractorNotes: arranged(item.notes, wrong, correctIndex),
      },
    };
  });
}
