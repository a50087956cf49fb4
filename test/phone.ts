import { bank as fullBank } from '@/content/bank';
import { openStudyStore } from '@/store/study-store';

import { memoryStorage } from '../dev/memory-storage';
import { wrongIndex } from './saved';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const NOON = Date.parse('2027-01-07T12:00:00-05:00');

/** What `failRead` is given when the app asks for the list of keys. */
export const KEY_LIST = '(keys)';

/** Lets every queued write finish, without asking for a save as `actions.save` would. */
export const idle = () => new Promise(setImmediate);

export const idsIn = (domain, count) =>
  fullBank
    .inDomain(domain)
    .slice(0, count)
    .map(({ id }) => id);

/** Storage as one launch sees it. Once that launch has died, nothing more of it gets through. */
function storageFor(phone, life) {
  const storage = memoryStorage(phone.values);

  function beforeWrite(key, value = '') {
    if (phone.writes.length + 1 === phone.fatalWrite && life.alive) {
      life.alive = false;
      phone.fatalWrite = undefined;
    }
    if (!life.alive) throw new Error('The app is dead');
    phone.writes.push({ key, value });
    if (phone.failWrite(key)) throw new Error('The disk is full');
  }

  return {
    async getAllKeys() {
      if (phone.failRead(KEY_LIST)) throw new Error('The keys could not be read');
      return storage.getAllKeys();
    },
    async getItem(key) {
      const failure = phone.failRead(key);
      if (failure === 'reject') throw new Error('The value could not be read');
      return failure === 'null' ? null : storage.getItem(key);
    },
    async setItem(key, value) {
      beforeWrite(key, value);
      await storage.setItem(key, value);
    },
    // Key by key, since only Android makes it atomic.
    async multiRemove(keys) {
      for (const key of keys) {
        beforeWrite(key);
        await storage.multiRemove([key]);
      }
    },
  };
}

/** The store, with shorthand for what a user does. */
function appOf(store, bank, life) {
  const { state, actions } = store;
  const session = (id) => state.getState().sessions.find((other) => other.id === id);

  /** Answers the current question, or the one `at` an index. */
  function answer(id, { right = true, at = session(id).currentIndex } = {}) {
    const question = bank.find(session(id).questionIds[at]);
    const index = right ? question.correctIndex : wrongIndex(question);
    actions.answer(id, { question, index, timeMs: 20_000 });
  }

  return {
    ...store,
    get: state.getState,
    isAlive: () => life.alive,
    session,
    answer,
    drill: (questionIds = idsIn('AR', 3)) => actions.startPractice({ mode: 'drill', questionIds }),
    saved() {
      const { attempts, sessions, mistakes, bookmarks, profile } = state.getState();
      return { attempts, sessions, mistakes, bookmarks, profile };
    },
  };
}

/** A phone holding the `stored` keys and values. A test changes it by setting its fields. */
export function newPhone(stored = {}) {
  let life = { alive: false };
  let ids = 0;
  const phone = {
    values: new Map(Object.entries(stored)),
    now: NOON,
    bank: fullBank,
    /** Given a key: 'reject', or 'null' to fail as iOS can, or nothing to let the read through. */
    failRead: () => undefined,
    failWrite: () => false,
    /** Every write and removal that was tried, as `{ key, value }`. */
    writes: [],
    events: [],
    fatalWrite: undefined,
    /** The app dies just before its nth write from now. */
    dieAtWrite(nth) {
      phone.fatalWrite = phone.writes.length + nth;
    },
    mend() {
      phone.failRead = () => undefined;
      phone.failWrite = () => false;
      phone.fatalWrite = undefined;
    },
    /** Kills the app if it is running, and opens it. */
    async launch() {
      life.alive = false;
      life = { alive: true };
      const store = await openStudyStore({
        storage: storageFor(phone, life),
        bank: phone.bank,
        clock: { now: () => phone.now },
        newId: () => `00000000-0000-4000-8000-${String(++ids).padStart(12, '0')}`,
        analytics: { track: (event) => phone.events.push(event) },
      });
      await idle();
      return appOf(store, phone.bank, life);
    },
    /** Lets the app finish writing, then opens it again with every fault gone. */
    async relaunch() {
      await idle();
      phone.mend();
      return phone.launch();
    },
  };
  return phone;
}

/** For each write that `act` makes, a phone whose app died just before it, and the reopened app. */
export async function killedAtEachWrite(stored, act) {
  const outcomes = [];
  for (let nth = 1; ; nth++) {
    const phone = newPhone(stored);
    const app = await phone.launch();
    phone.dieAtWrite(nth);
    act(app);
    await idle();
    if (app.isAlive()) return outcomes;
    outcomes.push({ phone, app: await phone.launch() });
  }
}
