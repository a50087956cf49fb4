import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ToneName } from '@/theme/colors';

import { Card } from './Card';
import { IconTile, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface Props {
  icon: IconName;
  tone: ToneName;
  title: string;
  detail: string;
  /** Opposite the icon. */
  corner?: ReactNode;
  onPress: () => void;
  children?: ReactNode;
}

/** A card for a grid: an icon above a title. */
export function Tile({ icon, tone, title, detail, corner, onPress, children }: Props): ReactNode {
  return (
    <Card tile tone={tone} onPress={onPress}>
      <Row gap="xs" top spread wrap>
        <IconTile name={icon} tone={tone} size={40} />
        {corner}
      </Row>
      <Column gap="none" style={styles.words}>
        <Text variant="strong">{title}</Text>
        <Text variant="small" muted>
          {detail}
        </Text>
      </Column>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { flexGrow: 1, justifyContent: 'space-between' },
});
