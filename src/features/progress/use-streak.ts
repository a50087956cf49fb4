import { timestamp } from '@/domain/study/days';
import { currentStreak } from '@/domain/study/streak';
import { useServices, useStudyPart } from '@/store/hooks';

export function useStreak(): number {
  const { clock } = useServices();
  return useStudyPart(({ profile }) => currentStreak(profile, timestamp(clock.now())));
}
