import { inWords } from '@/lib/words';
import type { Job, Route } from '@/types/scores';

export function jobName({ code, title }: Job): string {
  return `${code} ${title}`;
}

/** "GT 110 and CO 100, or ST 105" */
export function routesInWords(routes: Route[]): string {
  const each = routes.map((route) => inWords(route.map(({ line, min }) => `${line.code} ${min}`)));
  return each.join(', or ') || 'No line score minimum';
}

const NEEDS: Record<string, string> = {
  PSM: 'A PSM score, which mixes the ASVAB with a personality test and cannot be estimated here',
  'Two-factor selection model': 'A selection score that mixes the ASVAB with another test',
  EDPT: 'The EDPT, a separate logic test for computer jobs',
  TAPAS: 'The TAPAS, a personality questionnaire',
  DLAB: 'The DLAB, a test of how easily you learn languages',
  'Cyber Test': 'The Cyber Test, on computers and networks',
  'Basic math and science test': 'A separate math and science test',
  'Physical Screening Test': 'The Physical Screening Test, with a timed swim and run',
  'Fitness test': 'A fitness test',
  'Typing test': 'A typing test',
  'Assessment and selection': 'Passing a selection course',
  Audition: 'An audition',
};

/** A need is written as a name, which a minimum score may follow. */
export function needInWords(need: string): string {
  const [name = need, minimum] = need.split(/ (\d+)$/);
  return `${NEEDS[name] ?? name}${minimum ? ` (${minimum} or more)` : ''}`;
}
