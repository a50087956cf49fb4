import { sumBy, unique } from '@/lib/lists';
import type { Bank, Domain, Question } from '@/types/content';
import type { Attempt, Session, Tally } from '@/types/study';

import { attemptsIn } from './sessions';

export interface ItemResult {
  question: Question;
  /** Its place in the session, from 1. */
  number: number;
  outcome: 'right' | 'wrong' | 'blank';
  chosenIndex?: number;
  flagged: boolean;
  timeMs: number;
}

export function itemResults(session: Session, attempts: Attempt[], bank: Bank): ItemResult[] {
  const byQuestion = new Map(
    attemptsIn(attempts, session).map((attempt) => [attempt.questionId, attempt]),
  );
  return bank.findAll(session.questionIds).map((question, index) => {
    const { chosenIndex = null, correct = false, timeMs = 0 } = byQuestion.get(question.id) ?? {};
    const item = {
      question,
      number: index + 1,
      flagged: session.flagged.includes(question.id),
      timeMs,
    };
    if (chosenIndex === null) return { ...item, outcome: 'blank' };
    return { ...item, chosenIndex, outcome: correct ? 'right' : 'wrong' };
  });
}

export interface DomainResult extends Tally {
  domain: Domain;
  blank: number;
  timeMs: number;
}

export function domainResults(items: ItemResult[]): DomainResult[] {
  return unique(items.map(({ question }) => question.domain)).map((domain) => {
    const own = items.filter(({ question }) => question.domain === domain);
    return {
      domain,
      total: own.length,
      correct: own.filter(({ outcome }) => outcome === 'right').length,
      blank: own.filter(({ outcome }) => outcome === 'blank').length,
      timeMs: sumBy(own, ({ timeMs }) => timeMs),
    };
  });
}
