import { useState, type ReactNode } from 'react';

import { useTheme } from '@/theme/use-theme';

import { useInputStyle } from '../Field';
import type { DateFieldProps } from './props';

export function BrowserDateInput({
  mode,
  label,
  error,
  value = '',
  min,
  max,
  onChange,
}: DateFieldProps): ReactNode {
  const style = useInputStyle(error);
  const { dark } = useTheme();
  // A half-typed value reads as empty, and must be left as it is until it is finished.
  const [halfTyped, setHalfTyped] = useState(false);
  const change = (typed: string): void => {
    setHalfTyped(!typed);
    if (typed) onChange(typed);
  };
  return (
    <input
      type={mode}
      aria-label={label}
      value={halfTyped ? '' : value}
      min={min}
      max={max}
      onChange={({ target }) => change(target.value)}
      onBlur={() => setHalfTyped(false)}
      style={{ ...style, width: '100%', colorScheme: dark ? 'dark' : 'light' }}
    />
  );
}
