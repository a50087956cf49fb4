import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { BackHeader } from '@/components/Headers';
import { Entry } from '@/components/List';
import { Screen, Scroll } from '@/components/Screen';
import { Text } from '@/components/Text';
import { METHOD } from '@/features/scores/method';
import type { ScreenProps } from '@/types/routes';

export function MethodScreen({ navigation }: ScreenProps<'Method'>): ReactNode {
  return (
    <Screen header={<BackHeader title="How this is estimated" />}>
      <Scroll>
        {METHOD.map(({ text, ...entry }) => (
          <Card key={entry.title}>
            <Entry {...entry} />
            <Text>{text}</Text>
          </Card>
        ))}
        <Button quiet label="See the sources" onPress={() => navigation.navigate('Sources')} />
      </Scroll>
    </Screen>
  );
}
