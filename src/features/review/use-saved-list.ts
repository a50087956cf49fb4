import { bank } from '@/content/bank';
import { listed } from '@/domain/study/access';
import { useNav } from '@/hooks/use-nav';
import { useStudy } from '@/store/hooks';
import type { Question } from '@/types/content';
import type { ReviewList } from '@/types/study';

import { useStart } from '../session/use-start';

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
    if (!answered.includes(question)) return start.question(list, question);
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
