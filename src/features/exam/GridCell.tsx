import type { ReactNode } from 'react';
import { Pressable, Text, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { border, MIN_TARGET, radius } from '@/theme/metrics';
import { typography } from '@/theme/typography';
import { createStyles, useTheme } from '@/theme/use-theme';

interface Props {
  index: number;
  answered: boolean;
  flagged: boolean;
  current: boolean;
  onOpen: (index: number) => void;
}

export function GridCell({ index, answered, flagged, current, onOpen }: Props): ReactNode {
  const styles = useStyles();
  const { accent } = useTheme().tones;
  const spoken = [
    `Question ${index + 1}`,
    answered ? 'answered' : 'blank',
    flagged && 'flagged',
    current && 'current',
  ];
  return (
    <Pressable
      role="button"
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => onOpen(index)}
      style={({ pressed }) => [
        styles.cell,
        answered && styles.answered,
        (current || pressed) && styles.current,
      ]}
    >
      <Text maxFontSizeMultiplier={1.3} style={[styles.number, answered && styles.answeredNumber]}>
        {index + 1}
      </Text>
      {flagged && (
        <View style={styles.flag}>
          <Icon name="flag" size={11} color={accent.on} />
        </View>
      )}
    </Pressable>
  );
}

const CENTERED = { alignItems: 'center', justifyContent: 'center' } as const;

const useStyles = createStyles(({ tones, edge, text, muted }) => ({
  cell: {
    ...CENTERED,
    flexBasis: '17%',
    flexGrow: 1,
    height: MIN_TARGET,
    borderRadius: radius.md,
    borderWidth: border.width,
    borderColor: edge,
  },
  answered: { backgroundColor: tones.selected.fill, borderColor: tones.selected.fill },
  current: { borderWidth: 3, borderColor: text, borderRadius: radius.pill },
  number: { ...typography.label, color: muted },
  answeredNumber: { color: tones.selected.on },
  flag: {
    ...CENTERED,
    position: 'absolute',
    top: -6,
    right: -5,
    width: 20,
    height: 20,
    borderRadius: radius.pill,
    backgroundColor: tones.accent.fill,
  },
}));
