import { useState, type ReactNode } from 'react';

import { List, ListRow } from '@/components/List';
import { PickerSheet } from '@/components/PickerSheet';
import { targetJob } from '@/domain/coach/goal';
import { useNav } from '@/hooks/use-nav';
import { useActions, useProfile } from '@/store/hooks';

import { goalName } from '../coach/goal-words';
import { BranchRow } from '../jobs/BranchOptions';
import { jobName } from '../jobs/job-words';
import { useTarget } from '../scores/use-target';

const DIPLOMA = { value: false, label: 'High school diploma', detail: 'Or on the way to one' };
const GED = { value: true, label: 'GED', detail: 'The services ask for a higher AFQT' };

export function TargetSettings(): ReactNode {
  const nav = useNav();
  const profile = useProfile();
  const { setBranch, changeSettings } = useActions();
  const { branch, floor, goal } = useTarget();
  const [pickingEducation, setPickingEducation] = useState(false);
  const job = targetJob(profile, branch);
  const education = profile.hasGed ? GED : DIPLOMA;
  return (
    <>
      <List>
        <BranchRow title="Target branch" value={profile.targetBranch} onChange={setBranch} />
        <ListRow
          icon="briefcase"
          tone="MC"
          title="Target job"
          detail={job ? jobName(job) : 'None yet'}
          onPress={() => nav.navigate('Jobs', { picking: true })}
        />
        <ListRow
          icon="locate"
          tone="selected"
          title="Goal"
          detail={goalName(goal)}
          onPress={() => nav.navigate('Goal')}
        />
        <ListRow
          icon="school"
          tone="MK"
          title="Education"
          detail={`${education.label} · needs AFQT ${floor.min}`}
          onPress={() => setPickingEducation(true)}
        />
      </List>
      {pickingEducation && (
        <PickerSheet
          title="Education"
          options={[DIPLOMA, GED]}
          value={education.value}
          onChange={(hasGed) => changeSettings({ hasGed })}
          onClose={() => setPickingEducation(false)}
        />
      )}
    </>
  );
}
