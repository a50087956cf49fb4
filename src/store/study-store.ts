import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Source } from '@/domain/scores/sources';
import { toggleBookmark } from '@/domain/study/bookmarks';
import { enforceDeadlines, openStudy } from '@/domain/study/catch-up';
import { localDay, timestamp } from '@/domain/study/days';
import { chooseInExam, startExam, submitExam } from '@/domain/study/exam';
import { answerPractice, startPractice, type Answer } from '@/domain/study/practice';
import { cleanSlate, withBranch } from '@/domain/study/profile';
import { startPart } from '@/domain/study/rehearsal';
import {
  abandoned,
  activeExam,
  findSession,
  isOverdue,
  replaceSession,
  type Context,
  type SessionPlan,
} from '@/domain/study/sessions';
import { toggled } from '@/lib/lists';
import type { Analytics, Clock } from '@/lib/services';
import type { Bank, FormId } from '@/types/content';
import type { BranchId } from '@/types/scores';
import type { Day, Profile, Session, Study } from '@/types/study';

import { openArchive } from './saving/archive';
import type { Storage } from './saving/read-key';
import { trackChanges } from './track-changes';

export interface StudyState extends Study {
  today: Day;
  /** What the user has yet to be told about saving. */
  storageTrouble?: 'read' | 'write';
  /** An exam that submitted itself, whose result has not been offered yet. */
  expiredExamId?: string;
  /** The source of scores that the user switched to. */
  sourceKind?: Source['kind'];
}

type Settings = Pick<
  Profile,
  | 'onboarded'
  | 'examDate'
  | 'hasGed'
  | 'scoreGoal'
  | 'scoreSheet'
  | 'reminderOn'
  | 'reminderTime'
  | 'reminderDenied'
>;

export interface Actions {
  /** Returns the new session's id. */
  startPractice: (plan: SessionPlan) => string;
  /** Returns the id of the exam in progress, which is the new one unless another was running. */
  startExam: (formId: FormId) => string | undefined;
  answer: (sessionId: string, answer: Answer) => void;
  goToQuestion: (examId: string, index: number) => void;
  toggleFlag: (examId: string, questionId: string) => void;
  submitExam: (examId: string) => void;
  startPart: (rehearsalId: string) => void;
  abandon: (sessionId: string) => void;
  toggleBookmark: (questionId: string) => void;
  changeSettings: (settings: Partial<Settings>) => void;
  setBranch: (branch: BranchId | undefined) => void;
  setTargetJob: (branch: BranchId, code: string | undefined) => void;
  showSource: (kind: Source['kind']) => void;
  /** Resolves once the write is done. */
  unlock: () => Promise<void>;
  reset: () => void;
  /** Rolls the day over and ends whatever has run out of time. */
  keepTime: () => void;
  /** Writes whatever is still unsaved, and resolves to whether that worked. */
  save: () => Promise<boolean>;
  dismiss: (notice: 'storageTrouble' | 'expiredExamId') => void;
}

export interface StudyStore {
  state: StoreApi<StudyState>;
  actions: Actions;
}

export interface Environment {
  storage: Storage;
  bank: Bank;
  clock: Clock;
  newId: () => string;
  analytics?: Analytics;
}

/** The store exists only once storage has been read, so no default can be saved over real data. */
export async function openStudyStore({
  storage,
  bank,
  clock,
  newId,
  analytics,
}: Environment): Promise<StudyStore> {
  const archive = await openArchive(storage);
  const context = (): Context => ({ bank, newId, now: timestamp(clock.now()) });
  const state = createStore<StudyState>(() => ({
    ...openStudy(archive.saved, context()),
    today: localDay(clock.now()),
    storageTrouble: archive.unread ? 'read' : undefined,
  }));
  const { getState: get, setState: set } = state;
  if (analytics) state.subscribe((next, before) => trackChanges(before, next, analytics));

  let failing = false;
  async function save(write = archive.save): Promise<boolean> {
    const saved = await write(get());
    // The user hears once when saving stops working, and the notice goes when it works again.
    if (saved === failing) set({ storageTrouble: saved ? undefined : 'write' });
    failing = !saved;
    return saved;
  }

  function commit(change: Partial<StudyState>): Promise<boolean> {
    set(change);
    return save();
  }

  /** A session that has ended, by its deadline too, takes no more changes. */
  function changeStudy(id: string, change: (session: Session) => Study): void {
    actions.keepTime();
    const session = findSession(get().sessions, id);
    if (session?.status === 'active') void commit(change(session));
  }

  const changeSession = (id: string, change: (session: Session) => Session): void =>
    changeStudy(id, (session) => replaceSession(get(), change(session)));
  const changeProfile = (change: Partial<Profile>): Promise<boolean> =>
    commit({ profile: { ...get().profile, ...change } });

  const actions: Actions = {
    startPractice(plan) {
      const id = newId();
      void commit(startPractice(get(), plan, { ...context(), newId: () => id }));
      return id;
    },
    startExam(formId) {
      void commit(startExam(get(), formId, context()));
      return activeExam(get().sessions)?.id;
    },
    answer: (id, answer) =>
      changeStudy(id, (session) =>
        (session.mode === 'exam' ? chooseInExam : answerPractice)(
          get(),
          session,
          answer,
          context(),
        ),
      ),
    goToQuestion: (id, currentIndex) => changeSession(id, (exam) => ({ ...exam, currentIndex })),
    toggleFlag: (id, questionId) =>
      changeSession(id, (exam) => ({ ...exam, flagged: toggled(exam.flagged, questionId) })),
    submitExam: (id) =>
      changeStudy(id, (exam) => ({ ...submitExam(get(), exam, context()), sourceKind: undefined })),
    startPart: (id) => changeSession(id, (rehearsal) => startPart(rehearsal, context())),
    abandon: (id) => changeSession(id, abandoned),
    toggleBookmark: (id) =>
      void commit({ bookmarks: toggleBookmark(get().bookmarks, id, context().now) }),
    changeSettings: (settings) => void changeProfile(settings),
    setBranch: (branch) => void changeProfile(withBranch(get().profile, branch)),
    setTargetJob: (targetBranch, targetJobCode) =>
      void changeProfile({
        targetBranch,
        targetJobCode,
        ...(targetJobCode && { scoreGoal: undefined }),
      }),
    showSource: (sourceKind) => set({ sourceKind }),
    async unlock() {
      await (get().profile.unlocked ? save() : changeProfile({ unlocked: true }));
    },
    reset() {
      set(
        { ...openStudy(cleanSlate(get().profile.unlocked), context()), today: get().today },
        true,
      );
      failing = false;
      void save(archive.replace);
    },
    keepTime() {
      const today = localDay(clock.now());
      if (today !== get().today) set({ today });
      const [before, moment] = [get(), context()];
      const after = enforceDeadlines(before, moment);
      if (after === before) return;
      const exam = activeExam(before.sessions);
      const expired = exam && isOverdue(exam, moment.now);
      void commit(expired ? { ...after, expiredExamId: exam.id, sourceKind: undefined } : after);
    },
    save: () => save(),
    dismiss: (notice) => set({ [notice]: undefined }),
  };

  actions.keepTime();
  // Catching up can be done again, so failing to save it must not displace news of a failed read.
  void archive.save(get());
  return { state, actions };
}
