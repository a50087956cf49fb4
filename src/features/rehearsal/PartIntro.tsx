import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { BackHeader } from '@/components/Headers';
import { MascotMessage } from '@/components/mascot/MascotMessage';
import { Note } from '@/components/Note';
import { Screen, Scroll } from '@/components/Screen';
import { Stats } from '@/components/Stats';
import { bank } from '@/content/bank';
import { SUBTEST_NAMES } from '@/content/names';
import { partsOf, type Part } from '@/domain/study/parts';
import { clockTime } from '@/lib/words';
import { useActions } from '@/store/hooks';
import type { Session } from '@/types/study';

import { useResults } from '../review/use-results';
import { SUBJECT_ICONS } from '../subjects/icons';

/** The pause before a subtest, whose clock has not started. */
export function PartIntro({ rehearsal, part }: { rehearsal: Session; part: Part }): ReactNode {
  const { startPart } = useActions();
  const { domain, first, count, allowedSec } = part;
  const ranOut = useResults(rehearsal.id)[first - 1]?.outcome === 'blank';
  const domains = partsOf(rehearsal, bank).map((each) => each.domain);
  return (
    <Screen
      header={<BackHeader title={`Subtest ${domains.indexOf(domain) + 1} of ${domains.length}`} />}
      footer={
        <DoubleTapGuard turn={first}>
          <Button label="Start the clock" onPress={() => startPart(rehearsal.id)} />
        </DoubleTapGuard>
      }
    >
      <Scroll>
        {ranOut && (
          <Note alert tone="accent" icon="alarm" text="Time ran out on the last subtest." />
        )}
        <MascotMessage
          pose="hello"
          title={SUBTEST_NAMES[domain]}
          hint="Each answer is final. If you are stuck, guess and move on."
        />
        <Stats
          stats={[
            { icon: SUBJECT_ICONS[domain], tone: domain, value: count, label: 'questions' },
            { icon: 'time', tone: domain, value: allowedSec / 60, label: 'minutes' },
            {
              icon: 'speedometer',
              tone: domain,
              value: clockTime(allowedSec / count),
              label: 'per question',
            },
          ]}
        />
      </Scroll>
    </Screen>
  );
}
