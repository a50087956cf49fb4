/** Sound content for the tests to plant faults in. */
import type { Question } from '@/types/content';

import type { Subtest } from './load';

export function sampleQuestion(changes: Partial<Question> = {}): Question {
  return {
    id: 'AR-999',
    domain: 'AR',
    topic: 'rates',
    difficulty: 1,
    free: false,
    stem: 'A kiln fires 12 mugs in each load. How many mugs does it fire in 4 loads?',
    choices: ['3', '8', '16', '48'],
    correctIndex: 3,
    explanation:
      'Equal groups call for multiplication. Every load holds the same number of mugs, so the total is the mugs in one load times the number of loads.',
    distractorNotes: [
      'This divides the mugs by the loads: 12 ÷ 4 = 3.',
      'This takes the loads from the mugs: 12 − 4 = 8.',
      'This adds the loads to the mugs: 12 + 4 = 16.',
      '',
    ],
    workedSteps: ['Multiply the mugs by the loads: 12 × 4 = 48 mugs.'],
    ...changes,
  };
}

export function subtestOf(questions: Question[], changes: Partial<Subtest> = {}): Subtest {
  return { domain: questions[0]?.domain ?? 'AR', questions, lessons: [], figures: {}, ...changes };
}
