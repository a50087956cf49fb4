import type { ReactNode } from 'react';

import { ActionCard } from '@/components/ActionCard';
import type { TagProps } from '@/components/Tag';
import { bank } from '@/content/bank';
import { bestScore } from '@/domain/study/exam';
import { activeExam } from '@/domain/study/sessions';
import { useNav } from '@/hooks/use-nav';
import { useStudy } from '@/store/hooks';
import type { ToneName } from '@/theme/colors';
import type { FormId } from '@/types/content';

import { useStart } from '../session/use-start';

const FORM_TONES: Record<FormId, ToneName> = { A: 'AR', B: 'MK', C: 'AO' };

export function FormCard({ formId }: { formId: FormId }): ReactNode {
  const nav = useNav();
  const start = useStart();
  const { sessions, profile } = useStudy();
  const { questionIds, durationSec } = bank.form(formId);
  const exam = activeExam(sessions);
  const running = exam?.formId === formId;
  const best = bestScore(sessions, formId);

  const tags: TagProps[] = [];
  if (running) tags.push({ label: 'In progress', tone: 'accent', icon: 'time' });
  else if (best === undefined) tags.push({ label: 'Not started' });
  else tags.push({ label: 'Completed', tone: 'primary', icon: 'checkmark-circle' });
  if (best !== undefined) tags.push({ label: `Best ${best} of ${questionIds.length}` });
  if (!profile.unlocked) tags.push({ label: 'Locked', icon: 'lock-closed' });

  return (
    <ActionCard
      icon="document-text"
      tone={FORM_TONES[formId]}
      title={`Form ${formId}`}
      detail={`${questionIds.length} questions · ${durationSec / 60} minutes`}
      tags={tags}
      onPress={() =>
        running ? nav.navigate('ExamRoom', { sessionId: exam.id }) : start.examSetup(formId)
      }
    />
  );
}
