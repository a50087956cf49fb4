import type { ReactNode } from 'react';

import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { ListRow } from '@/components/List';
import { SUBTEST_NAMES } from '@/content/names';
import { percent } from '@/lib/words';
import type { Domain } from '@/types/content';

import { SUBJECT_ICONS } from '../subjects/icons';

interface Props {
  domain: Domain;
  /** Accuracies from 0 to 1. */
  before: number;
  after: number;
  /** One more, or one fewer, right in every ten. */
  onStep: (domain: Domain, step: 1 | -1) => void;
}

export function GainStepper({ domain, before, after, onStep }: Props): ReactNode {
  const name = SUBTEST_NAMES[domain];
  const [was, now] = [percent(before), percent(after)];
  return (
    <ListRow
      icon={SUBJECT_ICONS[domain]}
      tone={domain}
      title={name}
      detail={`${now} right${now === was ? '' : `, from ${was}`}`}
    >
      <Row gap="none">
        <IconButton
          icon="remove-circle-outline"
          label={`Lower ${name}`}
          disabled={after <= 0}
          onPress={() => onStep(domain, -1)}
        />
        <IconButton
          icon="add-circle-outline"
          label={`Raise ${name}`}
          disabled={after >= 1}
          onPress={() => onStep(domain, 1)}
        />
      </Row>
    </ListRow>
  );
}
