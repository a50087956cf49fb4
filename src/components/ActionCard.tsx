import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/hooks/use-layout';
import type { ToneName } from '@/theme/colors';
import { MIN_TARGET, radius, space } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

import { Card } from './Card';
import { Icon, IconTile, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Raised } from './Raised';
import { Tags, type TagProps } from './Tag';
import { Text } from './Text';

export interface ActionCardProps {
  icon: IconName;
  tone: ToneName;
  overline?: string;
  title: string;
  detail: string;
  tags?: TagProps[];
  /** The screen's main action, which ends in a filled button. */
  main?: boolean;
  onPress?: () => void;
  onDismiss?: () => void;
}

/** A wide card that does one thing, wherever it is tapped. */
export function ActionCard({
  icon,
  tone,
  overline,
  title,
  detail,
  tags,
  main,
  onPress,
  onDismiss,
}: ActionCardProps): ReactNode {
  const { primary } = useTheme().tones;
  const { roomForIcons } = useLayout();
  const arrow = main ? (
    <Raised tone="primary" look="filled" style={styles.go}>
      <Icon name="play" size={20} color={primary.on} />
    </Raised>
  ) : (
    <Icon name="chevron-forward" size={20} tone={tone} />
  );
  return (
    <View style={styles.frame}>
      <Card tone={tone} onPress={onPress} style={[styles.card, onDismiss && styles.dismissible]}>
        <Row>
          {roomForIcons && <IconTile name={icon} tone={tone} size={48} />}
          <Column gap="none" grow>
            {overline !== undefined && (
              <Text variant="overline" tone={tone}>
                {overline}
              </Text>
            )}
            <Text variant="heading">{title}</Text>
            <Text variant="small" muted>
              {detail}
            </Text>
            {tags && <Tags tags={tags} style={styles.tags} />}
          </Column>
          {onPress && !onDismiss && arrow}
        </Row>
      </Card>
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton icon="close" label={`Dismiss: ${detail}`} onPress={onDismiss} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  card: { padding: 14 },
  dismissible: { paddingRight: MIN_TARGET + space.sm },
  dismiss: { position: 'absolute', right: space.sm },
  tags: { marginTop: 6 },
  go: {
    width: MIN_TARGET,
    height: MIN_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
});
