import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { radius, space } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

import { Button } from '../Button';
import { Icon } from '../Icon';
import { Raised } from '../Raised';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import type { DateFieldProps } from './props';

const PATTERNS = {
  date: { stored: 'yyyy-MM-dd', shown: 'MMMM d, yyyy' },
  time: { stored: 'HH:mm', shown: 'h:mm a' },
};

/** Android has its own dialog. On iOS the picker sits in a sheet, whose Done button sets the value. */
export function PhoneDateInput({
  mode,
  label,
  error,
  value,
  start,
  min,
  max,
  onChange,
}: DateFieldProps): ReactNode {
  const { dark, tones } = useTheme();
  const [draft, setDraft] = useState<Date>();
  const read = (text: string): Date => parseISO(mode === 'date' ? text : `2000-01-01T${text}`);
  const write = (date: Date): string => format(date, PATTERNS[mode].stored);
  const limits = {
    minimumDate: min ? read(min) : undefined,
    maximumDate: max ? read(max) : undefined,
  };
  const shown = value ? format(read(value), PATTERNS[mode].shown) : `Pick a ${mode}`;

  function open(): void {
    const current = read(value && value >= (min ?? value) ? value : start);
    if (Platform.OS !== 'android') return setDraft(current);
    DateTimePickerAndroid.open({
      mode,
      value: current,
      ...limits,
      onValueChange: (_, date) => onChange(write(date)),
    });
  }

  function finish(date: Date): void {
    setDraft(undefined);
    onChange(write(date));
  }

  return (
    <>
      <Raised
        aria-label={`${label}: ${shown}`}
        tone={error ? 'wrong' : undefined}
        onPress={open}
        style={styles.input}
      >
        <Text variant="strong" muted={!value} grow>
          {shown}
        </Text>
        <Icon name={mode === 'date' ? 'calendar-outline' : 'time-outline'} />
      </Raised>
      {draft && (
        <Sheet
          title={label}
          onClose={() => setDraft(undefined)}
          footer={<Button label="Done" onPress={() => finish(draft)} />}
        >
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={draft}
            {...limits}
            themeVariant={dark ? 'dark' : 'light'}
            accentColor={tones.primary.fill}
            onValueChange={(_, date) => setDraft(date)}
            style={styles.picker}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 52,
    paddingHorizontal: 14,
    borderRadius: radius.md,
  },
  picker: { alignSelf: 'center' },
});
