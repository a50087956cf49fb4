import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { IconButton } from '@/components/IconButton';
import { ProgressBar } from '@/components/ProgressBar';
import { Screen, Scroll } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useBackButton } from '@/hooks/use-back-button';
import { useNav } from '@/hooks/use-nav';
import { space } from '@/theme/metrics';

import { QuestionView, type QuestionViewProps } from '../question/QuestionView';
import { ScratchPad } from './ScratchPad';

interface Props extends QuestionViewProps {
  /** The question's place, from 0, among `total`, of which `answered` are done. */
  index: number;
  total: number;
  answered: number;
  clock?: ReactNode;
  footer: ReactNode;
  /** Takes the place of going back. */
  onLeave?: () => void;
  /** Drawn over the bottom of the question. */
  children?: ReactNode;
}

/** The room in which every session, rehearsal and exam shows its questions. */
export function Room({
  index,
  total,
  answered,
  clock,
  footer,
  onLeave,
  children,
  question,
  chosen,
  graded,
  onChoose,
  tools,
}: Props): ReactNode {
  const nav = useNav();
  const [padOpen, setPadOpen] = useState(false);
  const padShown = padOpen && !graded;
  const closePad = (): void => setPadOpen(false);
  useBackButton(padShown ? closePad : onLeave);
  const header = (
    <>
      <IconButton icon="close" label="Leave" onPress={onLeave ?? nav.goBack} />
      <ProgressBar share={answered / total} grow />
      <Text
        variant="label"
        role="heading"
        aria-label={`Question ${index + 1} of ${total}`}
        muted
        maxFontSizeMultiplier={1.3}
        style={styles.count}
      >
        {index + 1} / {total}
      </Text>
      {clock}
    </>
  );
  const allTools = (
    <>
      <IconButton
        icon="pencil"
        label="Scratch pad"
        on={padOpen}
        disabled={graded}
        onPress={() => setPadOpen(!padOpen)}
      />
      {tools}
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      {/* The gesture root is here and not in Root, which spares launch the library's load. */}
      <GestureHandlerRootView>
        <Scroll key={question.id}>
          <QuestionView
            question={question}
            chosen={chosen}
            graded={graded}
            onChoose={onChoose}
            tools={allTools}
          />
          {graded && <View style={styles.underSheet} />}
        </Scroll>
        <ScratchPad page={question.id} open={padShown} onClose={closePad} />
        {children}
      </GestureHandlerRootView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  count: { marginLeft: space.xs, marginRight: space.sm },
  underSheet: { height: 72 },
});
