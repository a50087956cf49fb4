import { recordOf, sortBy } from '@/lib/lists';
import {
  AFQT_DOMAINS,
  DOMAINS,
  FORM_IDS,
  type Bank,
  type Domain,
  type Question,
  type Topic,
} from '@/types/content';
import type { DomainNumbers } from '@/types/scores';
import type { Study } from '@/types/study';

import { servable } from './access';
import { submittedExams } from './sessions';

export const QUIZ_LENGTH = 10;
const QUIZ_AFQT_SLOTS = 6;

const PLACEMENT_COUNTS: Record<Domain, number> = {
  GS: 2,
  AR: 3,
  WK: 3,
  PC: 3,
  MK: 3,
  EI: 1,
  AI: 1,
  SI: 1,
  MC: 2,
  AO: 1,
};

export interface Draw {
  study: Study;
  bank: Bank;
  /** From 0 up to 1. */
  random: () => number;
}

/** Deals one question to each subtest in turn, starting with those that have had the fewest. */
function spread(questions: Question[], had: DomainNumbers): Question[] {
  const dealt = { ...had };
  return sortBy(questions, ({ domain }) => (dealt[domain] = (dealt[domain] ?? 0) + 1));
}

interface Ranked {
  mistakes: Question[];
  /** Unseen questions, those of a form not yet taken last; then the least recently seen. */
  others: Question[];
}

function rank(pool: Question[], { study, bank, random }: Draw, had: DomainNumbers = {}): Ranked {
  const { seen } = study.history;
  const missed = new Set(study.mistakes.map(({ questionId }) => questionId));
  const taken = submittedExams(study.sessions).map(({ formId }) => formId);
  const reserved = new Set(
    FORM_IDS.flatMap((id) => (taken.includes(id) ? [] : bank.form(id).questionIds)),
  );

  // Every unseen question ranks before every seen one, in a random order.
  const ordered = sortBy(pool, ({ id }) => seen.get(id)?.order ?? -random());
  const rest = ordered.filter(({ id }) => !missed.has(id));
  const unseen = rest.filter(({ id }) => !seen.has(id));
  const [spare, held] = [
    unseen.filter(({ id }) => !reserved.has(id)),
    unseen.filter(({ id }) => reserved.has(id)),
  ];
  return {
    mistakes: ordered.filter(({ id }) => missed.has(id)),
    others: [...spread(spare, had), ...spread(held, had), ...rest.slice(unseen.length)],
  };
}

export interface Drill {
  domains: readonly Domain[];
  length: number;
  onlyUnseen?: boolean;
}

export function drillPool(
  { domains, onlyUnseen }: Omit<Drill, 'length'>,
  study: Study,
  bank: Bank,
): Question[] {
  const pool = servable(domains.flatMap(bank.inDomain), study);
  return onlyUnseen ? pool.filter(({ id }) => !study.history.seen.has(id)) : pool;
}

export function pickQuiz(draw: Draw): Question[] {
  const { study, bank } = draw;
  const answered = recordOf(
    DOMAINS,
    (domain) => bank.inDomain(domain).filter(({ id }) => study.history.seen.has(id)).length,
  );
  const { mistakes, others } = rank(drillPool({ domains: DOMAINS }, study, bank), draw, answered);
  const ranked = [...mistakes, ...others];
  const isAfqt = ({ domain }: Question): boolean => AFQT_DOMAINS.includes(domain);
  const slotted = [
    ...ranked.filter(isAfqt).slice(0, QUIZ_AFQT_SLOTS),
    ...ranked.filter((question) => !isAfqt(question)).slice(0, QUIZ_LENGTH - QUIZ_AFQT_SLOTS),
  ];
  const borrowed = ranked.filter((question) => !slotted.includes(question));
  const picked = [...slotted, ...borrowed].slice(0, QUIZ_LENGTH);
  return ranked.filter((question) => picked.includes(question));
}

/** Mistakes come first, and take at most half while other questions remain. */
function pickFrom(pool: Question[], length: number, draw: Draw): Question[] {
  const { mistakes, others } = rank(pool, draw);
  const room = Math.max(Math.floor(length / 2), length - others.length);
  return [...mistakes.slice(0, room), ...others].slice(0, length);
}

export function pickDrill(drill: Drill, draw: Draw): Question[] {
  return pickFrom(drillPool(drill, draw.study, draw.bank), drill.length, draw);
}

/** With its lesson, a topic drill takes about five minutes; some subtests are slower going. */
function topicDrillLength(domain: Domain, { blueprint }: Bank): number {
  return blueprint[domain].minutes > blueprint[domain].examCount ? 5 : 8;
}

/** A topic with too few questions on offer, as in the free tier, borrows from its subtest. */
export function pickTopicDrill({ id, domain }: Topic, draw: Draw): Question[] {
  const pool = drillPool({ domains: [domain] }, draw.study, draw.bank);
  const length = topicDrillLength(domain, draw.bank);
  const own = pickFrom(
    pool.filter(({ topic }) => topic === id),
    length,
    draw,
  );
  return [
    ...own,
    ...pickFrom(
      pool.filter(({ topic }) => topic !== id),
      length - own.length,
      draw,
    ),
  ];
}

export function pickPlacement({ study, bank, random }: Draw): Question[] {
  return DOMAINS.flatMap((domain) => {
    const free = bank.inDomain(domain).filter((question) => question.free);
    const unseenFirst = sortBy(free, ({ id }) => Number(study.history.seen.has(id)) + random());
    return unseenFirst.slice(0, PLACEMENT_COUNTS[domain]);
  });
}

/** The official order and counts, from unseen questions as far as they go. */
export function pickRehearsal(domains: readonly Domain[], draw: Draw): Question[] {
  const { study, bank } = draw;
  return DOMAINS.filter((domain) => domains.includes(domain)).flatMap((domain) => {
    const { mistakes, others } = rank(drillPool({ domains: [domain] }, study, bank), draw);
    return [...others, ...mistakes].slice(0, bank.blueprint[domain].examCount);
  });
}
