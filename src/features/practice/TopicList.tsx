import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { Entry, List, ListCell } from '@/components/List';
import { Tag } from '@/components/Tag';
import { topicsIn } from '@/content/topics';
import { accuracy, tally } from '@/domain/study/readiness';
import { useNav } from '@/hooks/use-nav';
import { percent } from '@/lib/words';
import { useStudyPart } from '@/store/hooks';
import type { Domain } from '@/types/content';

import { useStart } from '../session/use-start';

export function TopicList({ domain }: { domain: Domain }): ReactNode {
  const nav = useNav();
  const start = useStart();
  const byTopic = useStudyPart(({ history }) => history.byTopic);
  return (
    <List>
      {topicsIn(domain).map((topic) => {
        const share = accuracy(tally(byTopic[topic.id]));
        return (
          <ListCell key={topic.id}>
            <Entry title={topic.name}>
              {share === undefined ? (
                <Tag label="New" />
              ) : (
                <Tag tone={domain} label={`${percent(share)} right`} />
              )}
            </Entry>
            <Row gap="sm" wrap>
              <Button
                quiet
                small
                grow
                tone={domain}
                icon="school"
                label="Lesson"
                spoken={`Lesson: ${topic.name}`}
                onPress={() => nav.navigate('Lesson', { topic })}
              />
              <Button
                quiet
                small
                grow
                tone={domain}
                icon="barbell"
                label="Drill"
                spoken={`Drill: ${topic.name}`}
                onPress={() => start.topic(topic)}
              />
            </Row>
          </ListCell>
        );
      })}
    </List>
  );
}
