import type { ReactNode } from 'react';

import { TabTitle } from '@/components/Headers';
import { Screen, Scroll } from '@/components/Screen';
import { AccuracyChart } from '@/features/progress/AccuracyChart';
import { StreakCalendar } from '@/features/progress/StreakCalendar';
import { TrendChart } from '@/features/progress/TrendChart';

export function ProgressTab(): ReactNode {
  return (
    <Screen>
      <Scroll>
        <TabTitle title="Progress" />
        <TrendChart />
        <StreakCalendar />
        <AccuracyChart />
      </Scroll>
    </Screen>
  );
}
