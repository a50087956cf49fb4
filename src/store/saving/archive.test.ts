import { sampleStudy } from '../../../dev/sample-study';
import { storedForm } from '../../../dev/stored-form';
import { idle, idsIn, KEY_LIST, killedAtEachWrite, newPhone, NOON } from '../../../test/phone';

const history = sampleStudy({ answers: 235, days: 5, now: NOON, seed: 1 });
const [unseen] = idsIn('WK', 200).filter((id) =>
  history.attempts.every(({ questionId }) => questionId !== id),
);
const questionsOf = (rows) => rows.map(({ questionId }) => questionId).sort();

let stored, phone;
beforeEach(async () => {
  stored = await storedForm(history);
  phone = newPhone(stored);
});

describe.each(['reject', 'null'])('a read that fails (%s)', (failure) => {
  const failOn = (failing) => (phone.failRead = (key) => key === failing && failure);

  test.each(['attempts', 'attempts.2', 'sessions', 'mistakes', 'bookmarks', 'profile'])(
    'of %s is told and not overwritten, and the next launch has both old and new',
    async (key) => {
      failOn(key);
      const app = await phone.launch();
      expect(app.get().storageTrouble).toBe('read');
      const id = app.drill([unseen]);
      app.answer(id, { right: false });
      app.actions.toggleBookmark(unseen);
      await idle();
      expect(phone.values.get(key)).toBe(stored[key]);

      const next = (await phone.relaunch()).get();
      expect(next.attempts).toEqual([...history.attempts, app.get().attempts.at(-1)]);
      expect(next.sessions).toEqual([...history.sessions, app.session(id)]);
      for (const list of ['mistakes', 'bookmarks'])
        expect(questionsOf(next[list])).toEqual([...questionsOf(history[list]), unseen].sort());
      expect(next.profile).toMatchObject({
        unlocked: true,
        targetJobCode: history.profile.targetJobCode,
        streakCount: history.profile.streakCount + 1,
      });
      expect(next.storageTrouble).toBeUndefined();
    },
  );

  test('does not lower the score of the session whose answers it hides', async () => {
    phone = newPhone();
    const app = await phone.launch();
    const id = app.drill();
    app.answer(id);
    app.answer(id);
    await idle();
    failOn('attempts');
    (await phone.launch()).answer(id);

    expect((await phone.relaunch()).session(id).scoreCorrect).toBe(3);
  });

  test('of text that was set aside earlier does not let it be replaced', async () => {
    phone = newPhone({ bookmarks: 'second damage', 'bookmarks.damaged.1': 'first damage' });
    failOn('bookmarks.damaged.1');
    (await phone.launch()).actions.toggleBookmark(unseen);
    await idle();

    expect([...phone.values.values()]).toEqual(
      expect.arrayContaining(['first damage', 'second damage']),
    );
  });
});

describe('the list of keys', () => {
  test('gets a second try', async () => {
    phone.failRead = jest.fn().mockReturnValueOnce('reject');
    expect((await phone.launch()).saved()).toEqual(history);
  });

  test('that cannot be read is told, and nothing at all is written', async () => {
    phone.failRead = (key) => key === KEY_LIST && 'reject';
    const app = await phone.launch();
    expect(app.get().storageTrouble).toBe('read');

    app.answer(app.drill());
    await idle();
    expect(app.get()).toMatchObject({ storageTrouble: 'write', attempts: [{ correct: true }] });
    expect(phone.writes).toEqual([]);
  });
});

describe('a write that fails', () => {
  async function failToSave(table = '') {
    const app = await phone.launch();
    phone.failWrite = (key) => key.startsWith(table);
    app.answer(app.drill([unseen]), { right: false });
    app.actions.toggleBookmark(unseen);
    await idle();
    return app;
  }

  describe.each([
    ['on request', (app) => app.actions.save()],
    ['with the next change', (app) => app.actions.changeSettings({ hasGed: true })],
  ])('is told, and is tried again %s', (_, retry) => {
    test.each(['attempts', 'sessions', 'mistakes', 'bookmarks', 'profile'])('%s', async (table) => {
      const app = await failToSave(table);
      expect(app.get().storageTrouble).toBe('write');

      phone.mend();
      retry(app);
      await idle();
      expect(app.get().storageTrouble).toBeUndefined();
      expect((await phone.relaunch()).saved()).toEqual(app.saved());
    });
  });

  test('is told once, however long the trouble lasts', async () => {
    const app = await failToSave();
    app.actions.dismiss('storageTrouble');

    expect(await app.actions.save()).toBe(false);
    expect(app.get().storageTrouble).toBeUndefined();
  });

  test('does not hold back the unlock', async () => {
    phone = newPhone();
    const app = await failToSave('attempts');
    await app.actions.unlock();

    expect((await phone.launch()).get().profile.unlocked).toBe(true);
  });
});

describe('a reset', () => {
  const onlyTheUnlock = {
    attempts: [],
    sessions: [],
    mistakes: [],
    bookmarks: [],
    profile: {
      unlocked: true,
      onboarded: false,
      reminderOn: false,
      reminderTime: expect.any(String),
      streakCount: 0,
    },
  };

  test('removes every page, unread and damaged ones too, and keeps the unlock', async () => {
    phone = newPhone({ ...stored, bookmarks: '[{', 'profile.damaged.1': '{', other: 'not ours' });
    phone.failRead = (key) => key === 'attempts.1' && 'reject';
    const app = await phone.launch();
    app.answer(app.actions.startExam('B'));
    app.actions.reset();

    expect(app.saved()).toEqual(onlyTheUnlock);
    expect((await phone.relaunch()).saved()).toEqual(onlyTheUnlock);
    expect([...phone.values.keys()].sort()).toEqual(['other', 'profile']);
  });

  test('killed midway is finished at the next launch', async () => {
    const [untouched, ...begun] = await killedAtEachWrite(stored, (app) => app.actions.reset());

    expect(untouched.app.saved()).toEqual(history);
    expect(begun.length).toBeGreaterThanOrEqual(Object.keys(stored).length);
    for (const outcome of begun) {
      expect(outcome.app.saved()).toEqual(onlyTheUnlock);
      expect([...outcome.phone.values.keys()]).toEqual(['profile']);
    }
  });

  test('that fails is told and tried again, and keeps what was answered since', async () => {
    const app = await phone.launch();
    phone.failWrite = (key) => key === 'attempts.1';
    app.actions.reset();
    app.answer(app.drill([unseen]));
    await idle();
    expect(app.get().storageTrouble).toBe('write');

    phone.mend();
    expect(await app.actions.save()).toBe(true);
    expect(questionsOf((await phone.relaunch()).get().attempts)).toEqual([unseen]);
  });

  test('with nothing to remove succeeds, and unlocks nothing', async () => {
    phone = newPhone();
    const app = await phone.launch();
    app.actions.reset();
    await idle();

    expect(app.get().storageTrouble).toBeUndefined();
    expect((await phone.relaunch()).get().profile.unlocked).toBe(false);
  });
});
