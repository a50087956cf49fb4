import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';
import type { ToneName } from '@/theme/colors';
import { radius, space } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface Props {
  text: string;
  tone?: ToneName;
  icon?: IconName;
  /** Read out as soon as it appears. */
  alert?: boolean;
  action?: ButtonProps;
}

export function Note({
  text,
  tone = 'neutral',
  icon = 'information-circle',
  alert,
  action,
}: Props): ReactNode {
  const backgroundColor = useTheme().tones[tone].tint;
  useAnnouncement(alert ? text : undefined);
  return (
    <Column style={[styles.note, { backgroundColor }]}>
      <Row gap="sm" top>
        <Icon name={icon} size={20} tone={tone} />
        <Text variant="small" role={alert ? 'alert' : undefined} grow>
          {text}
        </Text>
      </Row>
      {action && <Button quiet small {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  note: { padding: space.md, borderRadius: radius.lg },
});
