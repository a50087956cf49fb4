import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { TextField } from '@/components/Field';
import { List, ListRow } from '@/components/List';
import { PickerSheet } from '@/components/PickerSheet';
import { scales } from '@/content/scales';
import { readScore } from '@/domain/coach/score-entry';
import { lineSpan } from '@/domain/scores/line-score';
import { useActions, useProfile } from '@/store/hooks';

import { useTarget } from '../scores/use-target';

export function ScoreGoalForm({ onSaved }: { onSaved: () => void }): ReactNode {
  const { changeSettings } = useActions();
  const { scoreGoal } = useProfile();
  const { branch } = useTarget();
  const lines = [scales.afqt, ...(branch?.lines ?? [])];
  const [lineCode, setLineCode] = useState(scoreGoal?.lineCode);
  const [typed, setTyped] = useState(`${scoreGoal?.min ?? ''}`);
  const [tried, setTried] = useState(false);
  const [picking, setPicking] = useState(false);
  const line = lines.find(({ code }) => code === lineCode) ?? scales.afqt;
  const { value, error } = readScore(typed, lineSpan(line));

  const save = (): void => {
    setTried(true);
    if (value === undefined) return;
    changeSettings({ scoreGoal: { lineCode: line.code, min: value } });
    onSaved();
  };
  return (
    <>
      {branch && (
        <List>
          <ListRow
            icon="podium"
            tone="MK"
            title={`Score: ${line.code}`}
            detail={line.name}
            onPress={() => setPicking(true)}
          />
        </List>
      )}
      <TextField
        label={`${line.code} to reach`}
        inputMode="numeric"
        value={typed}
        error={tried ? error : undefined}
        onChangeText={setTyped}
        onSubmitEditing={save}
      />
      <Button label="Set goal" onPress={save} />
      {picking && (
        <PickerSheet
          title="Score"
          options={lines.map(({ code, name }) => ({ value: code, label: code, detail: name }))}
          value={line.code}
          onChange={setLineCode}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
