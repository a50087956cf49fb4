import type { ReactNode } from 'react';

import { bank } from '@/content/bank';
import { currentPart } from '@/domain/study/parts';
import { PartIntro } from '@/features/rehearsal/PartIntro';
import { RehearsalRoom } from '@/features/rehearsal/RehearsalRoom';
import { TimedExit } from '@/features/room/TimedExit';
import { useSession } from '@/store/hooks';
import type { ScreenProps } from '@/types/routes';

export function RehearsalScreen({ route }: ScreenProps<'Rehearsal'>): ReactNode {
  const rehearsal = useSession(route.params.sessionId);
  if (!rehearsal) return null;
  const part = currentPart(rehearsal, bank);
  const Stage = rehearsal.deadlineAt ? RehearsalRoom : PartIntro;
  return (
    <>
      {part && <Stage rehearsal={rehearsal} part={part} />}
      <TimedExit session={rehearsal} result="RehearsalResult" />
    </>
  );
}
