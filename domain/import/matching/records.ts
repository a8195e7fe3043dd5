import { describe } from '@/domain/records/descriptions';
import { linksTo } from '@/domain/records/links';
import { refOf } from '@/domain/records/titles';
import { entryOf, type RecordOf } from '@/domain/records/types';
import { type Edit, edit } from '@/domain/writing/edit';

import { refKey } from '../identifiers';
import { type Item, type Job, labelOf, textIn } from '../job';
import { titleKey } from '../links/Directory';
import { isPlaceholder } from '../links/placeholders';
import { distinguishingFields } from '../rows/repeats';
import { titleFieldOf } from '../targets';
import { areRelated, excerpt, headline } from '../words';
import { Pairing } from './Pairing';

/** The title that a row gives, or that is made of its description where the file has no titles. */
export function titleFor(values: object, { kind, layout }: Job): string {
  const title = titleFieldOf(kind);
  const needsNone = layout.columns.includes(title) || layout.columns.includes('threatId');
  return textIn(values, title) || (needsNone ? '' : headline(textIn(values, 'description')));
}

function areStrangers({ values }: Item, record: RecordOf, job: Job): boolean {
  const [held, given] = [titleFor(record, job), titleFor(values, job)];
  return held !== given && held !== refOf(record) && !areRelated(held, given);
}

/** Two registers may both count from R-01. The user says whether the file's numbers are the ones here. */
function settleSharedNumbers(items: readonly Item[], job: Job): void {
  const { kind, records, inquiry, wording } = job;
  const holders = new Map(records.all(kind).map((record) => [refKey(refOf(record)), record]));
  const retitled = (holders.size > 0 ? items : []).flatMap((item) => {
    const record = refOf(item.values) ? holders.get(refKey(refOf(item.values))) : undefined;
    const [held, given] = [record && titleFor(record, job), titleFor(item.values, job)];
    return record && held && given && held !== given && !isPlaceholder(kind, record)
      ? { item, record, held, given }
      : [];
  });
  const clash = retitled.find(({ item, record }) => areStrangers(item, record, job));
  if (!clash) return;
  const answer = inquiry.ask('sameNumber', () => ({
    text: wording.t('importing.questions.sameNumber', {
      ref: refOf(clash.record),
      held: excerpt(clash.held),
      given: excerpt(clash.given),
    }),
    options: (['add', 'update'] as const).map((value) => ({
      value,
      label: wording.t(`importing.sameNumber.${value}`),
    })),
  }));
  if (answer !== 'update') for (const { item } of retitled) delete item.values.ref;
}

/** A record without a number gets the next free one when it is written. */
function freeNumbers(holders: readonly RecordOf[], items: readonly Item[], job: Job): Edit[] {
  const { kind, wording } = job;
  if (holders.length === 0 || !describe(kind).numbering) return [];
  const wanted = new Map(items.map((item) => [refOf(item.values), item]));
  return holders.flatMap((holder) => {
    const item = wanted.get(refOf(holder));
    if (!holder.deleted)
      item?.remarks.push(wording.t('importing.remarks.takesNumber', { title: titleFor(holder, job) }));
    return item ? edit(kind, holder.id, { ref: '' }) : [];
  });
}

/** Finds the record that each row updates. Answers with the edits that free the numbers which rows need. */
export function matchRecords(items: readonly Item[], job: Job): Edit[] {
  const { kind, records, layout } = job;
  const ref = (values: object) => refKey(refOf(values));
  const title = (values: object) => titleKey(kind, titleFor(values, job));
  const label = (values: object) => titleKey(kind, labelOf(kind, values));
  const live = records.all(kind);
  const placeholders = live.filter((record) => isPlaceholder(kind, record));
  const deleted = records.stored(kind).stored.filter((record) => record.deleted);
  const pairing = new Pairing(items);

  settleSharedNumbers(items, job);
  pairing.pair(live, {
    key: ref,
    fits: ({ values }, record) => !isPlaceholder(kind, record) || title(values) === title(record),
  });
  // The app numbered a placeholder itself, so its name says more than a number that the file happens to share.
  for (const key of [title, label, (values: object) => titleKey(kind, refOf(values))])
    pairing.pair(placeholders, { key, recordKey: title });
  pairing.pair(placeholders, {
    key: ref,
    fits: (item, record) =>
      !areStrangers(item, record, job) || linksTo(entryOf(kind, record), records).length === 0,
  });
  pairing.pair(deleted, { key: ref });

  const marks = distinguishingFields(kind).filter((name) => layout.columns.includes(name));
  const fits = ({ values }: Item, record: RecordOf) =>
    !ref(values) &&
    marks.every((name) => !textIn(values, name) || [textIn(values, name), ''].includes(textIn(record, name)));
  pairing.pair(live, {
    key: (values) => [title(values), ...marks.map((name) => textIn(values, name))].join('\n').trim(),
    fits,
  });
  pairing.pair(live, { key: title, fits });
  pairing.pair(live, { key: title, recordKey: label, fits });

  return freeNumbers([...placeholders, ...deleted].filter(pairing.isFree), items, job);
}
