import type { Ref } from 'react';
import { type TextInput, View } from 'react-native';

import { Checkbox } from '@/components/ui/Checkbox';
import { DateField } from '@/components/ui/DateField';
import { InstantField } from '@/components/ui/InstantField';
import type { InputProps } from '@/components/ui/Labelled';
import { NumberField } from '@/components/ui/NumberField';
import { TextField } from '@/components/ui/TextField';
import { useWording } from '@/context/appearance';
import { named, type NamedField } from '@/domain/records/descriptions';
import { blanksOf, type Fields } from '@/domain/records/fields';
import type { AnyValues, Kind } from '@/domain/records/types';

import { FilesInput } from '../files/FilesInput';
import { LinkInput, LinksInput } from '../links/LinkInputs';
import type { PickerOptions } from '../links/LinkPicker';
import { AnswerInput, ChoiceInput, ChoicesInput } from './ChoiceInputs';
import { RatingInput } from './RatingInput';
import { RowsInput } from './RowsInput';

interface Props extends InputProps<unknown> {
  kind: Kind;
  field: NamedField;
  picker?: PickerOptions;
  inputRef?: Ref<TextInput>;
}

/** The input that fits a field's type. */
export function FieldInput({ kind, field, picker, inputRef, ...untyped }: Props) {
  const wording = useWording();
  // The field's type says what its value is, which the compiler cannot follow.
  const input = untyped as InputProps<never> & Pick<Props, 'onChange'>;

  const partInputs = (fields: Fields, parts: AnyValues, onChange: (parts: AnyValues) => void) =>
    named(fields)
      .filter((part) => !part.managed)
      .map((part) => (
        <FieldInput
          key={part.name}
          kind={kind}
          field={part}
          label={wording.field(kind, `${field.name}.${part.name}`)}
          placeholder={wording.hint(kind, `${field.name}.${part.name}`)}
          readOnly={input.readOnly}
          value={parts[part.name]}
          onChange={(value) => onChange({ ...parts, [part.name]: value })}
        />
      ));

  switch (field.type) {
    case 'line':
    case 'text':
      return <TextField {...input} ref={inputRef} multiline={field.type === 'text'} />;
    case 'number':
      return <NumberField {...input} ref={inputRef} />;
    case 'date':
      return <DateField {...input} ref={inputRef} />;
    case 'instant':
      return <InstantField {...input} ref={inputRef} />;
    case 'flag':
      return <Checkbox {...input} />;
    case 'answer':
      return <AnswerInput {...input} />;
    case 'rating':
      return (
        <RatingInput {...input} scale={field.scale} steps={field.steps} clearable={field.blank === null} />
      );
    case 'choice':
      return <ChoiceInput {...input} field={field} />;
    case 'choices':
      return <ChoicesInput {...input} field={field} />;
    case 'link':
      return <LinkInput {...input} {...picker} targets={field.targets} />;
    case 'links':
      return <LinksInput {...input} {...picker} targets={field.targets} />;
    case 'files':
      return <FilesInput {...input} />;
    case 'rows':
      return (
        <RowsInput
          {...input}
          blankRow={blanksOf(field.fields)}
          renderRow={(row, onChange) => partInputs(field.fields, row, onChange)}
        />
      );
    case 'group':
      return <View className="gap-4">{partInputs(field.fields, input.value, input.onChange)}</View>;
  }
}
