import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MathText } from '@/components/MathText';
import { Text } from '@/components/Text';
import { trailingOff } from '@/lib/words';
import type { Question } from '@/types/content';

const WORD_PROMPT = 'most nearly means';

export function Stem({ question: { stem, target, domain } }: { question: Question }): ReactNode {
  if (!target) return <MathText variant="stem">{trailingOff(stem)}</MathText>;
  const [before, after] = trailingOff(stem).split(new RegExp(`\\b${target}\\b`));
  return (
    <>
      <Text variant="stem">
        {before}
        <Text variant="stem" tone={domain} style={styles.target}>
          {target}
        </Text>
        {after}
      </Text>
      {!stem.endsWith(WORD_PROMPT) && <Text muted>{`Here, “${target}” ${WORD_PROMPT}…`}</Text>}
    </>
  );
}

const styles = StyleSheet.create({
  target: { textDecorationLine: 'underline' },
});
