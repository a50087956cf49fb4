import { bank } from '@/content/bank';
import { itemResults, type ItemResult } from '@/domain/study/results';
import { useSession, useStudyPart } from '@/store/hooks';

export function useResults(sessionId: string): ItemResult[] {
  const session = useSession(sessionId);
  const attempts = useStudyPart((study) => study.attempts);
  return session ? itemResults(session, attempts, bank) : [];
}
