import { useState } from 'react';

import type { InputProps } from './Labelled';
import { TextField, type TextFieldProps } from './TextField';

type Props<Value> = Omit<TextFieldProps, 'value' | 'onChange'> &
  InputProps<Value | string | null> & {
    shown: string;
    read: (typed: string) => Value | undefined;
  };

/** A value typed as text. What cannot be read is passed on as typed, so the form shows its error and loses nothing. */
export function ParsedField<Value>({ value, onChange, shown, read, ...props }: Props<Value>) {
  const [typed, setTyped] = useState<string>();
  const valueOf = (text: string) => (text.trim() === '' ? null : (read(text) ?? text));
  return (
    <TextField
      {...props}
      value={typed !== undefined && valueOf(typed) === value ? typed : shown}
      onChange={(text) => {
        setTyped(text);
        onChange(valueOf(text));
      }}
      onBlur={() => setTyped(undefined)}
    />
  );
}
