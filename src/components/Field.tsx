import { useState, type ReactNode } from 'react';
import { TextInput, type TextInputProps, type TextStyle } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';
import { border, radius } from '@/theme/metrics';
import { fonts } from '@/theme/typography';
import { useTheme } from '@/theme/use-theme';

import { Column } from './Layout';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  error?: string;
}

/** A label above an input, and its error below. */
export function Field({ label, error, children }: FieldProps & { children: ReactNode }): ReactNode {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      {children}
      {error !== undefined && (
        <Text variant="label" tone="wrong" role="alert">
          {error}
        </Text>
      )}
    </Column>
  );
}

const BOX = {
  minHeight: 50,
  paddingLeft: 14,
  paddingRight: 14,
  borderStyle: 'solid',
  borderWidth: border.width,
  borderRadius: radius.md,
  boxSizing: 'border-box',
  fontFamily: fonts.bold,
  fontSize: 16,
} as const satisfies TextStyle;

type InputStyle = typeof BOX &
  Record<'color' | 'backgroundColor' | 'borderColor' | 'outlineColor', string>;

export function useInputStyle(error: string | undefined, focused = false): InputStyle {
  const { tones, text, card, edge } = useTheme();
  const outlineColor = tones[error ? 'wrong' : 'selected'].fill;
  const borderColor = error || focused ? outlineColor : edge;
  return { ...BOX, color: text, backgroundColor: card, borderColor, outlineColor };
}

export function TextField({ label, error, ...input }: FieldProps & TextInputProps): ReactNode {
  const [focused, setFocused] = useState(false);
  const style = useInputStyle(error, focused);
  const { muted } = useTheme();
  return (
    <Field label={label} error={error}>
      <TextInput
        aria-label={label}
        autoCorrect={false}
        enterKeyHint="done"
        placeholderTextColor={muted}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={style}
        {...input}
      />
    </Field>
  );
}
