import type { Description } from '@/domain/records/description';
import { answer, choice, choices, line, preset, required, text } from '@/domain/records/fields';
import type { Records } from '@/domain/records/Records';
import type { RecordOf } from '@/domain/records/types';
import { isEmpty } from '@/domain/records/values';

export const controlFields = {
  ref: required(line()),
  title: line(),
  applicable: answer(),
  justification: text(),
  inclusionReasons: choices('controls.inclusionReasons', ['risk', 'law', 'contract', 'business']),
  implStatus: preset(choice('controls.statuses', ['notStarted', 'partial', 'implemented']), 'notStarted'),
  catalogue: line(),
  /** The chapter, family or module of the catalogue that the control stands in. */
  section: line(),
  description: text(),
  /** Stays the same when a new edition of the catalogue renumbers the control. */
  externalId: line(),
};

export type Control = RecordOf<'controls'>;

export const controls: Description<'controls'> = {
  fields: controlFields,
  titleField: 'title',
  rules: ({ after }, records) => [
    after.applicable === false &&
      isEmpty(after.justification) && { field: 'justification', code: 'exclusionNeedsReason' },
    !after.deleted &&
      records
        .where('controls', 'ref', after.ref)
        .some((other) => other.id !== after.id && other.catalogue === after.catalogue) && {
        field: 'ref',
        code: 'identifierTaken',
      },
  ],
};

export const lacksMeasure = (control: Control, records: Records): boolean =>
  control.applicable === true && records.where('measures', 'controlIds', control.id).length === 0;

/** Clause 6.1.3 asks why a control is included, too. This is flagged and does not block saving. */
export const lacksInclusionReason = (
  control: Pick<Control, 'applicable' | 'justification' | 'inclusionReasons'>,
): boolean =>
  control.applicable === true && isEmpty(control.justification) && isEmpty(control.inclusionReasons);
