import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { type InputProps, Labelled } from '@/components/ui/Labelled';
import { Segments } from '@/components/ui/Segments';
import { Select } from '@/components/ui/Select';
import { useWidth, useWording } from '@/context/appearance';
import { toggled } from '@/domain/collections';
import type { Field } from '@/domain/records/fields';
import { answerOf } from '@/domain/wording/values';

const mostSegments = 4;
/** As many as stand in one row of a sheet on a phone. */
const mostLetters = 34;

type Props<Value> = InputProps<Value> & { field: Extract<Field, { options: unknown }> };

export function ChoiceInput({ field, ...input }: Props<string | null>) {
  const { t, option } = useWording();
  const options = field.options.map((value) => ({ value, label: option(field.labels, value) }));
  const clearable = field.blank === null;
  const wouldWrap = useWidth() !== 'desk' && options.map(({ label }) => label).join('').length > mostLetters;
  if (options.length > mostSegments || wouldWrap) {
    return (
      <Select
        {...input}
        options={clearable ? [...options, { value: null, label: t('common.none') }] : options}
      />
    );
  }
  return (
    <Segments
      {...input}
      options={options}
      onChange={(value) => input.onChange(clearable && value === input.value ? null : value)}
    />
  );
}

export function ChoicesInput({
  field,
  label,
  note,
  error,
  value,
  onChange,
  readOnly,
}: Props<readonly string[]>) {
  const { option } = useWording();
  const toggle = (chosen: string) =>
    onChange(field.options.filter((each) => toggled(value, chosen).includes(each)));
  return (
    <Labelled label={label} note={note} error={error}>
      {(description) => (
        <View role="group" aria-label={label} {...description} className="flex-row flex-wrap gap-x-1.5">
          {field.options.map((each) => (
            <Chip
              key={each}
              role="checkbox"
              label={option(field.labels, each)}
              selected={value.includes(each)}
              trailingIcon={value.includes(each) ? 'checkmark' : 'add'}
              disabled={readOnly}
              onPress={() => toggle(each)}
            />
          ))}
        </View>
      )}
    </Labelled>
  );
}

export function AnswerInput(input: InputProps<boolean | null>) {
  const { t } = useWording();
  return (
    <Segments
      {...input}
      options={[true, false, null].map((value) => ({ value, label: t(`answers.${answerOf(value)}`) }))}
    />
  );
}
