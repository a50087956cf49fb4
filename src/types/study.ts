import type { Domain, FormId } from './content';
import type { BranchId, StandardScores } from './scores';

/** A local calendar date, as YYYY-MM-DD. */
export type Day = string;

/** An ISO 8601 time. Those that the app writes carry the local offset, and so the local day. */
export type Timestamp = string;

export interface Attempt {
  id: string;
  questionId: string;
  sessionId: string;
  /** Null for an exam item left blank. */
  chosenIndex: number | null;
  correct: boolean;
  answeredAt: Timestamp;
  timeMs: number;
}

export const SESSION_MODES = [
  'quiz',
  'drill',
  'mistakes',
  'bookmarks',
  'placement',
  'rehearsal',
  'exam',
] as const;
export type SessionMode = (typeof SESSION_MODES)[number];

export interface Choice {
  index: number;
  at: Timestamp;
  timeMs: number;
}

export interface Session {
  id: string;
  mode: SessionMode;
  formId?: FormId;
  /** Set on a topic drill. */
  topic?: string;
  questionIds: string[];
  currentIndex: number;
  status: 'active' | 'submitted' | 'abandoned';
  startedAt: Timestamp;
  /** When the exam's clock, or the running subtest's in a rehearsal, reaches zero. */
  deadlineAt?: Timestamp;
  endedAt?: Timestamp;
  flagged: string[];
  /** An active exam's choices by question id. They become attempts at submit. */
  choices?: Record<string, Choice>;
  scoreCorrect: number;
}

export interface MistakeEntry {
  questionId: string;
  addedAt: Timestamp;
  lastWrongAt: Timestamp;
}

export interface Bookmark {
  questionId: string;
  createdAt: Timestamp;
}

export type ReviewList = 'mistakes' | 'bookmarks';

export interface ScoreSheet {
  date: Day;
  scores: StandardScores;
}

export interface ScoreGoal {
  lineCode: string;
  min: number;
}

export interface Profile {
  unlocked: boolean;
  onboarded: boolean;
  targetBranch?: BranchId;
  targetJobCode?: string;
  scoreGoal?: ScoreGoal;
  hasGed?: boolean;
  examDate?: Day;
  scoreSheet?: ScoreSheet;
  reminderOn: boolean;
  /** HH:mm */
  reminderTime: string;
  /** The reminder went off because the system denies notifications. */
  reminderDenied?: boolean;
  streakCount: number;
  lastStudyDate?: Day;
  lastStudyAt?: Timestamp;
  lastDailyQuizDate?: Day;
}

/** Everything that is saved on the device. */
export interface Saved {
  attempts: Attempt[];
  sessions: Session[];
  mistakes: MistakeEntry[];
  bookmarks: Bookmark[];
  profile: Profile;
}

export interface Tally {
  correct: number;
  total: number;
}

/** Right or wrong for the latest 50 answers under each name, oldest first. */
export type Results<Name extends string> = Partial<Record<Name, boolean[]>>;

/** What the screens need from the attempts, kept up answer by answer so that none rereads them. */
export interface History {
  total: number;
  byDomain: Results<Domain>;
  byTopic: Results<string>;
  fresh: Results<Domain>;
  /** The fresh results as of the end of the session in which estimates first opened. */
  start?: { sessionId: string; fresh: Results<Domain> };
  /** For each question answered, its latest answer's place in the log, time in ms and choice. */
  seen: ReadonlyMap<string, { order: number; time: number; chosenIndex: number }>;
  answersByDay: Partial<Record<Day, number>>;
  readinessByDay: Partial<Record<Day, number>>;
}

export interface Study extends Saved {
  history: History;
}
