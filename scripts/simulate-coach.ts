/**
 * Counts the questions that made-up learners need to reach a goal, by following today's step and by
 * practicing all ten subtests evenly. It compares the two under one assumption about learning (see
 * simulation/learner.ts), and is no evidence about real learners.
 */
import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns/addDays';
import { median } from 'mathjs';

import { bank } from '@/content/bank';
import type { Goal } from '@/domain/coach/goal';
import { openStudy } from '@/domain/study/catch-up';
import { dayOf, timestamp } from '@/domain/study/days';
import { answerPractice, startPractice } from '@/domain/study/practice';
import { cleanSlate } from '@/domain/study/profile';
import type { Context } from '@/domain/study/sessions';

import { seededRandom } from '../dev/random';
import {
  chanceOn,
  drawLearner,
  learnFrom,
  SCENARIOS,
  trueVerdict,
  type Scenario,
  type Skill,
} from './simulation/learner';
import { followCoach, practiceEvenly, type Routine } from './simulation/routines';

const LEARNERS_PER_GOAL = 16;
const FIRST_DAY = new Date(2027, 0, 4, 12);
const MOST_DAYS = 365;

function contextOn(day: number): Context {
  return { bank, now: timestamp(addDays(FIRST_DAY, day).getTime()), newId: randomUUID };
}

/** One sitting a day, with the unlock. Every answer counts, the placement check's included. */
function questionsNeeded(routine: Routine, learner: Skill, goal: Goal, seed: number): number {
  const random = seededRandom(seed);
  let skill = learner;
  let study = openStudy(cleanSlate(true), contextOn(0));
  for (let day = 0; day < MOST_DAYS; day++) {
    const context = contextOn(day);
    const { questions, ...plan } = routine({ study, bank, random }, goal, dayOf(context.now));
    study = startPractice(study, { ...plan, questionIds: questions.map(({ id }) => id) }, context);
    for (const question of questions) {
      const right = random() < chanceOn(question, skill);
      const index = (question.correctIndex + Number(!right)) % question.choices.length;
      const session = study.sessions.at(-1);
      if (session) study = answerPractice(study, session, { question, index, timeMs: 0 }, context);
      skill = learnFrom(question, skill);
      if (trueVerdict(skill, goal).status === 'meets') return study.attempts.length;
    }
  }
  throw new Error(`${routine.name} did not reach the goal in ${MOST_DAYS} days`);
}

interface Outcome {
  coached: number;
  even: number;
}

/** The same learner takes both roads. */
function compare(scenario: Scenario, seed: number): Outcome {
  const learner = drawLearner(scenario, seededRandom(2 * seed));
  const needed = (routine: Routine): number =>
    questionsNeeded(routine, learner, scenario.goal, 2 * seed + 1);
  return { coached: needed(followCoach), even: needed(practiceEvenly) };
}

function summary(outcomes: Outcome[]): Record<string, number> {
  const coached = median(outcomes.map((outcome) => outcome.coached));
  const even = median(outcomes.map((outcome) => outcome.even));
  return {
    learners: outcomes.length,
    coached,
    even,
    'coached ÷ even': Number((coached / even).toFixed(2)),
    'faster when coached': outcomes.filter((outcome) => outcome.coached < outcome.even).length,
  };
}

const byGoal = SCENARIOS.map((scenario, place) => ({
  name: scenario.name,
  outcomes: Array.from({ length: LEARNERS_PER_GOAL }, (_, index) =>
    compare(scenario, place * LEARNERS_PER_GOAL + index),
  ),
}));
const rows = [...byGoal, { name: 'Overall', outcomes: byGoal.flatMap(({ outcomes }) => outcomes) }];

console.log('Median questions answered until the goal is truly met');
console.table(Object.fromEntries(rows.map(({ name, outcomes }) => [name, summary(outcomes)])));
