import { bank } from '@/content/bank';
import { DOMAINS } from '@/types/content';

import { sampleStudy } from '../../../dev/sample-study';
import { storedForm } from '../../../dev/stored-form';
import { idle, newPhone, NOON } from '../../../test/phone';

const KB = 1024;

/** A sample history laid end to end, which is much quicker than playing a long one. */
function historyOf(answers) {
  const sample = sampleStudy({ answers: 1000, days: 30, now: NOON, seed: 1 });
  const repeated = (rows, ...fields) =>
    Array.from({ length: answers / 1000 }).flatMap((_, lap) =>
      rows.map((row) => ({
        ...row,
        ...Object.fromEntries(fields.map((field) => [field, `${lap}-${row[field]}`])),
      })),
    );
  return {
    ...sample,
    attempts: repeated(sample.attempts, 'id', 'sessionId').slice(0, answers),
    sessions: repeated(sample.sessions, 'id'),
  };
}

const history = historyOf(12_000);
let stored, phone, app;
beforeAll(async () => {
  stored = await storedForm(history);
});
beforeEach(async () => {
  // A phone lists its keys in no useful order. This one has attempts.10 before attempts.2.
  phone = newPhone(Object.fromEntries(Object.entries(stored).sort()));
  app = await phone.launch();
});

async function bytesWritten(act) {
  await idle();
  const before = phone.writes.length;
  act();
  await idle();
  return phone.writes.slice(before).reduce((sum, { value }) => sum + Buffer.byteLength(value), 0);
}

test('12,000 attempts load, in order, from a storage that refuses values over 2 MB', () => {
  expect(JSON.stringify(history.attempts).length).toBeGreaterThan(2048 * KB);
  expect(app.get().attempts).toHaveLength(12_000);
  expect(app.get().attempts).toEqual(history.attempts);
  expect(app.get().sessions).toEqual(history.sessions);
  expect(app.get().storageTrouble).toBeUndefined();
});

test.each(['attempts', 'sessions'])('%s continue as plain arrays on numbered pages', (name) => {
  const pages = [name, `${name}.1`, `${name}.2`].map((key) => JSON.parse(stored[key]));

  expect(pages.flat()).toEqual(history[name].slice(0, pages.flat().length));
  expect(Math.max(...pages.map(({ length }) => length))).toBeLessThanOrEqual(100);
});

test.each([
  [
    'an answer in a drill of the whole bank',
    () => app.drill(DOMAINS.flatMap((domain) => bank.inDomain(domain)).map(({ id }) => id)),
  ],
  [
    'an answer to the oldest of some 400 mistakes',
    () => {
      for (const form of ['A', 'B', 'C']) app.actions.submitExam(app.actions.startExam(form));
      return app.drill(app.get().mistakes.map(({ questionId }) => questionId));
    },
  ],
  ['an exam choice', () => app.actions.startExam('B')],
])('%s writes under 64 KB after 12,000 attempts', async (_, start) => {
  const id = start();
  const sizes = [];
  // More than a page of them, so that the fullest page is met.
  for (let at = 0; at < 135; at++)
    sizes.push(await bytesWritten(() => app.answer(id, { at, right: at % 2 === 0 })));

  expect(Math.min(...sizes)).toBeGreaterThan(0);
  expect(Math.max(...sizes)).toBeLessThan(64 * KB);
});

test('a launch with nothing to catch up writes nothing', async () => {
  phone.writes = [];
  await phone.relaunch();

  expect(phone.writes.map(({ key }) => key)).toEqual([]);
});
