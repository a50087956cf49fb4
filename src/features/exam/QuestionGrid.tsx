import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { bank } from '@/content/bank';
import { SUBTEST_NAMES } from '@/content/names';
import { answeredCount } from '@/domain/study/exam';
import { partsOf, type Part } from '@/domain/study/parts';
import { sumBy } from '@/lib/lists';
import { MIN_TARGET, space } from '@/theme/metrics';
import type { Session } from '@/types/study';

import { GridCell } from './GridCell';

const TITLE_HEIGHT = 36;
const CELLS_PER_ROW = 5;

const heightOf = ({ count }: Part): number =>
  TITLE_HEIGHT + Math.ceil(count / CELLS_PER_ROW) * (MIN_TARGET + space.sm);

interface Props {
  exam: Session;
  onOpen: (index: number) => void;
  onSubmit: () => void;
  onClose: () => void;
}

/** Every question by subtest. It opens at the current subtest. */
export function QuestionGrid({ exam, onOpen, onSubmit, onClose }: Props): ReactNode {
  const { questionIds, currentIndex, choices, flagged } = exam;
  const parts = partsOf(exam, bank);
  const answered = answeredCount(exam);
  const drawPart = ({ item: part }: { item: Part }): ReactElement => (
    <View style={[styles.part, { height: heightOf(part) }]}>
      <Row style={styles.title}>
        <Text variant="overline" role="heading" tone={part.domain} maxFontSizeMultiplier={1.3}>
          {SUBTEST_NAMES[part.domain]}
        </Text>
      </Row>
      <Row gap="sm" wrap>
        {questionIds.slice(part.first, part.first + part.count).map((id, place) => (
          <GridCell
            key={id}
            index={part.first + place}
            answered={choices?.[id] !== undefined}
            flagged={flagged.includes(id)}
            current={part.first + place === currentIndex}
            onOpen={onOpen}
          />
        ))}
      </Row>
    </View>
  );
  const footer = (
    <>
      <Row gap="xs" wrap>
        <Tag icon="square" tone="selected" label={`${answered} answered`} />
        <Tag icon="square-outline" label={`${questionIds.length - answered} blank`} />
        <Tag icon="flag" tone="accent" label={`${flagged.length} flagged`} />
      </Row>
      <Button label="Submit exam" onPress={onSubmit} />
    </>
  );
  return (
    <Sheet title="All questions" footer={footer} onClose={onClose} scrolls={false}>
      <FlatList
        data={parts}
        renderItem={drawPart}
        keyExtractor={({ domain }) => domain}
        initialNumToRender={1}
        updateCellsBatchingPeriod={0}
        maxToRenderPerBatch={2}
        initialScrollIndex={parts.findLastIndex(({ first }) => first <= currentIndex)}
        getItemLayout={(_, index) => ({
          index,
          offset: sumBy(parts.slice(0, index), heightOf),
          length: sumBy(parts.slice(index, index + 1), heightOf),
        })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  part: { paddingHorizontal: space.lg },
  title: { height: TITLE_HEIGHT },
});
