import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { BackHeader } from '@/components/Headers';
import { MascotMessage } from '@/components/mascot/MascotMessage';
import { LongList, Screen, Scroll } from '@/components/Screen';
import { Section } from '@/components/Section';
import { getBranch } from '@/content/branches';
import { searchJobs, withinReach } from '@/domain/scores/jobs';
import { BranchOptions } from '@/features/jobs/BranchOptions';
import { JobCard } from '@/features/jobs/JobCard';
import { JobFilters, type JobFilter } from '@/features/jobs/JobFilters';
import { useStandings } from '@/features/jobs/use-standings';
import { useScores } from '@/features/scores/use-scores';
import { useActions, useProfile } from '@/store/hooks';
import type { ScreenProps } from '@/types/routes';

/** Looking at another branch here leaves the target as it is. */
export function JobsScreen({ route, navigation }: ScreenProps<'Jobs'>): ReactNode {
  const picking = route.params?.picking;
  const { setTargetJob } = useActions();
  const { targetBranch, targetJobCode } = useProfile();
  const estimate = useScores().source?.estimate;
  const [filter, setFilter] = useState<JobFilter>({
    branchId: targetBranch,
    typed: '',
    reach: 'all',
  });
  const change = (part: Partial<JobFilter>): void =>
    setFilter((before) => ({ ...before, ...part }));
  const { branchId, field, typed, reach } = filter;
  const branch = branchId && getBranch(branchId);
  const inField = useStandings(branch, estimate).filter(({ job }) => !field || job.field === field);
  const found = searchJobs(inField, typed);

  const pick = (code?: string): void => {
    const inBranch = code ? branchId : targetBranch;
    if (inBranch) setTargetJob(inBranch, code);
    if (navigation.isFocused()) navigation.goBack();
  };
  const header = (
    <BackHeader title={picking ? 'Pick a target job' : 'Jobs'}>
      {picking && targetJobCode !== undefined && (
        <Button plain tone="wrong" label="Clear" spoken="Clear the target job" onPress={pick} />
      )}
    </BackHeader>
  );
  return (
    <Screen header={header}>
      {branch ? (
        <LongList
          ListHeaderComponent={
            <JobFilters
              branch={branch}
              filter={filter}
              found={found}
              hasScores={estimate !== undefined}
              onChange={change}
            />
          }
          data={withinReach(found, reach)}
          keyExtractor={({ job }) => branch.id + job.code}
          renderItem={({ item }) => (
            <JobCard
              branch={branch}
              standing={item}
              estimate={estimate}
              onPick={picking ? pick : undefined}
            />
          )}
          ListEmptyComponent={
            <MascotMessage
              alone
              pose="think"
              title={`No ${branch.name} job matches.`}
              hint="Job titles can be unusual. Try a career field, or another branch."
            />
          }
        />
      ) : (
        <Scroll>
          <Section title="Which branch’s jobs?">
            <BranchOptions value={undefined} onChange={(picked) => change({ branchId: picked })} />
          </Section>
        </Scroll>
      )}
    </Screen>
  );
}
