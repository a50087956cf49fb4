import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Entry } from '@/components/List';
import { Note } from '@/components/Note';

import { DISCLAIMER } from '../settings/legal';

export function Welcome(): ReactNode {
  return (
    <>
      <Card>
        <Entry
          icon="bulb"
          tone="accent"
          title="Learn from every answer"
          detail="See why each choice is right or wrong"
        />
        <Entry
          icon="briefcase"
          tone="MC"
          title="See which jobs open"
          detail="Score estimates for every branch"
        />
        <Entry
          icon="cloud-offline"
          tone="AO"
          title="Study anywhere"
          detail="Works offline, with no account"
        />
      </Card>
      <Note text={DISCLAIMER} />
    </>
  );
}
