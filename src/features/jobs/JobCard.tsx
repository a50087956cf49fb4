import { useState, type ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Entry } from '@/components/List';
import { Tags, type TagProps } from '@/components/Tag';
import type { Estimate } from '@/domain/scores/estimate';
import type { JobStanding } from '@/domain/scores/jobs';
import { useStudyPart } from '@/store/hooks';
import type { Branch } from '@/types/scores';

import { jobName, routesInWords } from './job-words';
import { JobSheet } from './JobSheet';
import { verdictTags } from './verdict-tags';

interface Props {
  branch: Branch;
  standing: JobStanding;
  estimate: Estimate | undefined;
  /** Makes a tap pick the job instead of opening it. */
  onPick?: (code: string) => void;
}

export function JobCard({ branch, standing, estimate, onPick }: Props): ReactNode {
  const [open, setOpen] = useState(false);
  const { job, verdict } = standing;
  const isTarget = useStudyPart(
    ({ profile }) => profile.targetBranch === branch.id && profile.targetJobCode === job.code,
  );
  const target: TagProps[] = isTarget
    ? [{ label: 'Your target', tone: 'selected', icon: 'locate' }]
    : [];
  const tags = [...target, ...(verdict && estimate ? verdictTags(verdict, estimate, job) : [])];
  return (
    <>
      <Card
        tile
        tone={isTarget ? 'selected' : undefined}
        onPress={() => (onPick ? onPick(job.code) : setOpen(true))}
      >
        <Entry title={jobName(job)} detail={routesInWords(job.routes)}>
          <Icon name="chevron-forward" size={18} />
        </Entry>
        {tags.length > 0 && <Tags tags={tags} />}
      </Card>
      {open && (
        <JobSheet
          branch={branch}
          standing={standing}
          estimate={estimate}
          isTarget={isTarget}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
