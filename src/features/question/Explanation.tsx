import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column } from '@/components/Layout';
import { Entry } from '@/components/List';
import { MathText } from '@/components/MathText';
import { Text } from '@/components/Text';
import { findFigure } from '@/content/figures';
import { topicOf } from '@/content/topics';
import { useNav } from '@/hooks/use-nav';
import { choiceLetter } from '@/lib/choice-letter';
import type { ToneName } from '@/theme/colors';
import type { Question } from '@/types/content';

import { Marked, Steps } from './Steps';

interface PartProps {
  title: string;
  tone?: ToneName;
  children: ReactNode;
}

function Part({ title, tone, children }: PartProps): ReactNode {
  return (
    <Column gap="xs">
      <Text variant="overline" role="heading" tone={tone} muted>
        {title}
      </Text>
      {children}
    </Column>
  );
}

interface Props {
  question: Question;
  chosen: number | undefined;
}

/** The note on the user's own wrong choice comes first, since that is the mistake to unlearn. */
export function Explanation({ question, chosen }: Props): ReactNode {
  const nav = useNav();
  const { domain, correctIndex, explanation, workedSteps, distractorNotes } = question;
  const topic = topicOf(question);
  const notes = distractorNotes
    .map((text, index) => ({ text, index, mark: choiceLetter(index) }))
    .filter(({ index }) => index !== correctIndex);
  // The sheet covers the choices, so each is repeated above what is said of it.
  const worded = !findFigure(domain, question.imageAsset)?.choices;
  const choice = (index: number): ReactNode =>
    worded && <MathText variant="strong">{question.choices[index] ?? ''}</MathText>;
  const own = notes.find(({ index }) => index === chosen);
  return (
    <Column gap="xl">
      {own && (
        <Part title={`Why not ${own.mark}`} tone="wrong">
          {choice(own.index)}
          <MathText>{own.text}</MathText>
        </Part>
      )}
      <Part title={`Why ${choiceLetter(correctIndex)} is right`} tone="primary">
        {choice(correctIndex)}
        <MathText>{explanation}</MathText>
      </Part>
      {workedSteps && (
        <Part title="Worked steps">
          <Steps steps={workedSteps} tone={domain} />
        </Part>
      )}
      <Part title="Why the others fail">
        <Column>
          {notes
            .filter((note) => note !== own)
            .map(({ mark, text, index }) => (
              <Marked key={mark} mark={mark}>
                {choice(index)}
                <MathText>{text}</MathText>
              </Marked>
            ))}
        </Column>
      </Part>
      <Card tile onPress={() => nav.push('Lesson', { topic, fromQuestion: true })}>
        <Entry icon="school" tone={domain} title="Read the lesson" detail={topic.name}>
          <Icon name="chevron-forward" size={18} />
        </Entry>
      </Card>
    </Column>
  );
}
