import { bank } from '@/content/bank';

import { storedForm } from '../../dev/stored-form';
import { DAY, idle, idsIn, killedAtEachWrite, MINUTE, newPhone } from '../../test/phone';
import { saved } from '../../test/saved';

const EXAM_TIME = 207 * MINUTE;

let phone, app;
beforeEach(async () => {
  phone = newPhone(await storedForm(saved({ unlocked: true })));
  app = await phone.launch();
});

const storedNow = () => idle().then(() => Object.fromEntries(phone.values));
const chosen = ({ attempts }) => attempts.filter(({ chosenIndex }) => chosenIndex !== null);

describe('practice', () => {
  test.each([
    ['in the middle of a session', 3],
    ['on the last question', 1],
  ])('a double answer %s makes one attempt, the first', async (_, length) => {
    const id = app.drill(idsIn('AR', length));
    app.answer(id, { at: 0, right: false });
    app.answer(id, { at: 0 });

    expect(app.get().attempts).toMatchObject([{ correct: false }]);
    expect((await phone.relaunch()).get().attempts).toMatchObject([{ correct: false }]);
  });

  test('a session left at question 3 goes on from question 3', async () => {
    const id = app.drill();
    app.answer(id);
    app.answer(id, { right: false });
    app = await phone.relaunch();

    expect(app.session(id)).toMatchObject({ status: 'active', currentIndex: 2, scoreCorrect: 1 });
    expect(app.get().attempts).toHaveLength(2);
  });

  test('after a kill, the session, mistakes and streak agree with the attempts', async () => {
    const id = app.drill();
    const outcomes = await killedAtEachWrite(await storedNow(), (dying) =>
      dying.answer(id, { right: false }),
    );

    const counts = outcomes.map(({ app: reopened }) => {
      const { attempts, sessions, mistakes, profile } = reopened.get();
      return [attempts.length, sessions[0].currentIndex, mistakes.length, profile.streakCount];
    });
    expect(counts).toEqual([[0, 0, 0, 0], ...Array(3).fill([1, 1, 1, 1])]);
  });

  test('a rehearsal takes no answer once its subtest has run out of time', () => {
    const questionIds = [...idsIn('GS', 2), ...idsIn('AR', 2)];
    const id = app.actions.startPractice({ mode: 'rehearsal', questionIds });
    app.actions.startPart(id);
    phone.now += 12 * MINUTE;
    app.answer(id);

    expect(app.get().attempts).toEqual([]);
    expect(app.session(id)).toMatchObject({ status: 'active', currentIndex: 2 });
  });

  test('the day rolls over at local midnight', () => {
    const todayAt = (time) => {
      phone.now = Date.parse(time);
      app.actions.keepTime();
      return app.get().today;
    };
    expect(todayAt('2027-01-07T23:59:59-05:00')).toBe('2027-01-07');
    expect(todayAt('2027-01-08T00:00:00-05:00')).toBe('2027-01-08');
  });
});

