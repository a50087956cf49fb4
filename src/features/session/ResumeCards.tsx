import { useState, type ReactNode } from 'react';

import { ActionCard } from '@/components/ActionCard';
import { Dialog } from '@/components/Dialog';
import { bank } from '@/content/bank';
import { isStep } from '@/domain/coach/todays-step';
import { resumable } from '@/domain/study/access';
import { useNav } from '@/hooks/use-nav';
import { useActions, useStudy } from '@/store/hooks';
import type { Session } from '@/types/study';

import { ContinueExamCard } from '../exam/ContinueExamCard';
import { MODE_NAMES, roomOf } from './modes';

function ResumeCard({ session }: { session: Session }): ReactNode {
  const { id, mode, currentIndex, questionIds } = session;
  const nav = useNav();
  const { abandon } = useActions();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <ActionCard
        icon="play-forward"
        tone="selected"
        overline={isStep(session) ? 'Today’s step' : undefined}
        title="Resume"
        detail={`${MODE_NAMES[mode]} · question ${currentIndex + 1} of ${questionIds.length}`}
        onPress={() => nav.navigate(roomOf(mode), { sessionId: id })}
        onDismiss={() => setAsking(true)}
      />
      {asking && (
        <Dialog
          icon="close-circle"
          tone="accent"
          title="Drop the rest?"
          message="The answers you gave still count, but you will not be able to resume."
          actions={[{ label: 'Drop it', tone: 'wrong', onPress: () => abandon(id) }]}
          closeLabel="Keep it"
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

/** A card for each unfinished session. */
export function ResumeCards(): ReactNode {
  return resumable(useStudy(), bank).map((session) =>
    session.mode === 'exam' ? (
      <ContinueExamCard key={session.id} exam={session} />
    ) : (
      <ResumeCard key={session.id} session={session} />
    ),
  );
}
