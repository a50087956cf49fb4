import type { ReactNode } from 'react';
import { Pressable, Switch } from 'react-native';

import { useTheme } from '@/theme/use-theme';

import { ListRow, type EntryProps } from './List';

interface Props extends Omit<EntryProps, 'children'> {
  on: boolean;
  onChange: (on: boolean) => void;
}

/** A list row with a switch. The whole row takes a tap; keys and screen readers go to the switch. */
export function Toggle({ on, onChange, ...entry }: Props): ReactNode {
  const { tones, edge, banner } = useTheme();
  const thumb = { thumbColor: banner.text, activeThumbColor: banner.text };
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!on)}>
      <ListRow {...entry}>
        <Switch
          accessibilityLabel={entry.title}
          value={on}
          onValueChange={onChange}
          trackColor={{ true: tones.primary.fill, false: edge }}
          {...thumb}
        />
      </ListRow>
    </Pressable>
  );
}
