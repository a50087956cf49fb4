import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { MathText } from '@/components/MathText';
import { Tags, type TagProps } from '@/components/Tag';
import { Text } from '@/components/Text';
import { topicOf } from '@/content/topics';
import { trailingOff } from '@/lib/words';
import { MIN_TARGET, space } from '@/theme/metrics';
import type { Question } from '@/types/content';

import { BookmarkButton } from '../question/BookmarkButton';
import { SUBJECT_ICONS } from '../subjects/icons';

interface Props {
  question: Question;
  tags?: TagProps[];
  onPress: () => void;
}

export function QuestionPreview({ question, tags = [], onPress }: Props): ReactNode {
  const { id, domain, stem, passage } = question;
  // Beside a verdict, a subject's green or red would read as a second one.
  const tone = tags.length > 0 ? undefined : domain;
  const topic = { icon: SUBJECT_ICONS[domain], tone, label: topicOf(question).name };
  return (
    <View>
      <Card tile onPress={onPress}>
        <Tags tags={[...tags, topic]} style={styles.tags} />
        {passage !== undefined && (
          <Text variant="small" muted numberOfLines={2}>
            {passage}
          </Text>
        )}
        <MathText variant="strong">{trailingOff(stem)}</MathText>
      </Card>
      <View style={styles.corner}>
        <BookmarkButton questionId={id} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { marginRight: MIN_TARGET - space.sm },
  corner: { position: 'absolute', top: 6, right: 6 },
});
