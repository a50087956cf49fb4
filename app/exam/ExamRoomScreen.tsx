import type { ReactNode } from 'react';

import { ExamRoom } from '@/features/exam/ExamRoom';
import { TimedExit } from '@/features/room/TimedExit';
import { useSession } from '@/store/hooks';
import type { ScreenProps } from '@/types/routes';

export function ExamRoomScreen({ route }: ScreenProps<'ExamRoom'>): ReactNode {
  const exam = useSession(route.params.sessionId);
  if (!exam) return null;
  return (
    <>
      {exam.status === 'active' && <ExamRoom exam={exam} />}
      <TimedExit session={exam} result="ExamResult" />
    </>
  );
}
