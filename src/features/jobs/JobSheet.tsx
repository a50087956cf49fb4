import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { List, ListRow } from '@/components/List';
import { Note } from '@/components/Note';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { scales } from '@/content/scales';
import type { Estimate } from '@/domain/scores/estimate';
import type { JobStanding } from '@/domain/scores/jobs';
import { linesThatMatter } from '@/domain/scores/verdict';
import { longDate } from '@/lib/words';
import { useActions } from '@/store/hooks';
import type { Branch } from '@/types/scores';

import { FeedSheet } from '../scores/FeedSheet';
import { jobName, needInWords, routesInWords } from './job-words';
import { checkTag } from './verdict-tags';

interface Props {
  branch: Branch;
  standing: JobStanding;
  estimate: Estimate | undefined;
  isTarget: boolean;
  onClose: () => void;
}

export function JobSheet({
  branch,
  standing: { job, verdict },
  estimate,
  isTarget,
  onClose,
}: Props): ReactNode {
  const { setTargetJob } = useActions();
  const lines = verdict
    ? linesThatMatter(verdict)
    : [...job.routes.flat().map(({ line }) => line), scales.afqt];
  const changeTarget = (): void => {
    onClose();
    setTargetJob(branch.id, isTarget ? undefined : job.code);
  };
  return (
    <FeedSheet title={jobName(job)} lines={lines} estimate={estimate} onClose={onClose}>
      <Text variant="small" muted>
        {branch.name} · {job.field}. {routesInWords(job.routes)}, as of {longDate(branch.jobsAsOf)}.
      </Text>
      {verdict && (
        <List>
          {verdict.checks.map((check) => (
            <ListRow
              key={check.line.code}
              title={`${check.line.code} ${check.score ?? '—'}, needs ${check.min}`}
              detail={check.line.name}
            >
              <Tag {...checkTag(check)} />
            </ListRow>
          ))}
        </List>
      )}
      {verdict?.close && (
        <Note text="This is a close call: a slightly better or worse day would change it." />
      )}
      {job.alsoNeeds.length > 0 && (
        <Note
          icon="add-circle"
          tone="selected"
          text={['It also needs:', ...job.alsoNeeds.map(needInWords)].join('\n• ')}
        />
      )}
      {!job.confirmed && (
        <Note
          icon="alert-circle"
          tone="accent"
          text="This minimum is not certain. Ask a recruiter to confirm it."
        />
      )}
      <Button
        quiet
        small
        tone="selected"
        icon={isTarget ? 'close' : 'locate'}
        label={isTarget ? 'Remove as my target' : 'Make this my target'}
        onPress={changeTarget}
      />
    </FeedSheet>
  );
}
