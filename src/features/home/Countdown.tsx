import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { countdown } from '@/domain/study/days';
import { useNav } from '@/hooks/use-nav';
import { count } from '@/lib/words';
import { useStudyPart } from '@/store/hooks';
import { MIN_TARGET, space } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

const WORDS = {
  unset: 'Set your exam date',
  today: 'Exam: Today',
  past: 'Exam date passed. Update it',
};

export function Countdown(): ReactNode {
  const nav = useNav();
  const { text } = useTheme().banner;
  const words = useStudyPart(({ profile, today }) => {
    const left = countdown(profile.examDate, today);
    return left.kind === 'ahead' ? `${count(left.days, 'day')} to exam` : WORDS[left.kind];
  });
  return (
    <Pressable
      role="button"
      onPress={() => nav.navigate('Settings')}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <Icon name="calendar" size={20} color={text} />
      <Text variant="strong" color={text} grow>
        {words}
      </Text>
      <Icon name="chevron-forward" size={18} color={text} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: MIN_TARGET,
    marginVertical: -space.sm,
    paddingHorizontal: space.xs,
  },
  pressed: { opacity: 0.7 },
});
