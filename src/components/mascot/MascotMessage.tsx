import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/theme/metrics';

import { Column } from '../Layout';
import { Text } from '../Text';
import type { Pose } from './art';
import { Mascot } from './Mascot';

interface Props {
  pose: Pose;
  title: string;
  hint?: string;
  /** Sits in the middle of an otherwise empty screen. */
  alone?: boolean;
  children?: ReactNode;
}

/** The mascot above a title and a hint: for greetings, results and empty states. */
export function MascotMessage({ pose, title, hint, alone, children }: Props): ReactNode {
  return (
    <Column gap="lg" center style={alone && styles.alone}>
      <Mascot pose={pose} />
      <Column gap="xs" style={styles.words}>
        <Text variant="title" role="heading" center>
          {title}
        </Text>
        {hint !== undefined && (
          <Text muted center>
            {hint}
          </Text>
        )}
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  alone: { flexGrow: 1, justifyContent: 'center', paddingVertical: space.huge },
  words: { width: '100%', maxWidth: 420 },
});
