import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { scales } from '@/content/scales';
import { shownAccuracy, type Estimate } from '@/domain/scores/estimate';
import { feeds } from '@/domain/scores/line-score';
import { percent } from '@/lib/words';
import type { LineScoreDef } from '@/types/scores';

import { useStart } from '../session/use-start';
import { SubjectMeter } from '../subjects/SubjectMeter';

interface Props {
  title: string;
  lines: LineScoreDef[];
  estimate: Estimate | undefined;
  onClose: () => void;
  /** Above the subtests. */
  children: ReactNode;
}

/** The subtests that feed some line scores, the accuracy on each, and one drill of them all. */
export function FeedSheet({ title, lines, estimate, onClose, children }: Props): ReactNode {
  const start = useStart();
  const subtests = feeds(lines, scales);
  const drill = (): void => {
    onClose();
    start.mixedDrill(subtests.map(({ domain }) => domain));
  };
  return (
    <Sheet title={title} onClose={onClose} footer={<Button label="Drill these" onPress={drill} />}>
      {children}
      <Section
        title="Subtests that feed it"
        hint={`Heaviest first, with ${estimate?.band === 0 ? 'the accuracy that your real score suggests' : 'your accuracy on each'}.`}
      >
        {subtests.map(({ domain, share }) => {
          const accuracy = estimate && shownAccuracy(domain, estimate);
          return (
            <SubjectMeter
              key={domain}
              domain={domain}
              share={accuracy}
              value={percent(accuracy)}
              detail={`${percent(share)} of the score`}
            />
          );
        })}
      </Section>
    </Sheet>
  );
}
