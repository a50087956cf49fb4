import * as fc from 'fast-check';

import { memoryStorage } from '../../../dev/memory-storage';
import { sampleStudy } from '../../../dev/sample-study';
import { DAY, idsIn, newPhone, NOON } from '../../../test/phone';
import { openArchive } from './archive';

const TABLES = ['attempts', 'sessions', 'mistakes', 'bookmarks'];
const ROWS = 4;

const sample = JSON.parse(
  JSON.stringify(sampleStudy({ answers: 175, days: 4, now: NOON, seed: 2 })),
);
const good = Object.fromEntries(TABLES.map((table) => [table, sample[table].slice(0, ROWS)]));
const stored = Object.fromEntries(
  Object.entries({ ...good, profile: sample.profile }).map(([key, json]) => [
    key,
    JSON.stringify(json),
  ]),
);

const check = (...property) => fc.assert(fc.asyncProperty(...property), { seed: 7, numRuns: 120 });
const anyJson = fc.jsonValue({ maxDepth: 2 });

/** A field of `row`, and a value of some other type. */
const mistyped = (row) =>
  fc
    .tuple(fc.constantFrom(...Object.keys(row)), anyJson)
    .filter(([field, value]) => typeof value !== typeof row[field])
    .filter(([field, value]) => !(field === 'chosenIndex' && value === null));

/**
 * What is read when `key` holds `text`. Whatever the text, the app must then open and save more,
 * and text that it reported as unread must still be on the phone.
 */
async function read(key, text) {
  const phone = newPhone({ ...stored, [key]: text });
  const { saved, unread } = await openArchive(memoryStorage(new Map(phone.values)));

  const app = await phone.launch();
  const [questionId] = idsIn('SI', 1);
  const sessionId = app.drill([questionId]);
  app.answer(sessionId, { right: false });
  app.actions.toggleBookmark(questionId);
  phone.now += DAY;
  const next = (await phone.relaunch()).get();

  expect(next.attempts).toContainEqual(expect.objectContaining({ sessionId, questionId }));
  expect(next.bookmarks).toEqual(app.get().bookmarks);
  expect(next.storageTrouble).toBeUndefined();
  if (unread) expect([...phone.values.values()]).toContain(text);
  return { value: saved[key], unread };
}

test.each(Object.keys(stored))('the app opens and saves whatever text %s holds', (key) =>
  check(fc.oneof(fc.string({ unit: 'binary' }), fc.string(), fc.json()), async (text) => {
    await read(key, text);
  }),
);

describe.each(TABLES)('%s', (table) => {
  const rows = good[table];
  const withRow = (row, place) =>
    JSON.stringify([...rows.slice(0, place), row, ...rows.slice(place)]);
  const stranger = { ...rows[0], id: 'stranger', questionId: 'ZZ-000' };

  test('cut off anywhere keep every row before the cut', () =>
    check(fc.nat(stored[table].length - 1), async (length) => {
      const before = rows.filter(
        (_, index) => JSON.stringify(rows.slice(0, index + 1)).length - 1 <= length,
      );
      const { value, unread } = await read(table, stored[table].slice(0, length));

      expect(value.slice(0, before.length)).toEqual(before);
      expect(value.length).toBeLessThanOrEqual(before.length + 1);
      expect(unread).toBe(true);
    }));

  test('lose only the row that is not a row at all', () =>
    check(anyJson, fc.nat(ROWS), async (junk, place) => {
      expect(await read(table, withRow(junk, place))).toEqual({ value: rows, unread: true });
    }));

  test('keep their good rows beside one with a wrong type, which never gets in', () =>
    check(mistyped(rows[0]), fc.nat(ROWS), async ([field, wrong], place) => {
      const { value } = await read(table, withRow({ ...stranger, [field]: wrong }, place));

      expect(value).toEqual(expect.arrayContaining(rows));
      expect(value.map((row) => row[field])).not.toContainEqual(wrong);
    }));

  test('take an unknown question id as a good row', () =>
    check(
      fc.oneof(fc.string(), fc.constantFrom('AR-99999', 'AR', '__proto__', 'constructor')),
      fc.constantFrom('drill', 'rehearsal', 'exam'),
      async (id, mode) => {
        const deadlineAt = '2027-01-07T13:00:00-05:00';
        const row = { ...stranger, questionId: id, questionIds: [id], status: 'active' };
        const { value, unread } = await read(table, withRow({ ...row, mode, deadlineAt }, 0));

        expect(value.slice(1)).toEqual(rows);
        expect(unread).toBe(false);
      },
    ));
});

describe('the profile', () => {
  test('cut off anywhere after its first field keeps the unlock', () =>
    check(
      fc.integer({ min: '{"unlocked":true'.length, max: stored.profile.length - 1 }),
      async (length) => {
        expect(await read('profile', stored.profile.slice(0, length))).toMatchObject({
          value: { unlocked: true },
          unread: true,
        });
      },
    ));

  test('loses only the field that has a wrong type', () =>
    check(mistyped(sample.profile), async ([field, wrong]) => {
      const damaged = { ...sample.profile, [field]: wrong };
      const { value } = await read('profile', JSON.stringify(damaged));

      expect(value[field]).not.toEqual(wrong);
      expect({ ...value, [field]: wrong }).toEqual(damaged);
    }));
});
