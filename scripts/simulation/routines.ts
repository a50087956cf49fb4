import { scales } from '@/content/scales';
import { topicOf } from '@/content/topics';
import { leversOf, type Goal } from '@/domain/coach/goal';
import { MISTAKES_PER_STEP, todaysStep } from '@/domain/coach/todays-step';
import { scoreSources } from '@/domain/scores/sources';
import { listed } from '@/domain/study/access';
import { pickDrill, pickPlacement, pickTopicDrill, type Draw } from '@/domain/study/selection';
import { DOMAINS, type Question } from '@/types/content';
import type { Day, Session } from '@/types/study';

interface Sitting extends Pick<Session, 'mode' | 'topic'> {
  questions: Question[];
}

/** What a learner studies on a given day. */
export type Routine = (draw: Draw, goal: Goal, today: Day) => Sitting;

/** Whatever the card on Home says, from the app's own estimate. */
export function followCoach(draw: Draw, goal: Goal, today: Day): Sitting {
  const { study, bank } = draw;
  const [source] = scoreSources(study, bank, scales).sources;
  const step = todaysStep(
    study,
    source ? leversOf(goal, source.estimate, scales) : [],
    today,
    bank,
  );
  switch (step.kind) {
    case 'placement':
      return { mode: 'placement', questions: pickPlacement(draw) };
    case 'mistakes':
      return {
        mode: 'mistakes',
        questions: listed('mistakes', study, bank).slice(0, MISTAKES_PER_STEP),
      };
    case 'topic':
      return { mode: 'drill', topic: step.topic, questions: pickTopicDrill(topicOf(step), draw) };
    default:
      throw new Error(`A new day with no exam date should not bring the step "${step.kind}"`);
  }
}

/** One question from each of the ten subtests. */
export function practiceEvenly(draw: Draw): Sitting {
  const questions = DOMAINS.flatMap((domain) => pickDrill({ domains: [domain], length: 1 }, draw));
  return { mode: 'drill', questions };
}
