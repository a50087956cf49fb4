import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { feelSelection } from '@/lib/haptics';
import { space } from '@/theme/metrics';

import { Icon } from './Icon';
import { Column } from './Layout';
import { Raised } from './Raised';
import { Text } from './Text';

const MARKS = {
  radio: { on: 'checkmark-circle', off: 'ellipse-outline' },
  checkbox: { on: 'checkbox', off: 'square-outline' },
} as const;

interface Props {
  role?: keyof typeof MARKS;
  label: string;
  detail?: string;
  leading?: ReactNode;
  checked: boolean;
  onPress: () => void;
}

export function Option({
  role = 'radio',
  label,
  detail,
  leading,
  checked,
  onPress,
}: Props): ReactNode {
  const tone = checked ? 'selected' : undefined;
  const press = (): void => {
    feelSelection();
    onPress();
  };
  return (
    <Raised
      role={role}
      aria-checked={checked}
      tone={tone}
      look="tinted"
      onPress={press}
      style={styles.option}
    >
      {leading}
      <Column gap="none" grow>
        <Text variant="strong" tone={tone}>
          {label}
        </Text>
        {detail !== undefined && (
          <Text variant="small" muted>
            {detail}
          </Text>
        )}
      </Column>
      <Icon name={MARKS[role][checked ? 'on' : 'off']} size={24} tone={tone} />
    </Raised>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
  },
});
