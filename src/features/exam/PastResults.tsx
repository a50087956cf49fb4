import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { List, ListRow } from '@/components/List';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { endDay } from '@/domain/study/sessions';
import { useNav } from '@/hooks/use-nav';
import { longDate } from '@/lib/words';
import { useStudyPart } from '@/store/hooks';

import { examName } from './exam-name';

const PAGE = 5;

export function PastResults(): ReactNode {
  const nav = useNav();
  const [shown, setShown] = useState(PAGE);
  const sessions = useStudyPart((study) => study.sessions);
  const sittings = sessions
    .filter(
      ({ mode, status }) => status === 'submitted' && (mode === 'exam' || mode === 'rehearsal'),
    )
    .reverse();
  if (sittings.length === 0) return null;
  return (
    <Section title="Past results">
      <List>
        {sittings.slice(0, shown).map((sitting) => {
          const isExam = sitting.mode === 'exam';
          return (
            <ListRow
              key={sitting.id}
              icon={isExam ? 'ribbon' : 'stopwatch'}
              tone={isExam ? 'primary' : 'WK'}
              title={isExam ? examName(sitting, sessions) : 'Rehearsal'}
              detail={longDate(endDay(sitting))}
              onPress={() =>
                nav.navigate(isExam ? 'ExamResult' : 'RehearsalResult', { sessionId: sitting.id })
              }
            >
              <Text variant="label">
                {sitting.scoreCorrect} of {sitting.questionIds.length}
              </Text>
            </ListRow>
          );
        })}
      </List>
      {sittings.length > shown && (
        <Button
          quiet
          small
          label="Show earlier results"
          onPress={() => setShown(shown + 2 * PAGE)}
        />
      )}
    </Section>
  );
}
