import type { ReactNode } from 'react';

import { Note } from '@/components/Note';
import { SUBTEST_NAMES } from '@/content/names';
import { scales } from '@/content/scales';
import { FULL_READ, type Estimate } from '@/domain/scores/estimate';
import { feeds } from '@/domain/scores/line-score';
import { inWords } from '@/lib/words';

import { useStart } from '../session/use-start';
import { useTarget } from './use-target';

/** Names the subtests behind the scores on show that have too few answers, and offers their drill. */
export function EarlyReadNote({ estimate }: { estimate: Estimate }): ReactNode {
  const start = useStart();
  const { branch } = useTarget();
  const used = feeds([scales.afqt, ...(branch?.lines ?? [])], scales).map(({ domain }) => domain);
  const thin = used.filter((domain) => estimate.thin.includes(domain));
  const unanswered = used.filter((domain) => estimate.unanswered.includes(domain));
  if (thin.length === 0) return null;

  const names = inWords(unanswered.map((domain) => SUBTEST_NAMES[domain]));
  return (
    <Note
      tone="accent"
      icon="hourglass"
      text={`Scores firm up once each subtest has ${FULL_READ} answers to new questions.${names && ` Not answered yet: ${names}.`}`}
      action={{
        label: 'Drill the gaps',
        tone: 'accent',
        onPress: () => start.mixedDrill(names ? unanswered : thin),
      }}
    />
  );
}
