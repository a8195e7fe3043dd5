import { clsx } from 'clsx';
import { Pressable, View, type ViewProps } from 'react-native';

import { filledBox, type InputProps, Labelled } from './Labelled';
import { Text } from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
  /** For assistive technology, where the label is only a number. */
  name?: string;
}

export type ChoiceProps<Value> = InputProps<Value> & { options: readonly Option<Value>[] };

/** A row of options of which one is chosen. */
export function Segments<Value>({
  label,
  note,
  error,
  options,
  value,
  onChange,
  readOnly,
  onFocus,
  onBlur,
}: ChoiceProps<Value> & Pick<ViewProps, 'onFocus' | 'onBlur'>) {
  return (
    <Labelled label={label} note={note} error={error}>
      {(description) => (
        <View
          role="radiogroup"
          aria-label={label}
          {...description}
          className={clsx(filledBox(error), 'flex-row flex-wrap p-px')}
        >
          {options.map((option) => {
            const checked = option.value === value;
            return (
              <Pressable
                key={option.label}
                role="radio"
                aria-label={option.name ?? option.label}
                aria-checked={checked}
                disabled={readOnly}
                onFocus={onFocus}
                onBlur={onBlur}
                onPress={() => onChange(option.value)}
                className={clsx(
                  'min-h-11 min-w-11 grow items-center justify-center rounded-[14px] px-2 active:opacity-70 web:!outline-offset-1',
                  checked && 'bg-brand',
                )}
              >
                <Text variant="strong" color={checked ? 'white' : 'muted'} className="min-w-3 text-center">
                  {option.label}
                </Text>
              </Pressable>
            );
          })}
        </View>
      )}
    </Labelled>
  );
}
