import { bank } from '@/content/bank';
import { getBranch } from '@/content/branches';
import { scales } from '@/content/scales';
import { topicsIn } from '@/content/topics';
import { goalOf, type Goal } from '@/domain/coach/goal';
import { examEstimate } from '@/domain/scores/estimate';
import { judgeBy, type Verdict } from '@/domain/scores/verdict';
import { NEW_PROFILE } from '@/domain/study/profile';
import { sumBy } from '@/lib/lists';
import { DOMAINS, type Question } from '@/types/content';
import type { DomainNumbers } from '@/types/scores';

/**
 * The learning assumption, fixed before the first run and not to be tuned: each answered question
 * closes this share of the gap between the accuracy on its topic and the ceiling. Lessons add nothing.
 */
const GAP_CLOSED = 0.04;
const CEILING = 0.95;

/** How far a learner's subtests lie from the typical ones, and their topics from the subtest. */
const SUBTEST_SPREAD = 0.05;
const TOPIC_SPREAD = 0.15;
const TYPICAL_ELSEWHERE = 0.55;

/** True accuracy by topic. The app never sees it. */
export type Skill = Record<string, number>;

export interface Scenario {
  name: string;
  goal: Goal;
  typical: DomainNumbers;
  /** Every learner's true score on the goal's line starts in this range. */
  start: { min: number; max: number };
}

function scoreGoal(lineCode: string, min: number): Goal {
  return goalOf({ ...NEW_PROFILE, scoreGoal: { lineCode, min } }, getBranch('army'), scales);
}

export const SCENARIOS: Scenario[] = [
  {
    name: 'AFQT 50 with weak math',
    goal: scoreGoal('AFQT', 50),
    typical: { AR: 0.45, MK: 0.42, WK: 0.75, PC: 0.75 },
    start: { min: 32, max: 40 },
  },
  {
    name: 'Army GT 110 from about 104',
    goal: scoreGoal('GT', 110),
    typical: { AR: 0.65, MK: 0.6, WK: 0.78, PC: 0.78 },
    start: { min: 103, max: 105 },
  },
  {
    name: 'AFQT 31 from about 20',
    goal: scoreGoal('AFQT', 31),
    typical: { AR: 0.46, MK: 0.44, WK: 0.58, PC: 0.58 },
    start: { min: 18, max: 22 },
  },
];

export function chanceOn({ topic }: Question, skill: Skill): number {
  return skill[topic] ?? 0;
}

export function learnFrom(question: Question, skill: Skill): Skill {
  const chance = chanceOn(question, skill);
  return { ...skill, [question.topic]: chance + GAP_CLOSED * (CEILING - chance) };
}

/** The real scoring rules, on the marks that this skill would expect over the whole bank. */
export function trueVerdict(skill: Skill, { routes }: Goal): Verdict {
  const results = DOMAINS.map((domain) => {
    const questions = bank.inDomain(domain);
    const correct = sumBy(questions, (question) => chanceOn(question, skill));
    return { domain, correct, total: questions.length, blank: 0, timeMs: 0 };
  });
  return judgeBy(examEstimate(results, scales), scales)(routes);
}

export function drawLearner(scenario: Scenario, random: () => number): Skill {
  const { goal, typical, start } = scenario;
  const near = (center: number, spread: number): number => center + (2 * random() - 1) * spread;
  const skill = Object.fromEntries(
    DOMAINS.flatMap((domain) => {
      const level = near(typical[domain] ?? TYPICAL_ELSEWHERE, SUBTEST_SPREAD);
      return topicsIn(domain).map(({ id }): [string, number] => [
        id,
        Math.min(near(level, TOPIC_SPREAD), CEILING),
      ]);
    }),
  );
  const score = trueVerdict(skill, goal).checks[0]?.score ?? 0;
  return score >= start.min && score <= start.max ? skill : drawLearner(scenario, random);
}
