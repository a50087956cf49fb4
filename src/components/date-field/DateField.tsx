import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { Field } from '../Field';
import { BrowserDateInput } from './BrowserDateInput';
import type { DateFieldProps } from './props';
import { PhoneDateInput } from './PhoneDateInput';

/** A date or a time, entered through the platform's own picker. */
export function DateField(props: DateFieldProps): ReactNode {
  return (
    <Field label={props.label} error={props.error}>
      {Platform.OS === 'web' ? <BrowserDateInput {...props} /> : <PhoneDateInput {...props} />}
    </Field>
  );
}
