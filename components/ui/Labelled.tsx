import { type ReactNode, useId } from 'react';
import { View } from 'react-native';

import { present } from '@/domain/collections';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Icon } from './Icon';
import { Text } from './Text';

/** What every input takes. */
export interface InputProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
  /** A line of help, or what the chosen value means. */
  note?: string;
  error?: string;
  placeholder?: string;
  readOnly?: boolean;
  autoFocus?: boolean;
}

export const filledBox = (error?: string) =>
  `min-h-12 rounded-2xl border bg-field ${error ? 'border-danger' : 'border-field'}`;

export function FieldError({ id, error }: { id?: string; error?: string }) {
  useAnnouncement(error);
  if (!error) return null;
  return (
    <View id={id} role="alert" className="flex-row items-center gap-1.5 px-1">
      <Icon name="alert-circle-outline" size={16} color="danger" />
      <Text variant="caption" color="danger" className="flex-1">
        {error}
      </Text>
    </View>
  );
}

/** Ties the error and the note to an input, for a browser's screen reader and for a device's. */
export interface Description {
  'aria-describedby'?: string;
  accessibilityHint?: string;
}

interface Props extends Pick<InputProps<never>, 'label' | 'note' | 'error'> {
  children: ReactNode | ((description: Description) => ReactNode);
}

/** The label above an input and its error below. */
export function Labelled({ label, note, error, children }: Props) {
  const [errorId, noteId] = [useId(), useId()];
  const description = {
    'aria-describedby': present([error && errorId, note && noteId]).join(' ') || undefined,
    accessibilityHint: error ?? note,
  };
  return (
    <View className="gap-1.5">
      <Text variant="label" className="px-1">
        {label}
      </Text>
      {typeof children === 'function' ? children(description) : children}
      {note ? (
        <Text id={noteId} variant="caption" className="px-1">
          {note}
        </Text>
      ) : null}
      {error ? <FieldError id={errorId} error={error} /> : null}
    </View>
  );
}
