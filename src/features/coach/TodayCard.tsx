import type { ReactNode } from 'react';

import { ActionCard, type ActionCardProps } from '@/components/ActionCard';
import { bank } from '@/content/bank';
import { scales } from '@/content/scales';
import { topicOf } from '@/content/topics';
import { leversOf } from '@/domain/coach/goal';
import { isStep, MISTAKES_PER_STEP, todaysStep, type Step } from '@/domain/coach/todays-step';
import type { Estimate } from '@/domain/scores/estimate';
import { judgeBy } from '@/domain/scores/verdict';
import { MIN_ATTEMPTS } from '@/domain/study/readiness';
import { activeSessions } from '@/domain/study/sessions';
import { useNav } from '@/hooks/use-nav';
import { count } from '@/lib/words';
import { useStudy } from '@/store/hooks';

import { useTarget } from '../scores/use-target';
import { useStart } from '../session/use-start';
import { SUBJECT_ICONS } from '../subjects/icons';
import { goalName } from './goal-words';

/** The one thing to do today, and why. */
export function TodayCard({ estimate }: { estimate: Estimate | undefined }): ReactNode {
  const nav = useNav();
  const start = useStart();
  const study = useStudy();
  const { goal } = useTarget();
  // A step that is under way has its own card, to resume it.
  if (activeSessions(study.sessions).some(isStep)) return null;

  const levers = estimate ? leversOf(goal, estimate, scales) : [];
  const reached = estimate && judgeBy(estimate, scales)(goal.routes).status === 'meets';
  const aim = reached ? 'a safer margin' : (goal.job?.code ?? goalName(goal));

  function cardFor(step: Step): ActionCardProps {
    switch (step.kind) {
      case 'placement':
        return {
          icon: 'compass',
          tone: 'primary',
          title: 'Placement check',
          detail: `${MIN_ATTEMPTS} free questions for a first read of your scores.`,
          onPress: start.placement,
        };
      case 'topic':
        return {
          icon: SUBJECT_ICONS[step.domain],
          tone: step.domain,
          title: topicOf(step).name,
          detail: `The most to gain toward ${aim}. A lesson and a drill, about 5 minutes.`,
          onPress: () => nav.navigate('Lesson', { topic: topicOf(step) }),
        };
      case 'mistakes':
        return {
          icon: 'refresh',
          tone: 'wrong',
          title: 'Clear some misses',
          detail: `${step.waiting} have piled up. Try the ${MISTAKES_PER_STEP} oldest again.`,
          onPress: () => start.list('mistakes', MISTAKES_PER_STEP),
        };
      case 'rehearsal':
        return {
          icon: 'stopwatch',
          tone: 'WK',
          title: 'Test-day rehearsal',
          detail: `With ${count(step.daysLeft, 'day')} to go, get used to the real clocks.`,
          onPress: start.rehearsalSetup,
        };
      case 'exam':
        return {
          icon: 'document-text',
          tone: 'AR',
          title: `Full exam: Form ${step.formId}`,
          detail: `With ${count(step.daysLeft, 'day')} to go, set aside a few hours for a full sitting.`,
          onPress: () => start.examSetup(step.formId),
        };
      case 'testDay':
        return {
          icon: 'sunny',
          tone: 'accent',
          title: 'It’s test day',
          detail: 'No cramming. Eat, arrive early, and guess rather than run out of time.',
        };
      case 'done':
        return {
          icon: 'checkmark-circle',
          tone: 'primary',
          title: 'Done for today',
          detail: `A new step comes tomorrow. Have more time? Drill toward ${aim}.`,
          main: false,
          onPress: () => start.mixedDrill(levers.map(({ domain }) => domain)),
        };
    }
  }

  return (
    <ActionCard
      main
      overline="Today’s step"
      {...cardFor(todaysStep(study, levers, study.today, bank))}
    />
  );
}
