import type { ReactNode } from 'react';

import { IconButton } from '@/components/IconButton';
import { useActions, useStudyPart } from '@/store/hooks';

export function BookmarkButton({ questionId }: { questionId: string }): ReactNode {
  const { toggleBookmark } = useActions();
  const on = useStudyPart(({ bookmarks }) =>
    bookmarks.some((mark) => mark.questionId === questionId),
  );
  return (
    <IconButton
      icon={on ? 'flag' : 'flag-outline'}
      label="Bookmark"
      on={on}
      tone="accent"
      onPress={() => toggleBookmark(questionId)}
    />
  );
}
