import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { BackHeader } from '@/components/Headers';
import { Later } from '@/components/Later';
import { List } from '@/components/List';
import { Screen, Scroll } from '@/components/Screen';
import { Text } from '@/components/Text';
import { scales } from '@/content/scales';
import { withGains, type Gains } from '@/domain/scores/estimate';
import { GainStepper } from '@/features/coach/GainStepper';
import { WhatIfTotals } from '@/features/coach/WhatIfTotals';
import { LineScores } from '@/features/scores/LineScores';
import { useScores } from '@/features/scores/use-scores';
import { AFQT_FIRST, type Domain } from '@/types/content';

export function WhatIfScreen(): ReactNode {
  const before = useScores().source?.estimate;
  const [gains, setGains] = useState<Gains>({});
  if (!before) return null;

  const after = withGains(before, gains, scales);
  const step = (domain: Domain, by: number): void =>
    setGains((all) => ({ ...all, [domain]: (all[domain] ?? 0) + by }));
  const header = (
    <BackHeader title="What if?">
      <Button plain tone="selected" label="Reset" onPress={() => setGains({})} />
    </BackHeader>
  );
  return (
    <Screen header={header} footer={<WhatIfTotals before={before} after={after} />}>
      <Scroll>
        <Text muted>
          Each tap is one more, or one fewer, right in every 10. The results are practice estimates,
          and nothing here is saved.
          {before.thin.length > 0 &&
            ' A subtest with few answers starts near your overall accuracy.'}
        </Text>
        <List>
          {AFQT_FIRST.map((domain) => {
            const [from, to] = [before.accuracy[domain], after.accuracy[domain]];
            return (
              from !== undefined &&
              to !== undefined && (
                <GainStepper key={domain} domain={domain} before={from} after={to} onStep={step} />
              )
            );
          })}
        </List>
        <Later>
          <LineScores estimate={after} />
        </Later>
      </Scroll>
    </Screen>
  );
}
