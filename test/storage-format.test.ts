import { createHash } from 'node:crypto';

import stored from './fixtures/storage-1.json';
import { DAY, newPhone } from './phone';

const TAKEN_AT = Date.parse('2027-01-07T12:00:00-05:00');

const rowsOf = (...keys) => keys.flatMap((key) => JSON.parse(stored[key]));

let phone, app;
beforeEach(async () => {
  phone = Object.assign(newPhone(stored), { now: TAKEN_AT });
  app = await phone.launch();
});

// Phones hold data like this. A new format gets a new file beside it, and must still open this one.
test('the sample of the first storage format never changes', () => {
  expect(createHash('sha256').update(JSON.stringify(stored)).digest('hex')).toBe(
    'b3d2e3bbd92a1fba00da17cf69d72b55ca2acfd7350c84c652dc9959a709aa0a',
  );
});

test('the first format opens whole', () => {
  expect(app.get().storageTrouble).toBeUndefined();
  expect(app.saved()).toMatchObject({
    attempts: rowsOf('attempts', 'attempts.1'),
    sessions: rowsOf('sessions'),
    mistakes: rowsOf('mistakes'),
    bookmarks: rowsOf('bookmarks'),
    profile: JSON.parse(stored.profile),
  });
});

test('its unfinished drill and exam go on, and are saved beside the rest', async () => {
  const [drill, exam] = rowsOf('sessions').filter(({ status }) => status === 'active');
  const before = app.get().attempts;
  app.answer(drill.id);
  phone.now += DAY;
  await phone.relaunch();

  expect((await phone.relaunch()).get().attempts).toMatchObject([
    ...before,
    { sessionId: drill.id, questionId: drill.questionIds[2] },
    ...exam.questionIds.map((questionId) => ({
      sessionId: exam.id,
      questionId,
      chosenIndex: exam.choices[questionId]?.index ?? null,
    })),
  ]);
});
