import type { ReactNode } from 'react';

import { TabTitle } from '@/components/Headers';
import { Grid } from '@/components/Layout';
import { Screen, Scroll } from '@/components/Screen';
import { Section } from '@/components/Section';
import { DomainTile } from '@/features/practice/DomainTile';
import { SavedListTile } from '@/features/review/SavedListTile';
import { AFQT_DOMAINS, TECHNICAL_DOMAINS } from '@/types/content';

export function PracticeTab(): ReactNode {
  return (
    <Screen>
      <Scroll>
        <TabTitle title="Practice" hint="Drills and lessons for all ten subtests." />
        <Grid cellWidth={160}>
          <SavedListTile list="mistakes" />
          <SavedListTile list="bookmarks" />
        </Grid>
        <Section title="Math and verbal" hint="These four make your AFQT, the score to enlist.">
          <Grid maxColumns={4}>
            {AFQT_DOMAINS.map((domain) => (
              <DomainTile key={domain} domain={domain} />
            ))}
          </Grid>
        </Section>
        <Section title="Science and technical" hint="These help decide which jobs you can pick.">
          <Grid maxColumns={3}>
            {TECHNICAL_DOMAINS.map((domain) => (
              <DomainTile key={domain} domain={domain} />
            ))}
          </Grid>
        </Section>
      </Scroll>
    </Screen>
  );
}
