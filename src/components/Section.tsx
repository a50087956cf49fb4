import type { ReactNode } from 'react';

import { Column } from './Layout';
import { Text } from './Text';

interface Props {
  title: string;
  hint?: string;
  children?: ReactNode;
}

export function Section({ title, hint, children }: Props): ReactNode {
  return (
    <Column>
      <Column gap="none">
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {hint !== undefined && (
          <Text variant="small" muted>
            {hint}
          </Text>
        )}
      </Column>
      {children}
    </Column>
  );
}
