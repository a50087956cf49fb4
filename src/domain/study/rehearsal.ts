import type { Session } from '@/types/study';

import { timestamp } from './days';
import { currentPart } from './parts';
import { advanceTo } from './practice';
import type { Context } from './sessions';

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
