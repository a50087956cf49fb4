import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';

/** Next takes Check's place, so for this long it ignores the second half of a double tap. */
const DOUBLE_TAP_MS = 300;

interface Props {
  graded: boolean;
  last: boolean;
  disabled: boolean;
  onCheck: () => void;
  onNext: () => void;
}

export function CheckButton({ graded, last, disabled, onCheck, onNext }: Props): ReactNode {
  const [justChecked, setJustChecked] = useState(false);
  useEffect(() => {
    if (!justChecked) return;
    const timer = setTimeout(() => setJustChecked(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [justChecked]);
  const check = (): void => {
    setJustChecked(true);
    onCheck();
  };
  return (
    <View style={justChecked && styles.deaf}>
      {graded ? (
        <Button label={last ? 'Finish' : 'Next'} onPress={onNext} />
      ) : (
        <Button label="Check" disabled={disabled} onPress={check} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  deaf: { pointerEvents: 'box-only' },
});
