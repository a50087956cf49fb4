import type { SessionMode } from '@/types/study';

export const MODE_NAMES: Record<SessionMode, string> = {
  quiz: 'Quick Quiz',
  drill: 'Drill',
  mistakes: 'Mistakes review',
  bookmarks: 'Bookmarks review',
  placement: 'Placement check',
  rehearsal: 'Rehearsal',
  exam: 'Exam',
};

export function roomOf(mode: SessionMode): 'ExamRoom' | 'Rehearsal' | 'Session' {
  if (mode === 'exam') return 'ExamRoom';
  return mode === 'rehearsal' ? 'Rehearsal' : 'Session';
}
