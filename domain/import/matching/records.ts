import { describe } from '@/domain/records/descriptions';
import { linksTo } from '@/domain/records/links';
import { entryOf, type RecordOf } from '@/domain/records/types';
import { type Edit, edit } from '@/domain/writing/edit';

import { refKey } from '../identifiers';
import { type Item, type Job, labelOf, textIn } from '../job';
import { titleKey } from '../links/Directory';
import { isPlaceholder } from '../links/placeholders';
import { distinguishingFields } from '../rows/repeats';
import { titleFieldOf } from '../targets';
import { areRelated, headline } from '../words';
import { Pairing } from './Pairing';

/** The title that a row gives, or that is made of its description where the file has no titles. */
export function titleFor(values: object, { kind, layout }: Job): string {
  const title = titleFieldOf(kind);
  const needsNone = layout.columns.includes(title) || layout.columns.includes('threatId');
  return textIn(values, title) || (needsNone ? '' : headline(textIn(values, 'description')));
}

/** Finds the record that each row updates. Answers with the edits that free the numbers which rows need. */
export function matchRecords(items: readonly Item[], job: Job): Edit[] {
  const { kind, records, layout } = job;
  const ref = (values: object) => refKey(textIn(values, 'ref'));
  const title = (values: object) => titleKey(kind, titleFor(values, job));
  const live = records.all(kind);
  const placeholders = live.filter((record) => isPlaceholder(kind, record));
  const deleted = records.stored(kind).stored.filter((record) => record.deleted);
  const pairing = new Pairing(items);

  // The app numbered a placeholder itself, so its name says more than a number that the file happens to share.
  const isNamesake = ({ values }: Item, record: RecordOf) =>
    !title(values) ||
    !title(record) ||
    textIn(record, 'ref') === titleFor(record, job) ||
    areRelated(title(values), title(record)) ||
    linksTo(entryOf(kind, record), records).length === 0;
  pairing.pair(live, {
    key: ref,
    fits: ({ values }, record) => !isPlaceholder(kind, record) || title(values) === title(record),
  });
  for (const name of [
    (values: object) => titleFor(values, job),
    (values: object) => labelOf(kind, values),
    (values: object) => textIn(values, 'ref'),
  ])
    pairing.pair(placeholders, { key: (values) => titleKey(kind, name(values)), recordKey: title });
  pairing.pair(placeholders, { key: ref, fits: isNamesake });
  pairing.pair(deleted, { key: ref });

  const marks = distinguishingFields(kind).filter((name) => layout.columns.includes(name));
  const agrees = ({ values }: Item, record: RecordOf) =>
    !ref(values) &&
    marks.every((name) => !textIn(values, name) || [textIn(values, name), ''].includes(textIn(record, name)));
  pairing.pair(live, {
    key: (values) => [title(values), ...marks.map((name) => textIn(values, name))].join('\n').trim(),
    fits: agrees,
  });
  pairing.pair(live, { key: title, fits: agrees });

  const wanted = new Set(describe(kind).numbering ? items.map(({ values }) => textIn(values, 'ref')) : []);
  return [...placeholders, ...deleted]
    .filter((record) => pairing.isFree(record) && wanted.has(textIn(record, 'ref')))
    .map((record) => edit(kind, record.id, { ref: '' }));
}
