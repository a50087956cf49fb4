import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { feelSelection } from '@/lib/haptics';
import { MIN_TARGET, radius, space } from '@/theme/metrics';

import { Row } from './Layout';
import { Raised } from './Raised';
import { Text } from './Text';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row of short options, of which one is chosen. */
export function Chips<Value>({ label, options, value, onChange }: Props<Value>): ReactNode {
  return (
    <Row role="radiogroup" aria-label={label} gap="sm" wrap>
      {options.map((option) => {
        const tone = option.value === value ? 'selected' : undefined;
        const choose = (): void => {
          feelSelection();
          onChange(option.value);
        };
        return (
          <Raised
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            tone={tone}
            look="tinted"
            onPress={choose}
            style={styles.chip}
          >
            <Text variant="label" tone={tone} muted center>
              {option.label}
            </Text>
          </Raised>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    maxWidth: '100%',
    minWidth: MIN_TARGET,
    minHeight: MIN_TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
  },
});
