import { dequal } from 'dequal/lite';

import { derived, unique } from '@/domain/collections';
import { blankValues } from '@/domain/records/descriptions';
import type { Field, Fields } from '@/domain/records/fields';
import { type AnyValues, valueAt } from '@/domain/records/types';
import { idsIn, isFilled, sameAt } from '@/domain/records/values';
import { assessmentNames } from '@/domain/risks/assessment';
import { isAccepted } from '@/domain/risks/state';
import { valueInWords } from '@/domain/wording/values';

import { refKey } from '../identifiers';
import { type Item, type Job, textIn } from '../job';
import { revival } from '../links/placeholders';
import { titleFor } from '../matching/records';
import { partsOf, type Target, targetsOf, titleFieldOf } from '../targets';
import { areRelated } from '../words';

type Rows = readonly AnyValues[];

/** A row is known by all but its last part, so "Site: Bonn" updates "Site: Köln". */
function mergedRows(fields: Fields, held: Rows, given: Rows, job: Job): Rows {
  const parts = partsOf(fields);
  const keyOf = (row: AnyValues) =>
    parts
      .slice(0, Math.max(1, parts.length - 1))
      .map((part) => valueInWords(part, row[part.name], job.wording, job.records))
      .join('\n');
  const unplaced = [...given];
  const updated = held.map((row) => {
    const index = unplaced.findIndex((other) => keyOf(other) === keyOf(row));
    const [newer = row] = index < 0 ? [] : unplaced.splice(index, 1);
    const filled = parts.filter(({ name }) => isFilled(newer[name]));
    return {
      ...row,
      ...Object.fromEntries(
        filled.map((part) => [part.name, merged(part, row[part.name], newer[part.name], job)]),
      ),
    };
  });
  return [...updated, ...unplaced];
}

/** Lists only grow, so that what was linked in the app outlasts the next import. */
function merged(field: Field, held: unknown, given: unknown, job: Job): unknown {
  const { type } = field;
  if (type === 'links' || type === 'choices') return unique([...idsIn(held), ...idsIn(given)]);
  if (field.type === 'rows') return mergedRows(field.fields, held as Rows, given as Rows, job);
  const minuteOf = (instant: unknown) => String(instant).slice(0, 'YYYY-MM-DDTHH:mm'.length);
  return type === 'instant' && minuteOf(held) === minuteOf(given) ? held : given;
}

function keepAcceptance(
  item: Item,
  changes: Record<string, unknown>,
  { records, inquiry, wording }: Job,
): void {
  const risk = records.get('risks', item.id);
  if (!risk || !assessmentNames.some((name) => name in changes) || !isAccepted(risk, records)) return;
  const ends = inquiry.allows('accepted', item.label);
  if (!ends) for (const name of assessmentNames) delete changes[name];
  item.remarks.push(
    wording.t(ends ? 'importing.remarks.acceptanceEnds' : 'importing.remarks.acceptanceKept'),
  );
}

/** The targets that are stored on the record itself, each as a field or as a part of one. */
const ownFields = derived((targets: readonly Target[]) =>
  targets.flatMap(({ name, field, backlink }) => {
    const [whole = name, part] = name.split('.');
    return backlink ? [] : { name, field, whole, part };
  }),
);

/** The fields that a row changes on its record. */
export function changesFor(item: Item, job: Job): AnyValues {
  const { kind, wording } = job;
  const { existing, values } = item;
  const held = existing && !existing.deleted ? existing : blankValues(kind);
  const changes: Record<string, unknown> = existing?.deleted ? { ...revival(kind) } : {};

  for (const { name, field, whole, part } of ownFields(targetsOf(kind))) {
    if (!(name in values)) continue;
    const before = valueAt(held, whole);
    const value = part
      ? {
          ...((changes[whole] ?? before) as object),
          [part]: merged(field, valueAt(before as object, part), values[name], job),
        }
      : merged(field, before, values[name], job);
    if (!dequal(value, before)) changes[whole] = value;
  }

  if (values.awaitedLinks && !sameAt(values, held, 'awaitedLinks'))
    changes.awaitedLinks = values.awaitedLinks;

  const title = titleFieldOf(kind);
  const [heldRef, heldTitle] = [textIn(held, 'ref'), textIn(held, title)];
  const isUntitled = !heldTitle || heldTitle === heldRef;
  if (heldRef && refKey(heldRef) === refKey(textIn(changes, 'ref'))) delete changes.ref;
  if (isUntitled && !(title in values) && titleFor(values, job)) changes[title] = titleFor(values, job);
  if (!isUntitled && title in changes && !values.externalId && !areRelated(heldTitle, textIn(changes, title)))
    item.remarks.push(wording.t('importing.remarks.replaces', { title: heldTitle }));
  if (existing?.deleted) item.remarks.push(wording.t('importing.remarks.restores'));
  keepAcceptance(item, changes, job);
  return changes;
}
