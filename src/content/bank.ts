import { DOMAINS, type Bank, type Domain, type Question, type QuestionRow } from '@/types/content';

import blueprint from './data/blueprint.json';
import forms from './data/forms.json';
import { rows as AI } from './questions/AI';
import { rows as AO } from './questions/AO';
import { rows as AR } from './questions/AR';
import { rows as EI } from './questions/EI';
import { rows as GS } from './questions/GS';
import { rows as MC } from './questions/MC';
import { rows as MK } from './questions/MK';
import { rows as PC } from './questions/PC';
import { rows as SI } from './questions/SI';
import { rows as WK } from './questions/WK';

/** Behind functions, so that the bundler's inline requires load a subtest on its first use. */
const ROWS: Record<Domain, () => QuestionRow[]> = {
  AI: () => AI,
  AO: () => AO,
  AR: () => AR,
  EI: () => EI,
  GS: () => GS,
  MC: () => MC,
  MK: () => MK,
  PC: () => PC,
  SI: () => SI,
  WK: () => WK,
};

const byDomain: Partial<Record<Domain, Question[]>> = {};
const byId = new Map<string, Question>();

function inDomain(domain: Domain): Question[] {
  return (byDomain[domain] ??= ROWS[domain]().map((row) => {
    const question = { ...row, domain };
    byId.set(question.id, question);
    return question;
  }));
}

function find(id: string): Question | undefined {
  if (!byId.has(id)) DOMAINS.filter((domain) => id.startsWith(domain)).forEach(inDomain);
  return byId.get(id);
}

export const bank: Bank = {
  blueprint: blueprint.domains,
  form: (id) => ({ id, questionIds: forms.questionIds[id], durationSec: forms.durationSec }),
  inDomain,
  find,
  findAll: (ids) => ids.flatMap((id) => find(id) ?? []),
};
