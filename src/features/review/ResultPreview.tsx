import type { ReactNode } from 'react';

import type { TagProps } from '@/components/Tag';
import type { ItemResult } from '@/domain/study/results';
import { useNav } from '@/hooks/use-nav';

import { QuestionPreview } from './QuestionPreview';

const OUTCOMES: Record<ItemResult['outcome'], TagProps> = {
  right: { label: 'Right', tone: 'primary', icon: 'checkmark-circle' },
  wrong: { label: 'Wrong', tone: 'wrong', icon: 'close-circle' },
  blank: { label: 'Blank', icon: 'remove-circle' },
};

interface Props {
  item: ItemResult;
  /** The results that the user can page through from this one. */
  among: ItemResult[];
}

export function ResultPreview({ item, among }: Props): ReactNode {
  const nav = useNav();
  const outcome = OUTCOMES[item.outcome];
  const tags: TagProps[] = [{ ...outcome, label: `${item.number} · ${outcome.label}` }];
  if (item.flagged) tags.push({ label: 'Flagged', tone: 'accent' });
  const open = (): void =>
    nav.navigate('Answers', {
      answers: among.map(({ question, chosenIndex }) => ({ questionId: question.id, chosenIndex })),
      start: among.indexOf(item),
    });
  return <QuestionPreview question={item.question} tags={tags} onPress={open} />;
}
