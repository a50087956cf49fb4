import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { IconButton } from '@/components/IconButton';
import { MascotMessage } from '@/components/mascot/MascotMessage';
import { ProgressBar } from '@/components/ProgressBar';
import { Screen, Scroll } from '@/components/Screen';
import { NEW_PROFILE } from '@/domain/study/profile';
import { STEPS } from '@/features/onboarding/steps';
import { useBackButton } from '@/hooks/use-back-button';
import { useActions } from '@/store/hooks';

/** The answers are saved only at the end, so Skip leaves them all empty. */
export function OnboardingScreen(): ReactNode {
  const { changeSettings, setBranch } = useActions();
  const [index, setIndex] = useState(0);
  const [draft, setDraft] = useState(NEW_PROFILE);
  const back = (): void => setIndex(index - 1);
  useBackButton(index > 0 ? back : undefined);

  const { content, ...message } = STEPS[index] ?? STEPS[0];
  const finish = (): void => {
    const { targetBranch, examDate, reminderOn, reminderTime } = draft;
    setBranch(targetBranch);
    changeSettings({ onboarded: true, examDate, reminderOn, reminderTime });
  };
  const header = (
    <>
      <IconButton icon="arrow-back" label="Back" disabled={index === 0} onPress={back} />
      <ProgressBar share={(index + 1) / STEPS.length} grow />
      <Button
        plain
        tone="neutral"
        label="Skip"
        onPress={() => changeSettings({ onboarded: true })}
      />
    </>
  );
  const onward =
    index < STEPS.length - 1
      ? { label: 'Continue', onPress: () => setIndex(index + 1) }
      : { label: 'Get started', onPress: finish };
  const footer = (
    <DoubleTapGuard turn={index}>
      <Button {...onward} />
    </DoubleTapGuard>
  );
  return (
    <Screen header={header} footer={footer}>
      <Scroll key={index}>
        <MascotMessage {...message} />
        {content(draft, (change) => setDraft((before) => ({ ...before, ...change })))}
      </Scroll>
    </Screen>
  );
}
