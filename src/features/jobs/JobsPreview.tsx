import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Section } from '@/components/Section';
import type { Estimate } from '@/domain/scores/estimate';
import { withinReach } from '@/domain/scores/jobs';
import { useNav } from '@/hooks/use-nav';
import { sortBy, unique } from '@/lib/lists';
import { useProfile } from '@/store/hooks';
import type { Branch } from '@/types/scores';

import { JobCard } from './JobCard';
import { useStandings } from './use-standings';

const SHOWN = 5;

/** The target job, then a few that are open and a few that are nearly so. */
export function JobsPreview({
  branch,
  estimate,
}: {
  branch: Branch;
  estimate: Estimate;
}): ReactNode {
  const nav = useNav();
  const { targetJobCode } = useProfile();
  const standings = useStandings(branch, estimate);
  const closeFirst = sortBy(standings, ({ verdict }) => Number(!verdict?.close));
  const open = withinReach(closeFirst, 'open');
  const shown = unique([
    ...standings.filter(({ job }) => job.code === targetJobCode),
    ...open.slice(0, 2),
    ...withinReach(closeFirst, 'short'),
    ...standings,
  ]).slice(0, SHOWN);
  return (
    <Section
      title={`${branch.name} jobs`}
      hint={`These scores open ${open.length} of ${standings.length}.`}
    >
      {shown.map((standing) => (
        <JobCard key={standing.job.code} branch={branch} standing={standing} estimate={estimate} />
      ))}
      <Button
        quiet
        icon="search"
        label={`See all ${standings.length} jobs`}
        onPress={() => nav.navigate('Jobs')}
      />
    </Section>
  );
}
