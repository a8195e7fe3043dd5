import { derived, unique } from '@/domain/collections';
import { departure, departureFields } from '@/domain/frameworks/tkg/membership';
import type { Description } from '@/domain/records/description';
import { answer, choice, choices, line, preset, required, text } from '@/domain/records/fields';
import type { Records } from '@/domain/records/Records';
import type { RecordOf } from '@/domain/records/types';
import { isEmpty } from '@/domain/records/values';

import { spellingsOf } from './annexA';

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
  ...departureFields,
};

export type Control = RecordOf<'controls'>;

export const controls: Description<'controls'> = {
  fields: controlFields,
  titleField: 'title',
  settle: departure,
  rules: ({ after }, records) => [
    after.applicable === false &&
      isEmpty(after.justification) && { field: 'justification', code: 'exclusionNeedsReason' },
    !after.deleted &&
      spellingsOf(after)
        .flatMap((ref) => records.where('controls', 'ref', ref))
        .some((other) => other.id !== after.id && other.catalogue === after.catalogue) && {
        field: 'ref',
        code: 'identifierTaken',
      },
  ],
};

const catalogues = derived((all: readonly Control[]) => unique(all.map((control) => control.catalogue)));

export const cataloguesOf = (records: Records): string[] => catalogues(records.all('controls'));

/** Reads "A.5.1 Policies" as identifier and title. Words that begin with no identifier serve as one. */
export function controlFromWords(words: string): Pick<Control, 'ref' | 'title'> {
  const [, ref = words, title = ''] = /^(\S*\d\S*?):?\s+(?:[–-]\s+)?(.+)$/.exec(words) ?? [];
  return { ref, title };
}

export const lacksMeasure = (control: Control, records: Records): boolean =>
  control.applicable === true && records.where('measures', 'controlIds', control.id).length === 0;

/** Clause 6.1.3 asks why a control is included, too. This is flagged and does not block saving. */
export const lacksInclusionReason = (
  control: Pick<Control, 'applicable' | 'justification' | 'inclusionReasons'>,
): boolean =>
  control.applicable === true && isEmpty(control.justification) && isEmpty(control.inclusionReasons);
