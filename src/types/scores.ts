import { DOMAINS, type Domain } from './content';

/** VE (verbal) is built from WK and PC, and AS (auto and shop) from AI and SI. */
export const DERIVED_INPUTS = ['VE', 'AS'] as const;
export type DerivedInput = (typeof DERIVED_INPUTS)[number];

export const SCORE_INPUTS = [...DERIVED_INPUTS, ...DOMAINS] as const;
export type ScoreInput = (typeof SCORE_INPUTS)[number];

export type StandardScores = Partial<Record<ScoreInput, number>>;

/** The coefficient of each input. */
export type Formula = Partial<Record<ScoreInput, number>>;

export type DomainNumbers = Partial<Record<Domain, number>>;

type Scale =
  | { kind: 'sum' }
  | { kind: 'linear'; slope: number; intercept: number }
  /** Rows ascend, and each holds the smallest sum that earns its percentile. */
  | { kind: 'table'; rows: { sum: number; percentile: number }[] };

export interface LineScoreDef {
  code: string;
  name: string;
  formula: Formula;
  scale: Scale;
}

export interface AfqtCategory {
  code: string;
  min: number;
  max: number;
}

/** The figures that the scoring rules are handed. */
export interface Scales {
  curve: { accuracy: number[]; standardScore: Record<Domain, number[]> };
  derived: Record<DerivedInput, { formula: DomainNumbers; constant: number }>;
  afqt: LineScoreDef;
  categories: AfqtCategory[];
}

export interface Requirement {
  line: LineScoreDef;
  min: number;
}

/** Requirements that must all be met. Any one of a job's routes opens it. */
export type Route = Requirement[];

export interface Job {
  code: string;
  title: string;
  field: string;
  routes: Route[];
  minAfqt?: number;
  alsoNeeds: string[];
  /** False when sources disagree on the minimum, or only one gives it. */
  confirmed: boolean;
}

export const BRANCH_IDS = [
  'army',
  'navy',
  'air-force',
  'marines',
  'coast-guard',
  'space-force',
  'army-national-guard',
  'air-national-guard',
] as const;
export type BranchId = (typeof BRANCH_IDS)[number];

export interface Branch {
  id: BranchId;
  name: string;
  minAfqt: { diploma: number; ged: number };
  /** The branch whose AFQT minimum stands in, where this one publishes none. */
  minAfqtFrom?: string;
  lines: LineScoreDef[];
  jobs: Job[];
  jobsAsOf: string;
}
