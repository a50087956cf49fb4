import type { IconName } from '@/components/Icon';
import type { Pose } from '@/components/mascot/art';
import type { ToneName } from '@/theme/colors';
import type { ReviewList } from '@/types/study';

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
