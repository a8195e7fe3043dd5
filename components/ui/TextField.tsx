import { clsx } from 'clsx';
import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { largestTextScale } from '@/constants/fonts';
import { useColors } from '@/context/appearance';

import { filledBox, type InputProps, Labelled } from './Labelled';

export type TextFieldProps = InputProps<string> &
  Omit<TextInputProps, 'onChange' | 'value'> & {
    /** An icon button inside the field's end. */
    trailing?: ReactNode;
    ref?: Ref<TextInput>;
  };

export function TextField({ label, note, error, onChange, trailing, ...input }: TextFieldProps) {
  const colors = useColors();
  return (
    <Labelled label={label} note={note} error={error}>
      {(description) => (
        <View className="justify-center">
          <TextInput
            aria-label={label}
            aria-invalid={error !== undefined}
            placeholderTextColor={colors.faint}
            textAlignVertical={input.multiline ? 'top' : 'center'}
            maxFontSizeMultiplier={largestTextScale}
            onChangeText={onChange}
            className={clsx(
              filledBox(error),
              'py-3 pl-4 font-body text-14 text-ink',
              trailing ? 'pr-12' : 'pr-4',
              input.multiline && 'max-h-96 !min-h-24 web:[field-sizing:content]',
              error && 'web:!outline-danger',
            )}
            {...description}
            {...input}
          />
          {trailing && <View className="absolute right-0.5">{trailing}</View>}
        </View>
      )}
    </Labelled>
  );
}
