import { unique } from '@/lib/lists';
import type { Bank, Domain } from '@/types/content';
import type { Session } from '@/types/study';

/** One subtest of an exam or a rehearsal. */
export interface Part {
  domain: Domain;
  /** Where it starts among the session's questions. */
  first: number;
  count: number;
  /** Its time on the real test. */
  allowedSec: number;
}

export function partsOf({ questionIds }: Session, bank: Bank): Part[] {
  const domains = bank.findAll(questionIds).map(({ domain }) => domain);
  return unique(domains).map((domain) => {
    const first = domains.indexOf(domain);
    const count = domains.lastIndexOf(domain) + 1 - first;
    return { domain, first, count, allowedSec: bank.blueprint[domain].minutes * 60 };
  });
}

export function currentPart(session: Session, bank: Bank): Part | undefined {
  return partsOf(session, bank).find(({ first, count }) => session.currentIndex < first + count);
}
