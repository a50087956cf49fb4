import { sortBy, unique } from '@/lib/lists';
import type { Bank, Domain } from '@/types/content';
import type { Study } from '@/types/study';

import type { Feed } from '../scores/line-score';
import { accuracy, tally } from '../study/readiness';

/** A topic's accuracy starts from its subtest's, which weighs as much as this many answers. */
const PRIOR_ANSWERS = 3;

/** A topic drilled within this many topic drills gives way to others. */
const RECENT_DRILLS = 14;

export interface TopicRef {
  domain: Domain;
  topic: string;
}

/** The topic with the most to gain: its subtest's share of the goal × its share of that × its misses. */
export function bestTopic(
  levers: Feed[],
  { history, sessions }: Study,
  bank: Bank,
): TopicRef | undefined {
  const recent = sessions
    .filter(({ topic, status }) => topic && status === 'submitted')
    .slice(-RECENT_DRILLS);
  const candidates = levers.flatMap(({ domain, share }) => {
    const topics = bank.inDomain(domain).map(({ topic }) => topic);
    // One right and one wrong answer are added, so that a short perfect run leaves room to gain.
    const prior = accuracy(tally([true, false, ...(history.fresh[domain] ?? [])])) ?? 0;
    return unique(topics).map((topic) => {
      const { correct, total } = tally(history.byTopic[topic]);
      const missed = 1 - (correct + PRIOR_ANSWERS * prior) / (total + PRIOR_ANSWERS);
      const size = topics.filter((other) => other === topic).length / topics.length;
      const repeats = recent.filter((session) => session.topic === topic).length;
      return { ref: { domain, topic }, gain: (share * size * missed) / (1 + repeats) };
    });
  });
  return sortBy(candidates, ({ gain }) => -gain)[0]?.ref;
}
