import type { ReactNode } from 'react';

import { ActionCard } from '@/components/ActionCard';
import { bank } from '@/content/bank';
import { resumable } from '@/domain/study/access';
import { useNav } from '@/hooks/use-nav';
import { useActions, useStudy } from '@/store/hooks';

import { ContinueExamCard } from '../exam/ContinueExamCard';
import { MODE_NAMES, roomOf } from './modes';

/** A card for each unfinished session. */
export function ResumeCards(): ReactNode {
  const nav = useNav();
  const { abandon } = useActions();
  return resumable(useStudy(), bank).map((session) => {
    const { id, mode, currentIndex, questionIds } = session;
    if (mode === 'exam') return <ContinueExamCard key={id} exam={session} />;
    return (
      <ActionCard
        key={id}
        icon="play-forward"
        tone="selected"
        title="Resume"
        detail={`${MODE_NAMES[mode]} · question ${currentIndex + 1} of ${questionIds.length}`}
        onPress={() => nav.navigate(roomOf(mode), { sessionId: id })}
        onDismiss={() => abandon(id)}
      />
    );
  });
}
