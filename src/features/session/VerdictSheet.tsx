import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Later } from '@/components/Later';
import { SheetFrame } from '@/components/SheetFrame';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useSpring } from '@/hooks/use-motion';
import { useSwipe } from '@/hooks/use-swipe';
import { choiceLetter } from '@/lib/choice-letter';
import { space } from '@/theme/metrics';
import type { Question } from '@/types/content';

import { Explanation } from '../question/Explanation';

const ENTRANCE_RISE = 120;

/** The verdict and explanation. Lowered, it leaves only the verdict over the question. */
export function VerdictSheet({
  question,
  chosen,
}: {
  question: Question;
  chosen: number;
}): ReactNode {
  const [lowered, setLowered] = useState(false);
  const [bodyHeight, setBodyHeight] = useState(0);
  const rest = lowered ? bodyHeight : 0;
  const offset = useSpring(rest, ENTRANCE_RISE);
  const swipe = useSwipe({
    offset,
    rest,
    limit: bodyHeight,
    onSwipe: (direction) => setLowered(direction === 'down'),
  });

  const right = chosen === question.correctIndex;
  const tone = right ? 'primary' : 'wrong';
  const verdict = right ? 'Correct' : `Incorrect. It’s ${choiceLetter(question.correctIndex)}.`;
  useAnnouncement(verdict);

  const heading = (
    <>
      <Icon name={right ? 'checkmark-circle' : 'close-circle'} size={28} tone={tone} />
      <Text variant="heading" role="alert" tone={tone} maxFontSizeMultiplier={1.3} grow>
        {verdict}
      </Text>
      <IconButton
        icon={lowered ? 'chevron-up' : 'chevron-down'}
        label={lowered ? 'Show the explanation' : 'Show the question'}
        onPress={() => setLowered(!lowered)}
      />
    </>
  );
  return (
    <SheetFrame offset={offset} swipe={swipe} tone={tone} heading={heading} style={styles.sheet}>
      <ScrollView
        tabIndex={0}
        onFocus={() => setLowered(false)}
        onLayout={({ nativeEvent }) => setBodyHeight(nativeEvent.layout.height)}
        contentContainerStyle={styles.body}
      >
        <Later>
          <Explanation question={question} chosen={chosen} />
        </Later>
      </ScrollView>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  sheet: { position: 'absolute', bottom: 0, height: '66%' },
  body: { padding: space.lg },
});
