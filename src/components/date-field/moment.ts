import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import { longDate, timeOfDay } from '@/lib/words';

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

interface Format {
  read: (value: string) => Date;
  write: (date: Date) => string;
  show: (value: string) => string;
}

export const FORMATS: Record<DateFieldProps['mode'], Format> = {
  date: { read: parseISO, write: (date) => lightFormat(date, 'yyyy-MM-dd'), show: longDate },
  time: {
    read: (time) => parseISO(`2000-01-01T${time}`),
    write: (date) => lightFormat(date, 'HH:mm'),
    show: timeOfDay,
  },
};
