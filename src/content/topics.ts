import type { Domain, Topic } from '@/types/content';

import topics from './data/topics.json';

const NAMES: Record<Domain, Record<string, string>> = topics;

export function topicOf({ domain, topic }: { domain: Domain; topic: string }): Topic {
  return { id: topic, domain, name: NAMES[domain][topic] ?? topic };
}

export function topicsIn(domain: Domain): Topic[] {
  return Object.keys(NAMES[domain]).map((topic) => topicOf({ domain, topic }));
}
