import type { ReactNode } from 'react';

import { Note } from '@/components/Note';
import { countedDomains, MIN_ATTEMPTS_PER_DOMAIN } from '@/domain/study/readiness';
import { useStudyPart } from '@/store/hooks';
import { DOMAINS } from '@/types/content';

import { AfqtCard } from '../scores/AfqtCard';
import { LineScores } from '../scores/LineScores';
import { useScores } from '../scores/use-scores';

/** What the placement check ends with: an early read, and why readiness starts low. */
export function PlacementRead(): ReactNode {
  const source = useScores().sources.find(({ kind }) => kind === 'practice');
  const counted = useStudyPart(({ history }) => countedDomains(history).length);
  if (!source) return null;
  return (
    <>
      <AfqtCard source={source} />
      <Note
        icon="speedometer"
        tone="selected"
        text={`Readiness starts low for everyone. A subtest adds to it only after ${MIN_ATTEMPTS_PER_DOMAIN} answers, and so far that is ${counted} of ${DOMAINS.length}. It climbs fast as you practice.`}
      />
      <LineScores estimate={source.estimate} />
    </>
  );
}
