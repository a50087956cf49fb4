import type { FieldProps } from '../Field';

export interface DateFieldProps extends FieldProps {
  /** A date is YYYY-MM-DD, and a time is HH:mm. */
  mode: 'date' | 'time';
  value: string | undefined;
  /** Where the picker starts while there is no value. */
  start: string;
  min?: string;
  max?: string;
  onChange: (value: string) => void;
}
