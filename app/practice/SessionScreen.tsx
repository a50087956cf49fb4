import type { ReactNode } from 'react';

import { PracticeRoom } from '@/features/session/PracticeRoom';
import { useSession } from '@/store/hooks';
import type { ScreenProps } from '@/types/routes';

export function SessionScreen({ route }: ScreenProps<'Session'>): ReactNode {
  const session = useSession(route.params.sessionId);
  return session && <PracticeRoom key={session.id} session={session} />;
}
