import { useEffect, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { DateField } from '@/components/date-field/DateField';
import { Dialog } from '@/components/Dialog';
import { TextField } from '@/components/Field';
import { BackHeader } from '@/components/Headers';
import { Grid } from '@/components/Layout';
import { Note } from '@/components/Note';
import { Screen, Scroll } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { SHEET_INPUTS } from '@/domain/coach/score-entry';
import { useSheetForm } from '@/features/coach/use-sheet-form';
import { useLeavePrompt } from '@/hooks/use-leave-prompt';
import { inWords } from '@/lib/words';
import { useStudyPart } from '@/store/hooks';
import type { ScreenProps } from '@/types/routes';

export function ScoreSheetScreen({ navigation }: ScreenProps<'ScoreSheet'>): ReactNode {
  const today = useStudyPart((study) => study.today);
  const { fields, errors, status, edit, save, remove } = useSheetForm();
  const prompt = useLeavePrompt(status === 'edited');
  useEffect(() => {
    if (status === 'done') navigation.goBack();
  }, [navigation, status]);

  const toFix = inWords(Object.keys(errors));
  const footer = (
    <>
      {toFix !== '' && (
        <Text variant="label" tone="wrong" center>
          Not saved yet. Check: {toFix}.
        </Text>
      )}
      <Button label="Save scores" onPress={save} />
    </>
  );
  return (
    <Screen header={<BackHeader title="Real scores" />} footer={footer}>
      <Scroll>
        <Note
          tone="selected"
          text="Copy the standard scores from your enlistment score sheet; your recruiter has it. The grade-based scores from the school program (CEP) will not do, since they are on another scale."
        />
        <DateField
          mode="date"
          label="Test date"
          value={fields.date}
          start={today}
          max={today}
          error={errors.date}
          onChange={(date) => edit({ date })}
        />
        <Section
          title="Standard scores"
          hint="Match the letters on your sheet. Most scores are between 30 and 70. Leave out any that you do not have."
        >
          <Grid cellWidth={140}>
            {SHEET_INPUTS.map((input) => (
              <TextField
                key={input}
                label={input}
                inputMode="numeric"
                value={fields[input] ?? ''}
                error={errors[input]}
                onChangeText={(text) => edit({ [input]: text })}
              />
            ))}
          </Grid>
        </Section>
        {remove && <Button quiet tone="wrong" label="Remove these scores" onPress={remove} />}
      </Scroll>
      {prompt && (
        <Dialog
          icon="create"
          tone="accent"
          title="Leave without saving?"
          message="What you typed here will be lost."
          actions={[{ label: 'Leave', tone: 'wrong', onPress: prompt.leave }]}
          closeLabel="Keep editing"
          onClose={prompt.stay}
        />
      )}
    </Screen>
  );
}
