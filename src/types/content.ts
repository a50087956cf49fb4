/** The ten subtests, in the order that the real test gives them. */
export const DOMAINS = ['GS', 'AR', 'WK', 'PC', 'MK', 'EI', 'AI', 'SI', 'MC', 'AO'] as const;
export type Domain = (typeof DOMAINS)[number];

export const AFQT_DOMAINS: readonly Domain[] = ['AR', 'MK', 'WK', 'PC'];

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
