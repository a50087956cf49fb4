import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { findFigure } from '@/content/figures';
import { SUBTEST_NAMES } from '@/content/names';
import { MIN_TARGET, space } from '@/theme/metrics';
import { createStyles } from '@/theme/use-theme';
import type { Question } from '@/types/content';

import { SUBJECT_ICONS } from '../subjects/icons';
import { ChoiceButton, type ChoiceState } from './ChoiceButton';
import { DrawingView } from './DrawingView';
import { Stem } from './Stem';

export interface QuestionViewProps {
  question: Question;
  chosen: number | undefined;
  /** Marks the key and a wrong choice, and takes no more taps. */
  graded?: boolean;
  onChoose?: (index: number) => void;
  /** Buttons in the card's corner. */
  tools: ReactNode;
}

/** The one view of a question, in practice, exams and review. */
export function QuestionView({
  question,
  chosen,
  graded = false,
  onChoose,
  tools,
}: QuestionViewProps): ReactNode {
  const styles = useStyles();
  const { domain, passage, imageAsset, choices, correctIndex } = question;
  const figure = findFigure(domain, imageAsset);
  const stateOf = (index: number): ChoiceState => {
    if (graded && index === correctIndex) return 'right';
    if (index !== chosen) return 'idle';
    return graded ? 'wrong' : 'chosen';
  };
  return (
    <Column testID={`question-${question.id}`}>
      <Card>
        <Row gap="none" style={styles.top}>
          <Icon name={SUBJECT_ICONS[domain]} size={16} tone={domain} />
          <Text
            variant="overline"
            tone={domain}
            maxFontSizeMultiplier={1.3}
            grow
            style={styles.subject}
          >
            {SUBTEST_NAMES[domain]}
          </Text>
          {tools}
        </Row>
        {passage !== undefined && (
          <View style={styles.passage}>
            <Text>{passage}</Text>
          </View>
        )}
        <Stem question={question} />
        {figure && <DrawingView drawing={figure} />}
      </Card>
      <View
        role="radiogroup"
        aria-label="Choices"
        style={[styles.choices, figure?.choices && styles.pictures]}
      >
        {choices.map((text, index) => (
          <ChoiceButton
            key={index}
            index={index}
            text={text}
            picture={figure?.choices?.[index]}
            state={stateOf(index)}
            checked={index === chosen}
            locked={graded}
            onChoose={onChoose}
          />
        ))}
      </View>
    </Column>
  );
}

const useStyles = createStyles((theme) => ({
  top: { minHeight: MIN_TARGET, marginTop: -10, marginBottom: -space.sm, marginRight: -10 },
  subject: { marginLeft: 6 },
  passage: { paddingBottom: space.md, borderBottomWidth: 1, borderColor: theme.line },
  choices: { gap: space.sm },
  pictures: { flexDirection: 'row', flexWrap: 'wrap' },
}));
