import type { ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import type { ToneName } from '@/theme/colors';
import { radius, space } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export interface TagProps {
  label: string;
  tone?: ToneName;
  icon?: IconName;
}

export function Tag({ label, tone = 'neutral', icon }: TagProps): ReactNode {
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor }]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="caption" tone={tone}>
        {label}
      </Text>
    </Row>
  );
}

export function Tags({ tags, style }: { tags: TagProps[]; style?: ViewStyle }): ReactNode {
  return (
    <Row gap="xs" wrap style={style}>
      {tags.map((tag) => (
        <Tag key={tag.label} {...tag} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
});
