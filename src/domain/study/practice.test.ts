import { bank } from '@/content/bank';

import { answer, context, drill, ids, latest, NOW, paidStudy, play } from '../../../test/study';
import { answerPractice } from './practice';

const questions = bank.inDomain('AR').slice(0, 3);

test('an answer records one attempt, moves on and earns the day', () => {
  const study = drill(paidStudy(), questions, { count: 1 });
  expect(study.attempts).toEqual([
    {
      id: expect.any(String),
      questionId: questions[0].id,
      sessionId: latest(study).id,
      chosenIndex: questions[0].correctIndex,
      correct: true,
      answeredAt: NOW,
      timeMs: 1000,
    },
  ]);
  expect(latest(study)).toMatchObject({ status: 'active', currentIndex: 1 });
  expect(study.profile.streakCount).toBe(1);
});

test.each([1, 3])('a second tap on question %i of 3 records nothing', (count) => {
  const study = drill(paidStudy(), questions, { count });
  expect(answerPractice(study, latest(study), answer(questions[count - 1]), context())).toBe(study);
});

test('the last answer submits the session with its score', () => {
  const study = drill(paidStudy(), questions, { right: (index) => index !== 1 });
  expect(latest(study)).toMatchObject({ status: 'submitted', scoreCorrect: 2, endedAt: NOW });
});

test('a new session replaces an unfinished one of its own mode only, and keeps its answers', () => {
  const study = ['quiz', 'drill', 'drill'].reduce(
    (before, mode) => play(before, { mode, questionIds: ids(questions) }, { count: 1 }),
    paidStudy(),
  );
  expect(study.sessions.map(({ status }) => status)).toEqual(['active', 'abandoned', 'active']);
  expect(study.attempts).toHaveLength(3);
});
