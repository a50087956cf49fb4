import { existsSync, readFileSync } from 'node:fs';

import * as v from 'valibot';

import { DOMAINS, type Domain, type Lesson, type Question } from '@/types/content';
import type { FigureSet } from '@/types/figure';

/** One subtest's content. It loads alone, so a broken file in another does not stop its editor. */
export interface Subtest {
  domain: Domain;
  questions: Question[];
  lessons: Lesson[];
  figures: FigureSet;
}

const CONTENT = `${__dirname}/../../src/content`;

export function loadSubtest(domain: Domain): Subtest {
  const figures = `${CONTENT}/figures/${domain}`;
  return {
    domain,
    questions: require(`${CONTENT}/questions/${domain}`).rows,
    lessons: JSON.parse(readFileSync(`${CONTENT}/lessons/${domain}.json`, 'utf8')),
    figures: existsSync(figures) ? require(figures).figures : {},
  };
}

/** The subtests named on the command line, or all ten. */
export function namedSubtests(names: string[]): Subtest[] {
  const named = v.parse(v.array(v.pipe(v.string(), v.toUpperCase(), v.picklist(DOMAINS))), names);
  return (named.length > 0 ? named : DOMAINS).map(loadSubtest);
}
