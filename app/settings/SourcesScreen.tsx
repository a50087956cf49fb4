import { openURL } from 'expo-linking';
import { useState, type ReactNode } from 'react';

import { BackHeader } from '@/components/Headers';
import { List, ListRow } from '@/components/List';
import { Note } from '@/components/Note';
import { Screen, Scroll } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import groups from '@/content/data/sources.json';

export function SourcesScreen(): ReactNode {
  const [unopened, setUnopened] = useState<string>();
  const footer = unopened !== undefined && (
    <Note alert tone="accent" text={`No browser could open ${unopened}`} />
  );
  return (
    <Screen header={<BackHeader title="Sources" />} footer={footer}>
      <Scroll>
        <Text muted>
          Muster’s questions and lessons are its own. Its test layout, score formulas and job
          minimums come from these documents.
        </Text>
        {groups.map(({ title, sources }) => (
          <Section key={title} title={title}>
            <List>
              {sources.map(({ name, use, url }) => (
                <ListRow
                  key={url}
                  role="link"
                  title={name}
                  detail={use}
                  onPress={() => void openURL(url).catch(() => setUnopened(url))}
                />
              ))}
            </List>
          </Section>
        ))}
      </Scroll>
    </Screen>
  );
}
