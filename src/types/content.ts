/** The ten subtests, in the order that the real test gives them. */
export const DOMAINS = ['GS', 'AR', 'WK', 'PC', 'MK', 'EI', 'AI', 'SI', 'MC', 'AO'] as const;
export type Domain = (typeof DOMAINS)[number];

export const AFQT_DOMAINS: readonly Domain[] = ['AR', 'MK', 'WK', 'PC'];
export const TECHNICAL_DOMAINS = DOMAINS.filter((domain) => !AFQT_DOMAINS.includes(domain));
export const AFQT_FIRST = [...AFQT_DOMAINS, ...TECHNICAL_DOMAINS];

export interface Question {
  id: string;
  domain: Domain;
  topic: string;
  /** 1 (easy) to 3 (hard). */
  difficulty: number;
  free: boolean;
  passage?: string;
  stem: string;
  /** The word to mark in the stem. */
  target?: string;
  /** The name of one of the domain's figures. */
  imageAsset?: string;
  choices: string[];
  correctIndex: number;
  explanation: string;
  /** Parallel to `choices`, with an empty string at the key. */
  distractorNotes: string[];
  workedSteps?: string[];
}

/** A question as TypeScript reads it from JSON, where every string is just a string. */
export type QuestionRow = Omit<Question, 'domain'> & { domain: string };

export interface Topic {
  id: string;
  domain: Domain;
  name: string;
}

export interface Lesson {
  topic: string;
  idea: string;
  imageAsset?: string;
  facts: string[];
  example: { passage?: string; problem: string; steps: string[]; answer: string };
  trap: string;
}

export const FORM_IDS = ['A', 'B', 'C'] as const;
export type FormId = (typeof FORM_IDS)[number];

export interface ExamForm {
  id: FormId;
  questionIds: string[];
  durationSec: number;
}

/** Each subtest's share of the real test, and its questions and minutes there. */
export type Blueprint = Record<Domain, { weight: number; examCount: number; minutes: number }>;

/** The content that the study rules are handed. */
export interface Bank {
  blueprint: Blueprint;
  form: (id: FormId) => ExamForm;
  inDomain: (domain: Domain) => Question[];
  find: (id: string) => Question | undefined;
  /** The questions with these ids, skipping any that the bank no longer has. */
  findAll: (ids: string[]) => Question[];
}
