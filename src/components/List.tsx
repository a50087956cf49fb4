import { Children, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useLayout } from '@/hooks/use-layout';
import type { ToneName } from '@/theme/colors';
import { radius, space } from '@/theme/metrics';
import { createStyles } from '@/theme/use-theme';

import { Icon, IconTile, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Raised } from './Raised';
import { Text } from './Text';

/** Rows on one card, with a rule between them. */
export function List({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Raised style={styles.list}>
      <View style={styles.rows}>
        {Children.map(children, (child) => child && <View style={styles.ruled}>{child}</View>)}
      </View>
    </Raised>
  );
}

export interface EntryProps {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: ToneName;
  /** Shown at the end of the row. */
  children?: ReactNode;
}

/** An icon beside a title and a line of detail. */
export function Entry({ title, detail, icon, tone, children }: EntryProps): ReactNode {
  const { roomForIcons } = useLayout();
  return (
    <Row>
      {icon && roomForIcons && <IconTile name={icon} tone={tone} size={40} />}
      <Column gap="none" grow>
        <Text variant="strong">{title}</Text>
        {detail !== undefined && (
          <Text variant="small" muted>
            {detail}
          </Text>
        )}
      </Column>
      {children}
    </Row>
  );
}

interface CellProps {
  onPress?: () => void;
  /** A link leaves the app. */
  role?: 'button' | 'link';
  children: ReactNode;
}

export function ListCell({ onPress, role = 'button', children }: CellProps): ReactNode {
  const styles = useStyles();
  const content = (
    <Column gap="sm" grow>
      {children}
    </Column>
  );
  if (!onPress) return <View style={styles.cell}>{content}</View>;
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.cell, pressed && styles.pressed]}
    >
      {content}
      <Icon name={role === 'link' ? 'open-outline' : 'chevron-forward'} size={18} />
    </Pressable>
  );
}

export function ListRow({
  onPress,
  role,
  ...entry
}: EntryProps & Omit<CellProps, 'children'>): ReactNode {
  return (
    <ListCell onPress={onPress} role={role}>
      <Entry {...entry} />
    </ListCell>
  );
}

const useStyles = createStyles((theme) => ({
  list: { borderRadius: radius.xl, overflow: 'hidden' },
  // Tucks the first row's rule out of sight.
  rows: { marginTop: -1 },
  ruled: { borderTopWidth: 1, borderColor: theme.line },
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: space.md,
  },
  pressed: { backgroundColor: theme.sunken },
}));
