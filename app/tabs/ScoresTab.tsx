import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { TabTitle } from '@/components/Headers';
import { Later } from '@/components/Later';
import { MascotMessage } from '@/components/mascot/MascotMessage';
import { Screen, Scroll } from '@/components/Screen';
import { MIN_ATTEMPTS } from '@/domain/study/readiness';
import { GoalCard } from '@/features/coach/GoalCard';
import { JobsPreview } from '@/features/jobs/JobsPreview';
import { AfqtCard } from '@/features/scores/AfqtCard';
import { EarlyReadNote } from '@/features/scores/EarlyReadNote';
import { LineScores } from '@/features/scores/LineScores';
import { ScoreLinks } from '@/features/scores/ScoreLinks';
import { SourceChips } from '@/features/scores/SourceChips';
import { PassedOverNote, RetestNote } from '@/features/scores/SourceNotes';
import { useScores } from '@/features/scores/use-scores';
import { useTarget } from '@/features/scores/use-target';
import { useStart } from '@/features/session/use-start';
import { useProfile, useStudyPart } from '@/store/hooks';

export function ScoresTab(): ReactNode {
  const start = useStart();
  const { source, sources, passedOver } = useScores();
  const { branch } = useTarget();
  const { scoreSheet } = useProfile();
  const answered = useStudyPart(({ history }) => history.total);
  return (
    <Screen>
      {/* Saving real scores starts the page again from its top, where they show. */}
      <Scroll key={JSON.stringify(scoreSheet)}>
        <TabTitle title="Scores" />
        {passedOver && <PassedOverNote exam={passedOver} />}
        {source ? (
          <>
            <SourceChips sources={sources} source={source} />
            <AfqtCard source={source} />
            {source.kind === 'sheet' && <RetestNote tested={source.date} />}
            <EarlyReadNote estimate={source.estimate} />
            <GoalCard estimate={source.estimate} />
            <Later>
              <LineScores estimate={source.estimate} />
              {branch && <JobsPreview branch={branch} estimate={source.estimate} />}
            </Later>
          </>
        ) : (
          <MascotMessage
            alone
            pose="think"
            title={`Answer ${MIN_ATTEMPTS} questions to see estimates.`}
            hint={`${MIN_ATTEMPTS - answered} to go. Then you will see where you stand and which jobs that opens.`}
          >
            <Button label="Take the placement check" onPress={start.placement} />
          </MascotMessage>
        )}
        <Later>
          <ScoreLinks />
        </Later>
      </Scroll>
    </Screen>
  );
}