describe('an exam', () => {
  let id;
  beforeEach(() => {
    id = app.actions.startExam('A');
    for (let at = 0; at < 4; at++) app.answer(id, { at });
  });

  test('left overnight submits once, with blanks wrong, and earns no streak day', async () => {
    phone.now += DAY;
    const morning = await phone.relaunch();
    morning.actions.keepTime();

    expect(morning.session(id)).toMatchObject({ status: 'submitted', scoreCorrect: 4 });
    expect(morning.get().attempts).toHaveLength(135);
    expect(morning.get().mistakes).toHaveLength(131);
    expect(morning.get().profile).toMatchObject({ streakCount: 1, lastStudyDate: '2027-01-07' });
    expect(morning.get().expiredExamId).toBe(id);

    const later = await phone.relaunch();
    expect(later.saved()).toEqual(morning.saved());
    expect(later.get().expiredExamId).toBeUndefined();
  });

  test('whose deadline falls after midnight earns no day for its blanks', async () => {
    app.actions.abandon(id);
    phone.now = Date.parse('2027-01-07T23:00:00-05:00');
    app.answer(app.actions.startExam('B'));
    phone.now += DAY;
    await phone.relaunch();

    const { attempts, profile } = (await phone.relaunch()).get();
    expect(attempts).toHaveLength(135);
    expect(profile).toMatchObject({ streakCount: 1, lastStudyDate: '2027-01-07' });
  });

  test.each([
    ['counts a choice one second before the deadline', -1000, 5],
    ['counts no choice at the deadline', 0, 4],
    ['counts no choice after the deadline', MINUTE, 4],
  ])('%s', async (_, late, counted) => {
    phone.now += EXAM_TIME + late;
    app.answer(id, { at: 4 });
    app.actions.submitExam(id);

    expect(chosen((await phone.relaunch()).get())).toHaveLength(counted);
  });

  test('stays closed when the clock is set back after its deadline', () => {
    phone.now += EXAM_TIME;
    app.actions.keepTime();
    const closed = app.saved();
    phone.now -= EXAM_TIME;
    app.answer(id, { at: 4 });

    expect(app.saved()).toEqual(closed);
  });

  test('submitted twice, right after the last tap, scores 135 of 135 once', async () => {
    for (let at = 4; at < 135; at++) app.answer(id, { at });
    app.actions.submitExam(id);
    app.actions.submitExam(id);

    expect(app.get().attempts).toHaveLength(135);
    expect((await phone.relaunch()).session(id).scoreCorrect).toBe(135);
  });

  test('whose submit is cut short by a kill is either still running or graded whole', async () => {
    const [untouched, ...begun] = await killedAtEachWrite(await storedNow(), (dying) =>
      dying.actions.submitExam(id),
    );

    expect(untouched.app.saved()).toEqual(app.saved());
    expect(begun.length).toBeGreaterThan(2);
    for (const { app: reopened } of begun) {
      expect(reopened.session(id)).toMatchObject({ status: 'submitted', scoreCorrect: 4 });
      expect(reopened.get().attempts).toHaveLength(135);
      expect(reopened.get().mistakes).toHaveLength(131);
    }
  });

  test('that is discarded records nothing', async () => {
    app.actions.abandon(id);
    phone.now += DAY;

    expect((await phone.relaunch()).saved()).toMatchObject({
      attempts: [],
      mistakes: [],
      sessions: [{ status: 'abandoned' }],
    });
  });

  test('in progress keeps another from starting', () => {
    expect(app.actions.startExam('B')).toBe(id);
    expect(app.get().sessions).toHaveLength(1);
  });
});

describe('a bank that has lost a question', () => {
  function lose(lost) {
    const find = (id) => (id === lost ? undefined : bank.find(id));
    phone.bank = { ...bank, find, findAll: (ids) => ids.flatMap((id) => find(id) ?? []) };
    return phone.relaunch();
  }

  test('leaves the history, streak and unlock whole', async () => {
    const [lost] = idsIn('AR', 1);
    app.answer(app.drill([lost]), { right: false });
    app.actions.toggleBookmark(lost);

    const updated = await lose(lost);
    expect(updated.saved()).toEqual(app.saved());
    expect(updated.get().storageTrouble).toBeUndefined();
  });

  test.each([
    ['already answered', 0, 1],
    ['on screen', 1, 2],
    ['still to come', 2, 1],
  ])('lets a drill go on when that question was %s', async (_, lost, next) => {
    const ids = idsIn('AR', 3);
    const id = app.drill(ids);
    app.answer(id);
    app = await lose(ids[lost]);
    app.answer(id);

    expect(app.get().attempts.map(({ questionId }) => questionId)).toEqual([ids[0], ids[next]]);
  });

  test('grades an exam in progress without it', async () => {
    const id = app.actions.startExam('A');
    app.answer(id, { at: 0 });
    app.answer(id, { at: 134 });
    app.actions.goToQuestion(id, 134);
    app = await lose(app.session(id).questionIds[134]);
    expect(app.session(id).currentIndex).toBe(133);

    app.actions.submitExam(id);
    expect(app.get().attempts).toHaveLength(134);
    expect(app.session(id).scoreCorrect).toBe(1);
  });
});
