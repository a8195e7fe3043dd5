import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

/** What every input takes. */
export interface InputProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
  placeholder?: string;
  readOnly?: boolean;
  autoFocus?: boolean;
}

export const filledBox = (error?: string) =>
  `min-h-12 rounded-2xl border bg-field ${error ? 'border-danger' : 'border-field'}`;

export function FieldError({ error }: { error?: string }) {
  if (!error) return null;
  return (
    <View role="alert" className="flex-row items-center gap-1.5 px-1">
      <Icon name="alert-circle-outline" size={16} color="danger" />
      <Text variant="caption" color="danger" className="flex-1">
        {error}
      </Text>
    </View>
  );
}

interface Props {
  label: string;
  /** A line of help, or what the chosen value means. */
  note?: string;
  error?: string;
  children: ReactNode;
}

/** The label above an input and its error below. */
export function Labelled({ label, note, error, children }: Props) {
  return (
    <View className="gap-1.5">
      <Text variant="label" className="px-1">
        {label}
      </Text>
      {children}
      {note ? (
        <Text variant="caption" className="px-1">
          {note}
        </Text>
      ) : null}
      <FieldError error={error} />
    </View>
  );
}
