import { useWording } from '@/context/appearance';

import type { InputProps } from './Labelled';
import { ParsedField } from './ParsedField';
import type { TextFieldProps } from './TextField';

export function NumberField(props: InputProps<number | string | null> & Pick<TextFieldProps, 'ref'>) {
  const { number, readNumber } = useWording();
  const shown = typeof props.value === 'number' ? number(props.value) : (props.value ?? '');
  return <ParsedField {...props} keyboardType="numbers-and-punctuation" shown={shown} read={readNumber} />;
}
