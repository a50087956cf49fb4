import type { ReactNode } from 'react';

import { Note } from '@/components/Note';
import { bank } from '@/content/bank';
import { SUBTEST_NAMES } from '@/content/names';
import { scales } from '@/content/scales';
import { FULL_READ, type Estimate } from '@/domain/scores/estimate';
import { feeds } from '@/domain/scores/line-score';
import { drillPool } from '@/domain/study/selection';
import { useNav } from '@/hooks/use-nav';
import { inWords } from '@/lib/words';
import { useStudy } from '@/store/hooks';

import { useStart } from '../session/use-start';
import { useTarget } from './use-target';

/** Names the subtests behind the scores on show that have too few answers, and offers their drill. */
export function EarlyReadNote({ estimate }: { estimate: Estimate }): ReactNode {
  const nav = useNav();
  const start = useStart();
  const study = useStudy();
  const { branch } = useTarget();
  const used = feeds([scales.afqt, ...(branch?.lines ?? [])], scales).map(({ domain }) => domain);
  const thin = used.filter((domain) => estimate.thin.includes(domain));
  const unanswered = used.filter((domain) => estimate.unanswered.includes(domain));
  if (thin.length === 0) return null;

  const names = inWords(unanswered.map((domain) => SUBTEST_NAMES[domain]));
  const rule = `Scores firm up once each subtest has ${FULL_READ} answers to new questions.`;
  const gaps = { domains: names ? unanswered : thin, length: FULL_READ, onlyUnseen: true };
  const spent = !study.profile.unlocked && drillPool(gaps, study, bank).length === 0;
  const offer = spent
    ? {
        text: `${rule} You have answered all the free ones, and repeats do not move your scores.`,
        label: 'Get more questions',
        onPress: () => nav.navigate('Paywall', { kind: 'everything' }),
      }
    : {
        text: `${rule}${names && ` Not answered yet: ${names}.`}`,
        label: 'Drill the gaps',
        onPress: () => start.drill(gaps),
      };
  const { text, ...action } = offer;
  return <Note tone="accent" icon="hourglass" text={text} action={{ ...action, tone: 'accent' }} />;
}
