import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Mascot } from '@/components/mascot/Mascot';
import { MathText } from '@/components/MathText';
import { Section } from '@/components/Section';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { findFigure } from '@/content/figures';
import { SUBTEST_NAMES } from '@/content/names';
import type { Lesson, Topic } from '@/types/content';

import { DrawingView } from '../question/DrawingView';
import { Steps } from '../question/Steps';
import { SUBJECT_ICONS } from '../subjects/icons';

export function LessonView({
  topic: { domain, name },
  lesson,
}: {
  topic: Topic;
  lesson: Lesson;
}): ReactNode {
  const { idea, imageAsset, facts, example, trap } = lesson;
  const figure = findFigure(domain, imageAsset);
  return (
    <>
      <Column gap="sm">
        <Row>
          <Tag icon={SUBJECT_ICONS[domain]} tone={domain} label={SUBTEST_NAMES[domain]} />
        </Row>
        <Text variant="display" role="heading">
          {name}
        </Text>
        <MathText>{idea}</MathText>
      </Column>
      {figure && (
        <Card>
          <DrawingView drawing={figure} />
        </Card>
      )}
      <Section title="What to know">
        <Card>
          {facts.map((fact) => (
            <Row key={fact} gap="sm" top>
              <View style={styles.bullet}>
                <Icon name="ellipse" size={9} tone={domain} />
              </View>
              <MathText grow>{fact}</MathText>
            </Row>
          ))}
        </Card>
      </Section>
      <Section title="Worked example">
        <Card tone={domain}>
          {example.passage !== undefined && <Text>{example.passage}</Text>}
          <MathText variant="strong">{example.problem}</MathText>
          <Steps steps={example.steps} tone={domain} />
          <Row top>
            <Icon name="checkmark-circle" size={24} tone="primary" />
            <MathText variant="strong" grow>
              {example.answer}
            </MathText>
          </Row>
        </Card>
      </Section>
      <Card tone="accent" look="tinted">
        <Row>
          <Mascot pose="think" size={48} />
          <Text variant="heading" role="heading" tone="accent">
            The usual trap
          </Text>
        </Row>
        <MathText>{trap}</MathText>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  bullet: { height: 24, justifyContent: 'center' },
});
