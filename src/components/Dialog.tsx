import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { ToneName } from '@/theme/colors';
import { radius, space } from '@/theme/metrics';

import { Button, type ButtonProps } from './Button';
import { IconTile, type IconName } from './Icon';
import { Column } from './Layout';
import { Overlay } from './Overlay';
import { Raised } from './Raised';
import { Text } from './Text';

interface Props {
  icon: IconName;
  tone: ToneName;
  title: string;
  message: string;
  actions: ButtonProps[];
  /** The label of the last button, which changes nothing. */
  closeLabel: string;
  onClose: () => void;
}

export function Dialog({
  icon,
  tone,
  title,
  message,
  actions,
  closeLabel,
  onClose,
}: Props): ReactNode {
  return (
    <Overlay label={title} onClose={onClose} style={styles.overlay}>
      <Raised style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <Column gap="sm" center>
            <IconTile name={icon} tone={tone} size={56} />
            <Text variant="title" role="heading" center>
              {title}
            </Text>
            <Text muted center>
              {message}
            </Text>
          </Column>
          <Column gap="sm">
            {actions.map((action) => (
              <Button key={action.label} {...action} />
            ))}
            <Button quiet tone="neutral" label={closeLabel} onPress={onClose} />
          </Column>
        </ScrollView>
      </Raised>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', padding: space.xl },
  dialog: { width: '100%', maxWidth: 380, maxHeight: '90%', borderRadius: radius.xxl },
  content: { padding: space.xl, gap: space.xl },
});
