import { bank } from '@/content/bank';

import { seededRandom } from '../dev/random';
import { storedForm } from '../dev/stored-form';
import { newLedger } from './ledger';
import { idle, newPhone, NOON } from './phone';
import { MOVES, ZONES } from './random-study';
import { attemptsFor, saved } from './saved';
import { HOME_ZONE, travelTo } from './time-zone';

const MOVES_PER_RUN = 20;

/** Short forms keep a run quick, and still cross a page when the log starts nearly full. */
const shortForms = {
  ...bank,
  form: (id) => ({
    ...bank.form(id),
    questionIds: bank.form(id).questionIds.filter((_, index) => index % 15 === 0),
  }),
};

let starts;
beforeAll(async () => {
  const nearlyAPage = attemptsFor({ MK: [45, 45], PC: [45, 45] }, NOON).map((attempt) => ({
    ...attempt,
    id: attempt.id.padEnd(64, '0'),
  }));
  const histories = [saved(), saved({ unlocked: true }, { attempts: nearlyAPage })];
  starts = await Promise.all(
    histories.map(async (history) => ({ history, stored: await storedForm(history) })),
  );
});
afterEach(() => travelTo(HOME_ZONE));

const repeats = (keys) => new Set(keys).size < keys.length;
const questionsOf = (rows) => rows.map(({ questionId }) => questionId);
const namesOfTrue = (checks) => Object.keys(checks).filter((name) => checks[name]);

function doubles({ attempts, sessions, mistakes, bookmarks, history }) {
  return namesOfTrue({
    'an answer counts twice': repeats(attempts.map((row) => row.sessionId + row.questionId)),
    'a session is listed twice': repeats(sessions.map(({ id }) => id)),
    'a mistake is listed twice': repeats(questionsOf(mistakes)),
    'a bookmark is listed twice': repeats(questionsOf(bookmarks)),
    'the total is not the number of attempts': history.total !== attempts.length,
  });
}

/** Where the mistakes and sessions disagree with the attempts. */
function disagreements({ attempts, sessions, mistakes }) {
  const latest = new Map(attempts.map((attempt) => [attempt.questionId, attempt]));
  const missed = [...latest.values()].filter(({ correct }) => !correct);
  const listed = (rows) => questionsOf(rows).sort().join();
  const inSessions = sessions.flatMap((session) => {
    const { mode, status, questionIds, currentIndex, scoreCorrect } = session;
    const own = attempts.filter(({ sessionId }) => sessionId === session.id);
    const right = own.filter(({ correct }) => correct).length;
    return namesOfTrue({
      'a score is not its right answers': status !== 'abandoned' && scoreCorrect !== right,
      'an exam is partly graded':
        mode === 'exam' && status === 'submitted' && own.length !== questionIds.length,
      'an answered question is asked again':
        status === 'active' && questionsOf(own).includes(questionIds[currentIndex]),
    });
  });
  return listed(missed) === listed(mistakes) ? inSessions : ['the mistakes are out of line'];
}

/**
 * Plays the script that `seed` gives, and throws at the first fault. The app dies at write number
 * `dieAt`; on a `flaky` phone it dies at random, and reads and writes fail too.
 */
async function play({ seed, dieAt, flaky = false, forms = shortForms }) {
  const random = seededRandom(seed);
  const pick = (items) => items[Math.floor(random() * items.length)];
  const mishap = (chance) => flaky && random() < chance;
  const { history, stored } = starts[seed % starts.length];
  const phone = Object.assign(newPhone(stored), { bank: forms });
  const ledger = newLedger(history);
  const run = { phone, ledger, pick, handedIn: new Set(), app: undefined, readAll: true };
  const story = [];

  function verify(faults) {
    if (faults.length > 0)
      throw new Error(`${faults.join('; ')}\nSeed ${seed}, dieAt ${dieAt}: ${story.join(', ')}`);
  }

  async function launch(unreadShare = 0) {
    story.push('launch');
    ledger.killed();
    run.readAll = true;
    phone.failRead = () => {
      if (unreadShare === 0 || random() >= unreadShare) return undefined;
      story.push('failed read');
      run.readAll = false;
      return pick(['reject', 'null']);
    };
    run.app = await phone.launch();
    const study = run.app.get();
    verify(doubles(study));
    if (run.readAll) verify([...ledger.audit(study), ...disagreements(study)]);
  }

  /** A change is saved once the app has outlived its writes without reporting trouble. */
  async function pause() {
    await idle();
    if (!run.app.isAlive()) story.push('death');
    else if (run.app.get().storageTrouble === 'write') story.push('failed write');
    else ledger.saved();
    if (run.app.isAlive() && !mishap(0.06)) return;
    verify(doubles(run.app.get()));
    if (mishap(0.15)) phone.dieAtWrite(pick([1, 2, 3]));
    await launch(mishap(0.4) ? 0.3 : 0);
  }

  travelTo(HOME_ZONE);
  if (dieAt) phone.dieAtWrite(dieAt);
  await launch();
  for (let moves = 0; moves < MOVES_PER_RUN; moves++) {
    if (mishap(0.08)) phone.dieAtWrite(pick([1, 2, 3, 4, 5]));
    if (mishap(0.15)) {
      const share = pick([0, 0, 0.3, 1]);
      phone.failWrite = () => random() < share;
    }
    const move = pick(MOVES);
    story.push(move.name);
    move(run);
    for (const { id, mode, status } of run.app.get().sessions)
      if (mode === 'exam' && status === 'submitted') run.handedIn.add(id);
    // Some moves follow so fast that the one before is still unwritten.
    if (random() < 0.75) await pause();
  }
  await pause();
  const writes = phone.writes.length;
  verify(doubles(run.app.get()));
  phone.mend();
  await launch();
  return { writes, story };
}

test.each(Object.entries(ZONES))(
  'travel to %s really moves the app to %s',
  async (zone, offset) => {
    travelTo(zone);
    const app = await newPhone().launch();

    expect(app.session(app.drill()).startedAt.slice(-6)).toBe(offset);
  },
);

test.each([...[1, 2, 3, 4].map((seed) => [seed, 'short', shortForms]), [7, 'full', bank]])(
  'script %i, with %s exams, loses nothing at whichever write it dies',
  async (seed, _, forms) => {
    const { writes } = await play({ seed, forms });
    expect(writes).toBeGreaterThan(MOVES_PER_RUN);

    for (let dieAt = 1; dieAt <= writes; dieAt++)
      expect((await play({ seed, forms, dieAt })).story).toContain('death');
  },
);

test('in 1,000 runs on a flaky phone, nothing saved is lost or counts twice', async () => {
  const stories = [];
  for (let seed = 1; seed <= 1000; seed++) stories.push((await play({ seed, flaky: true })).story);

  const events = new Set([
    'death',
    'failed read',
    'failed write',
    ...MOVES.map(({ name }) => name),
  ]);
  const rare = [...events].filter(
    (event) => stories.filter((story) => story.includes(event)).length < 300,
  );
  expect(rare).toEqual([]);
});
