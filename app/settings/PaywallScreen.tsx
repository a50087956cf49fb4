import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Note } from '@/components/Note';
import { Screen, Scroll } from '@/components/Screen';
import { Text } from '@/components/Text';
import { Offer } from '@/features/purchase/Offer';
import { usePrice } from '@/features/purchase/use-price';
import { STORE_UNREACHABLE, usePurchase } from '@/features/purchase/use-purchase';
import { useStart } from '@/features/session/use-start';
import { useProfile } from '@/store/hooks';
import type { ScreenProps } from '@/types/routes';

export function PaywallScreen({
  route: { params: wanted },
  navigation,
}: ScreenProps<'Paywall'>): ReactNode {
  const start = useStart('replace');
  const { unlocked } = useProfile();
  const [price, reloadPrice] = usePrice();
  const { underWay, message, run } = usePurchase();

  const giveWhatWasWanted = useEffectEvent(() => {
    if (wanted.kind === 'quiz') start.quiz();
    else if (wanted.kind === 'exam') start.examSetup(wanted.formId);
    else if (wanted.kind === 'rehearsal') start.rehearsalSetup();
    else navigation.goBack();
  });
  useEffect(() => {
    if (unlocked) giveWhatWasWanted();
  }, [unlocked]);

  const noPrice = price.status === 'missing';
  const footer = (
    <>
      {(message !== undefined || noPrice) && (
        <Note
          alert
          tone="accent"
          text={message ?? STORE_UNREACHABLE}
          action={
            noPrice
              ? { label: 'Reload the price', tone: 'accent', onPress: reloadPrice }
              : undefined
          }
        />
      )}
      <Button
        label={price.status === 'known' ? `Buy for ${price.text}` : 'Buy'}
        busy={underWay === 'buy' || price.status === 'loading'}
        onPress={() => run('buy')}
      />
      <Button
        plain
        tone="neutral"
        label="Restore purchase"
        busy={underWay === 'restore'}
        onPress={() => run('restore')}
      />
    </>
  );
  return (
    <Screen
      header={<IconButton icon="close" label="Close" onPress={navigation.goBack} />}
      footer={footer}
    >
      <Scroll>
        <Offer wanted={wanted} />
        <Text variant="strong" tone="primary" center>
          One payment. No subscription.
        </Text>
      </Scroll>
    </Screen>
  );
}
