import type { IconName } from '@/components/Icon';
import type { Pose } from '@/components/mascot/art';
import { bank } from '@/content/bank';
import { listed } from '@/domain/study/access';
import { useNav } from '@/hooks/use-nav';
import { useStudy } from '@/store/hooks';
import type { ToneName } from '@/theme/colors';
import type { Question } from '@/types/content';
import type { ReviewList } from '@/types/study';

import { useStart } from '../session/use-start';

interface ListLook {
  title: string;
  icon: IconName;
  tone: ToneName;
  /** Follows the count. */
  counted: string;
  empty: { pose: Pose; title: string; hint: string };
}

export const SAVED_LISTS: Record<ReviewList, ListLook> = {
  mistakes: {
    title: 'Mistakes',
    icon: 'refresh',
    tone: 'wrong',
    counted: 'to review',
    empty: {
      pose: 'rest',
      title: 'No misses to review.',
      hint: 'A question you miss waits here until you get it right.',
    },
  },
  bookmarks: {
    title: 'Bookmarks',
    icon: 'flag',
    tone: 'accent',
    counted: 'saved',
    empty: {
      pose: 'think',
      title: 'Tap the flag on any question.',
      hint: 'It will be kept here for another look.',
    },
  },
};

interface SavedList {
  questions: Question[];
  open: (question: Question) => void;
}

/** An answered question opens on the user's last answer. One never answered is asked first. */
export function useSavedList(list: ReviewList): SavedList {
  const nav = useNav();
  const start = useStart();
  const study = useStudy();
  const questions = listed(list, study, bank);
  const open = (question: Question): void => {
    const answered = questions.filter(({ id }) => study.history.seen.has(id));
    if (!answered.includes(question)) return start.question(question);
    nav.navigate('Answers', {
      answers: answered.map(({ id }) => ({
        questionId: id,
        chosenIndex: study.history.seen.get(id)?.chosenIndex,
      })),
      start: answered.indexOf(question),
    });
  };
  return { questions, open };
}
