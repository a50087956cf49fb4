import { bank } from '@/content/bank';
import { canStartQuiz, listed } from '@/domain/study/access';
import {
  pickDrill,
  pickPlacement,
  pickQuiz,
  pickRehearsal,
  pickTopicDrill,
  type Draw,
  type Drill,
} from '@/domain/study/selection';
import { activeSessions } from '@/domain/study/sessions';
import { useNav } from '@/hooks/use-nav';
import { useStudyStore } from '@/store/hooks';
import type { Domain, FormId, Question, Topic } from '@/types/content';
import type { ReviewList, SessionMode } from '@/types/study';

import { roomOf } from './modes';

const MIXED_DRILL_LENGTH = 10;

interface Start {
  quiz: () => void;
  placement: () => void;
  drill: (drill: Drill) => void;
  mixedDrill: (domains: readonly Domain[]) => void;
  topic: (topic: Topic) => void;
  list: (list: ReviewList, limit?: number) => void;
  question: (list: ReviewList, question: Question) => void;
  rehearsal: (domains: readonly Domain[]) => void;
  /** These two open the screen before the clock starts. */
  examSetup: (formId: FormId) => void;
  rehearsalSetup: () => void;
}

/** Every way to begin studying. Whatever is locked opens the Paywall instead. */
export function useStart(how: 'navigate' | 'replace' = 'navigate'): Start {
  const nav = useNav();
  const { state, actions } = useStudyStore();
  const go: typeof nav.replace = nav[how];
  const draw = (): Draw => ({ study: state.getState(), bank, random: Math.random });
  const unlocked = (): boolean => state.getState().profile.unlocked;

  function begin(mode: SessionMode, questions: Question[], topic?: string): void {
    // The second tap of a double tap arrives after this screen has been left.
    if (!nav.isFocused() || questions.length === 0) return;
    const questionIds = questions.map(({ id }) => id);
    go(roomOf(mode), { sessionId: actions.startPractice({ mode, topic, questionIds }) });
  }

  return {
    quiz() {
      const { profile, today } = state.getState();
      if (canStartQuiz(profile, today)) begin('quiz', pickQuiz(draw()));
      else if (nav.isFocused()) go('Paywall', { kind: 'quiz' });
    },
    placement: () => begin('placement', pickPlacement(draw())),
    drill: (drill) => begin('drill', pickDrill(drill, draw())),
    mixedDrill: (domains) =>
      begin('drill', pickDrill({ domains, length: MIXED_DRILL_LENGTH }, draw())),
    topic: (topic) => begin('drill', pickTopicDrill(topic, draw()), topic.id),
    list: (list, limit) => begin(list, listed(list, state.getState(), bank).slice(0, limit)),
    question: (list, question) => begin(list, [question]),
    rehearsal: (domains) => begin('rehearsal', pickRehearsal(domains, draw())),
    examSetup: (formId) =>
      unlocked() ? go('ExamStart', { formId }) : go('Paywall', { kind: 'exam', formId }),
    rehearsalSetup() {
      const running = activeSessions(state.getState().sessions).find(
        ({ mode }) => mode === 'rehearsal',
      );
      if (running) go('Rehearsal', { sessionId: running.id });
      else if (unlocked()) go('RehearsalSetup');
      else go('Paywall', { kind: 'rehearsal' });
    },
  };
}
