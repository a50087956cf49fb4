import { bank } from '@/content/bank';

import { attempt, ids, paidStudy, play, practiced } from '../../../test/study';
import { bestTopic } from './best-topic';

const AR = bank.inDomain('AR');
const best = (shares, study) =>
  bestTopic(
    Object.entries(shares).map(([domain, share]) => ({ domain, share })),
    study,
    bank,
  );
const inTopic = (name) => AR.filter(({ topic }) => topic === name);

test('with no answers, the topic with the most questions has the most to gain', () => {
  const most = Math.max(...AR.map(({ topic }) => inTopic(topic).length));
  expect(inTopic(best({ AR: 1 }, paidStudy()).topic)).toHaveLength(most);
});

test('a small topic that is missed beats large ones that are known', () => {
  const attempts = AR.map((question) => attempt(question, question.topic !== 'averages'));
  expect(best({ AR: 1 }, paidStudy({ attempts }))).toEqual({ domain: 'AR', topic: 'averages' });
});

test.each([
  ['AR', 'MK'],
  ['MK', 'AR'],
])('%s beats %s when it is weaker, or counts for more of the goal', (first, second) => {
  const weaker = practiced({ [first]: [2, 10], [second]: [9, 10] });
  expect(best({ AR: 0.5, MK: 0.5 }, weaker).domain).toBe(first);
  expect(best({ [second]: 0.2, [first]: 0.8 }, paidStudy()).domain).toBe(first);
});

test('a weak subtest outside the goal is left alone', () => {
  expect(best({ AR: 1 }, practiced({ AR: [10, 10], SI: [0, 10] })).domain).toBe('AR');
});

test('a topic that was just drilled gives way to another', () => {
  const { topic } = best({ AR: 1 }, paidStudy());
  const plan = { mode: 'drill', topic, questionIds: ids(inTopic(topic).slice(0, 4)) };
  const study = play(paidStudy(), plan, { right: (index) => index < 2 });
  expect(best({ AR: 1 }, study).topic).not.toBe(topic);
});
