import type { Bank, Domain } from '@/types/content';
import type { Session } from '@/types/study';

import { timestamp } from './days';
import { advanceTo } from './practice';
import type { Context } from './sessions';

export interface Part {
  domain: Domain;
  /** Where the subtest starts among the rehearsal's questions. */
  first: number;
  count: number;
  allowedSec: number;
}

/** The subtest that a rehearsal has reached. */
export function currentPart({ questionIds, currentIndex }: Session, bank: Bank): Part | undefined {
  const domains = bank.findAll(questionIds).map(({ domain }) => domain);
  const domain = domains[currentIndex];
  if (!domain) return undefined;
  const first = domains.indexOf(domain);
  const count = domains.lastIndexOf(domain) + 1 - first;
  return { domain, first, count, allowedSec: bank.blueprint[domain].minutes * 60 };
}

export function startPart(rehearsal: Session, { bank, now }: Context): Session {
  const part = currentPart(rehearsal, bank);
  if (!part || rehearsal.deadlineAt) return rehearsal;
  return { ...rehearsal, deadlineAt: timestamp(Date.parse(now) + part.allowedSec * 1000) };
}

/** When a subtest's clock runs out, the questions not reached are skipped. */
export function closePart(rehearsal: Session, context: Context): Session {
  const part = currentPart(rehearsal, context.bank);
  const atDeadline = { ...context, now: rehearsal.deadlineAt ?? context.now };
  return part ? advanceTo(rehearsal, part.first + part.count, atDeadline) : rehearsal;
}
