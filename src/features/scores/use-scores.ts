import { bank } from '@/content/bank';
import { scales } from '@/content/scales';
import { scoreSources, type Source, type Sources } from '@/domain/scores/sources';
import { useStudy } from '@/store/hooks';

/** Every source of scores, and the one on show. */
export function useScores(): Sources & { source: Source | undefined } {
  const study = useStudy();
  const { sources, passedOver } = scoreSources(study, bank, scales);
  const source = sources.find(({ kind }) => kind === study.sourceKind) ?? sources[0];
  return { sources, passedOver, source };
}
