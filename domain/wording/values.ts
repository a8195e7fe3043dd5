import { present } from '@/domain/collections';
import { named } from '@/domain/records/descriptions';
import type { Field, Fields, Scale } from '@/domain/records/fields';
import type { StoredFile } from '@/domain/records/files';
import type { Records } from '@/domain/records/Records';
import { valueAt } from '@/domain/records/types';
import { idsIn, isEmpty } from '@/domain/records/values';
import { type Criteria, criteriaOf } from '@/domain/risks/criteria';

import type { Wording } from './wording';

type Step = Criteria['impact']['step1'];

export function builtInStep(scale: Scale, step: number, { option }: Wording): Step {
  return {
    label: option('scales', `${scale}.${step}.label`),
    definition: option('scales', `${scale}.${step}.definition`),
  };
}

/** What a step of a scale means: in the organisation's own words, or else in the built-in ones. */
export function stepMeaning(scale: Scale, step: number, wording: Wording, criteria: Criteria): Step {
  const own = scale === 'need' ? undefined : (valueAt(criteria[scale], `step${step}`) as Step | undefined);
  const builtIn = builtInStep(scale, step, wording);
  return { label: own?.label || builtIn.label, definition: own?.definition || builtIn.definition };
}

export function answerOf(value: unknown): 'yes' | 'no' | 'undecided' {
  if (typeof value !== 'boolean') return 'undecided';
  return value ? 'yes' : 'no';
}

/** The value of any field as a person would say it: labels for keys, names for ids. Empty if there is none. */
export function valueInWords(field: Field, value: unknown, wording: Wording, records: Records): string {
  if (field.type === 'answer' || field.type === 'flag') return wording.t(`answers.${answerOf(value)}`);
  if (isEmpty(value)) return '';
  const partsInWords = (fields: Fields, parts: object) =>
    present(named(fields).map((part) => valueInWords(part, valueAt(parts, part.name), wording, records)));

  switch (field.type) {
    case 'line':
    case 'text':
      return value as string;
    case 'date':
    case 'instant':
      return wording[field.type](value as string);
    case 'number':
      return wording.number(value as number);
    case 'rating':
      return `${value as number} ${stepMeaning(field.scale, value as number, wording, criteriaOf(records)).label}`;
    case 'choice':
    case 'choices':
      return idsIn(value)
        .map((option) => wording.option(field.labels, option))
        .join(', ');
    case 'link':
    case 'links':
      return present(idsIn(value).map((id) => records.find(id)))
        .map(({ kind, record }) => wording.label(kind, record, records))
        .join('\n');
    case 'files':
      return (value as StoredFile[]).map((file) => file.name).join('\n');
    case 'rows':
      return (value as object[]).map((row) => partsInWords(field.fields, row).join(': ')).join('\n');
    case 'group':
      return partsInWords(field.fields, value as object).join('\n');
  }
}
