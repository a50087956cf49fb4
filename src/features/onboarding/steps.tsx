import type { ReactNode } from 'react';

import type { Pose } from '@/components/mascot/art';
import type { Profile } from '@/types/study';

import { BranchOptions } from '../jobs/BranchOptions';
import { ExamDateField } from '../settings/ExamDateField';
import { ReminderFields } from '../settings/ReminderFields';
import { Welcome } from './Welcome';

interface Step {
  pose: Pose;
  title: string;
  hint: string;
  content: (draft: Profile, change: (change: Partial<Profile>) => void) => ReactNode;
}

export const STEPS: [Step, ...Step[]] = [
  {
    pose: 'hello',
    title: 'Welcome to Muster',
    hint: 'Train for the ASVAB in a few minutes a day.',
    content: () => <Welcome />,
  },
  {
    pose: 'think',
    title: 'Which branch?',
    hint: 'Not sure yet? Just continue.',
    content: ({ targetBranch }, change) => (
      <BranchOptions
        value={targetBranch}
        onChange={(picked) =>
          change({ targetBranch: picked === targetBranch ? undefined : picked })
        }
      />
    ),
  },
  {
    pose: 'hello',
    title: 'When is your test?',
    hint: 'Muster counts down and plans around it. No date yet? Just continue.',
    content: (draft, change) => (
      <ExamDateField value={draft.examDate} onChange={(examDate) => change({ examDate })} />
    ),
  },
  {
    pose: 'cheer',
    title: 'Want a daily nudge?',
    hint: 'One reminder a day, at a time you pick.',
    content: (draft, change) => <ReminderFields value={draft} onChange={change} />,
  },
];
