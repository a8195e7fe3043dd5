import type { Actor } from '@/domain/permissions/actor';
import { mayEdit } from '@/domain/permissions/grants';
import { describe } from '@/domain/records/descriptions';
import { linksTo } from '@/domain/records/links';
import type { Records } from '@/domain/records/Records';
import { entryOf, type Kind, type RecordOf } from '@/domain/records/types';

import type { StarterItem } from './starter';

/**
 * The same on every device and in every language, so an item is known again after renaming, and two devices
 * that add it while offline hold one record. A deleted one is taken up again only if that revives no links.
 */
function ownId(kind: Kind, key: string, records: Records, actor: Actor): string {
  let reusable: string | undefined;
  for (let round = 1; ; round++) {
    const id = `starter-${kind}-${key}-${round}`;
    const stored = records.stored(kind).get(id);
    if (!stored) return reusable ?? id;
    if (!stored.deleted) return id;
    const entry = entryOf(kind, stored);
    if (mayEdit(actor, entry, records) && linksTo(entry, records).length === 0) reusable ??= id;
  }
}

/** One that the user typed or imported: the same title in either language, or the same BSI number. */
function lookalike(kind: Kind, { title, ref }: StarterItem, records: Records): RecordOf | undefined {
  const table = records.stored(kind);
  const { titleField = 'title' } = describe(kind);
  return title
    .flatMap((text) => [text, text.toLowerCase()])
    .flatMap((text) => table.where(titleField, text))
    .concat(ref ? table.where('ref', ref) : [])
    .find((record) => !record.deleted);
}

/** The id of the record that is this starter item, or that will be. */
export function starterId(
  kind: Kind,
  key: string,
  item: StarterItem,
  records: Records,
  actor: Actor,
): string {
  const id = ownId(kind, key, records, actor);
  return (records.get(kind, id) ?? lookalike(kind, item, records))?.id ?? id;
}
