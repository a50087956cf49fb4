import type { ReactNode } from 'react';

import { Column } from './Layout';
import { Option } from './Option';
import { Sheet } from './Sheet';

interface OptionsProps<Value> {
  title: string;
  options: readonly { value: Value; label: string; detail?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Options<Value>({
  title,
  options,
  value,
  onChange,
}: OptionsProps<Value>): ReactNode {
  return (
    <Column role="radiogroup" aria-label={title} gap="sm">
      {options.map(({ value: offered, label, detail }) => (
        <Option
          key={label}
          label={label}
          detail={detail}
          checked={offered === value}
          onPress={() => onChange(offered)}
        />
      ))}
    </Column>
  );
}

/** Options in a sheet that closes once one is picked. */
export function PickerSheet<Value>({
  onChange,
  onClose,
  ...props
}: OptionsProps<Value> & { onClose: () => void }): ReactNode {
  const pick = (value: Value): void => {
    onChange(value);
    onClose();
  };
  return (
    <Sheet title={props.title} onClose={onClose}>
      <Options {...props} onChange={pick} />
    </Sheet>
  );
}
