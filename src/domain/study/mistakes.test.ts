import { bank } from '@/content/bank';

import { attempt, daysLater, NOW, paidStudy, play, takeExam } from '../../../test/study';
import { updateMistakes } from './mistakes';

const question = bank.find(bank.form('A').questionIds[0]);
const missed = paidStudy({ attempts: [attempt(question, false)] });
const entry = { questionId: question.id, addedAt: NOW, lastWrongAt: NOW };

test.each([
  ['wrong', false],
  ['blank', null],
])('a %s answer adds the question', (_, right) => {
  expect(updateMistakes([], [attempt(question, right)])).toEqual([entry]);
});

test('another wrong answer updates the one entry', () => {
  expect(updateMistakes([entry], [attempt(question, false, daysLater(1))])).toEqual([
    { ...entry, lastWrongAt: daysLater(1) },
  ]);
});

test.each(['quiz', 'drill', 'mistakes', 'bookmarks', 'placement', 'rehearsal'])(
  'a right answer in %s mode clears it',
  (mode) => {
    expect(missed.mistakes).toEqual([entry]);
    expect(play(missed, { mode, questionIds: [question.id] }).mistakes).toEqual([]);
  },
);

test('a right answer in an exam clears it', () => {
  expect(takeExam(missed).mistakes).toEqual([]);
});

test('a right answer to another question leaves it', () => {
  expect(updateMistakes([entry], [attempt(bank.inDomain('AR')[0], true)])).toEqual([entry]);
});

test('the latest answer is the last in the log, whatever the clock said', () => {
  expect(
    updateMistakes([], [attempt(question, false), attempt(question, true, daysLater(-9))]),
  ).toEqual([]);
});

test('applying the same attempts again changes nothing', () => {
  const attempts = [false, true, false].map((right, day) =>
    attempt(question, right, daysLater(day)),
  );
  const once = updateMistakes([], attempts);
  expect(once).toHaveLength(1);
  expect(updateMistakes(once, attempts)).toEqual(once);
});
