import { useWording } from '@/context/appearance';

import type { InputProps } from './Labelled';
import { ParsedField } from './ParsedField';

export function NumberField(props: InputProps<number | string | null>) {
  const { number, readNumber } = useWording();
  const shown = typeof props.value === 'number' ? number(props.value) : (props.value ?? '');
  return <ParsedField {...props} keyboardType="numbers-and-punctuation" shown={shown} read={readNumber} />;
}
