import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DateField } from '@/components/date-field/DateField';
import { examDateError } from '@/domain/study/days';
import { useStudyPart } from '@/store/hooks';
import type { Day } from '@/types/study';

interface Props {
  value: Day | undefined;
  onChange: (day: Day | undefined) => void;
}

export function ExamDateField({ value, onChange }: Props): ReactNode {
  const today = useStudyPart((study) => study.today);
  // A refused date stays in the field beside its error, and the last good one stays saved.
  const [refused, setRefused] = useState<Day>();
  const change = (day: Day | undefined): void => {
    const good = !day || !examDateError(day, today);
    setRefused(good ? undefined : day);
    if (good) onChange(day);
  };
  return (
    <Card>
      <DateField
        mode="date"
        label="Exam date"
        value={refused ?? value}
        start={today}
        min={today}
        error={refused && examDateError(refused, today)}
        onChange={change}
      />
      {value !== undefined && (
        <Button quiet small tone="neutral" label="Clear date" onPress={() => change(undefined)} />
      )}
    </Card>
  );
}
