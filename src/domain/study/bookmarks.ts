import type { Bookmark, Timestamp } from '@/types/study';

export function toggleBookmark(
  bookmarks: Bookmark[],
  questionId: string,
  now: Timestamp,
): Bookmark[] {
  const others = bookmarks.filter((bookmark) => bookmark.questionId !== questionId);
  return others.length < bookmarks.length ? others : [...bookmarks, { questionId, createdAt: now }];
}
