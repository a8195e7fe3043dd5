import { memo } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { useWording } from '@/context/appearance';
import { describe, fieldOf } from '@/domain/records/descriptions';
import type { FieldName, Kind, Values } from '@/domain/records/types';

import { FieldInput } from '../inputs/FieldInput';
import type { PickerOptions } from '../links/LinkPicker';
import { useEditor } from './editor';

/** The props for an input that edits one field of the form's record. */
export function useField(name: string) {
  const { kind, control, change, readOnly, isNew } = useEditor();
  const wording = useWording();
  const { field, fieldState } = useController({ name, control });
  const commonHint = isNew && name === 'ref' ? wording.t('detail.nextNumber') : '';
  return {
    label: wording.field(kind, name),
    placeholder: readOnly ? undefined : wording.hint(kind, name) || commonHint,
    value: field.value,
    onChange: (value: unknown) => change({ [name]: value }),
    error: fieldState.error?.message,
    readOnly,
    autoFocus: isNew && name === describe(kind).titleField,
    inputRef: field.ref,
  };
}

interface Props<Name> extends PickerOptions {
  name: Name;
  label?: string;
  note?: string;
}

/** One field of the form's record, drawn as its description says. */
export const AnyField = memo(function AnyField({ name, label, note, ...picker }: Props<string>) {
  const { kind } = useEditor();
  const input = useField(name);
  return (
    <FieldInput
      kind={kind}
      field={fieldOf(kind, name)}
      picker={picker}
      {...input}
      label={label ?? input.label}
      note={note}
    />
  );
});

/** A kind's own `Field` and `useValues`, whose names the compiler checks. */
export function formFor<K extends Kind>(_kind: K) {
  /** Some fields as they stand in the form, saved or not. */
  function useValues<Name extends keyof Values<K> & string>(...names: Name[]) {
    const values: unknown[] = useWatch({ control: useEditor().control, name: names as string[] });
    return Object.fromEntries(names.map((name, index) => [name, values[index]])) as Pick<Values<K>, Name>;
  }
  return { Field: AnyField as React.ComponentType<Props<FieldName<K>>>, useValues };
}
