import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';

import * as v from 'valibot';

import type { Connection, Puzzle } from '@/content/figures/AO/geometry';
import { DOMAINS, type Domain, type Lesson, type Question } from '@/types/content';
import type { FigureSet } from '@/types/figure';

/** One subtest's content. It loads alone, so a broken file in another does not stop its editor. */
export interface Subtest {
  domain: Domain;
  questions: Question[];
  lessons: Lesson[];
  figures: FigureSet;
  /** What Assembling Objects draws its figures from, by question id. */
  geometry?: Record<string, Connection | Puzzle>;
}

const CONTENT = `${__dirname}/../../src/content`;
const load = createRequire(__filename);

export function loadSubtest(domain: Domain): Subtest {
  const figures = `${CONTENT}/figures/${domain}`;
  return {
    domain,
    questions: load(`${CONTENT}/questions/${domain}`).rows,
    lessons: load(`${CONTENT}/lessons/${domain}.json`),
    figures: existsSync(figures) ? load(figures).figures : {},
    geometry:
      domain === 'AO'
        ? { ...load(`${figures}/connections.json`), ...load(`${figures}/puzzles.json`) }
        : undefined,
  };
}

/** The subtests named on the command line, or all ten. */
export function namedSubtests(names: string[]): Subtest[] {
  const named = v.parse(v.array(v.pipe(v.string(), v.toUpperCase(), v.picklist(DOMAINS))), names);
  return (named.length > 0 ? named : DOMAINS).map(loadSubtest);
}
