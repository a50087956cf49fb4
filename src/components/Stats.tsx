import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ToneName } from '@/theme/colors';
import { space } from '@/theme/metrics';

import { Card } from './Card';
import { IconTile, type IconName } from './Icon';
import { Column, Grid } from './Layout';
import { Text } from './Text';

interface Stat {
  icon: IconName;
  tone: ToneName;
  value: string | number;
  label: string;
}

export function Stats({ stats }: { stats: Stat[] }): ReactNode {
  return (
    <Grid cellWidth={100} maxColumns={stats.length}>
      {stats.map(({ icon, tone, value, label }) => (
        <Card key={label} accessible tile style={styles.stat}>
          <IconTile name={icon} tone={tone} size={36} />
          <Column gap="none" center>
            <Text variant="title">{value}</Text>
            <Text variant="caption" muted center>
              {label}
            </Text>
          </Column>
        </Card>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  stat: { alignItems: 'center', paddingHorizontal: space.xs },
});
