import * as v from 'valibot';

import { cleanSlate, NEW_PROFILE } from '@/domain/study/profile';
import type { Profile, Saved } from '@/types/study';

import { readKey, type Reading, type Storage } from './read-key';
import {
  attemptSchema,
  bookmarkSchema,
  mistakeSchema,
  profileSchema,
  sessionSchema,
} from './schemas';
import { openTable } from './table';

/** Present while a reset is under way, so that one cut short by a kill is finished at launch. */
const RESET_MARK = 'resetting';
const ERASED_BY_RESET = /^((attempts|sessions|mistakes|bookmarks)(\.|$)|profile\.)/;

export interface Archive {
  saved: Saved;
  /** Whether something could not be read. */
  unread: boolean;
  /** Queues a write of whatever changed, and resolves to whether everything is now saved. */
  save: (saved: Saved) => Promise<boolean>;
  /** Like `save`, after removing all else that is stored, unreadable pages included. */
  replace: (saved: Saved) => Promise<boolean>;
}

interface Tables {
  rows: Omit<Saved, 'profile'>;
  news: boolean;
  write: (saved: Saved) => Promise<void>;
}

async function openTables(storage: Storage, keys: readonly string[]): Promise<Tables> {
  const byQuestion = {
    keyOf: (row: { questionId: string }): string => row.questionId,
    isLog: false,
  };
  const [attempts, sessions, mistakes, bookmarks] = await Promise.all([
    openTable(storage, keys, {
      name: 'attempts',
      schema: () => attemptSchema,
      keyOf: ({ sessionId, questionId }) => sessionId + questionId,
      isLog: true,
    }),
    openTable(storage, keys, {
      name: 'sessions',
      schema: () => sessionSchema,
      keyOf: ({ id }) => id,
      isLog: true,
    }),
    openTable(storage, keys, { name: 'mistakes', schema: () => mistakeSchema, ...byQuestion }),
    openTable(storage, keys, { name: 'bookmarks', schema: () => bookmarkSchema, ...byQuestion }),
  ]);
  return {
    rows: {
      attempts: attempts.rows,
      sessions: sessions.rows,
      mistakes: mistakes.rows,
      bookmarks: bookmarks.rows,
    },
    news: [attempts, sessions, mistakes, bookmarks].some(({ news }) => news),
    // Attempts go first: a submitted exam drops its choices, so they must be safe as attempts.
    write: async (saved) => {
      await attempts.write(saved.attempts);
      await sessions.write(saved.sessions);
      await mistakes.write(saved.mistakes);
      await bookmarks.write(saved.bookmarks);
    },
  };
}

async function readProfile(storage: Storage, keys: readonly string[]): Promise<Reading<Profile>> {
  if (!keys.includes('profile'))
    return { value: NEW_PROFILE, whole: true, writable: true, news: false };
  return readKey(storage, keys, 'profile', (json) => {
    const profile = v.safeParse(profileSchema, json);
    return { value: profile.success ? profile.output : NEW_PROFILE, whole: profile.success };
  });
}

const succeeds = (work: Promise<void>): Promise<boolean> =>
  work.then(
    () => true,
    () => false,
  );

/** Reads everything that is stored. It never rejects, and never overwrites what it could not read. */
export async function openArchive(storage: Storage): Promise<Archive> {
  // Without the list of keys no write is known to be safe, so it gets a second try.
  const keys = await storage.getAllKeys().catch(() => storage.getAllKeys().catch(() => undefined));
  if (!keys) {
    const refuse = async (): Promise<boolean> => false;
    return { saved: cleanSlate(false), unread: true, save: refuse, replace: refuse };
  }

  let resetting = keys.includes(RESET_MARK);
  const [profile, opened] = await Promise.all([
    readProfile(storage, keys),
    openTables(storage, resetting ? [] : keys),
  ]);
  let tables = opened;
  let writtenProfile = profile.value;
  let queue = Promise.resolve(true);

  async function writeProfile(next: Profile): Promise<void> {
    if (next === writtenProfile || !profile.writable) return;
    await storage.setItem('profile', JSON.stringify(next));
    writtenProfile = next;
  }

  async function writeRows(saved: Saved): Promise<void> {
    if (resetting) {
      await storage.setItem(RESET_MARK, 'true');
      await storage.multiRemove(
        (await storage.getAllKeys()).filter((key) => ERASED_BY_RESET.test(key)),
      );
      await writeProfile(saved.profile);
      await storage.multiRemove([RESET_MARK]);
      tables = await openTables(storage, []);
      resetting = false;
    }
    await tables.write(saved);
  }

  function enqueue(saved: Saved, reset: boolean): Promise<boolean> {
    queue = queue.then(async () => {
      resetting ||= reset;
      const rowsSaved = await succeeds(writeRows(saved));
      // The profile holds the unlock, so it is written even when the rows were not.
      await succeeds(writeProfile(saved.profile));
      return rowsSaved && writtenProfile === saved.profile;
    });
    return queue;
  }

  return {
    saved: resetting
      ? cleanSlate(profile.value.unlocked)
      : { ...opened.rows, profile: profile.value },
    unread: profile.news || opened.news,
    save: (saved) => enqueue(saved, false),
    replace: (saved) => enqueue(saved, true),
  };
}
