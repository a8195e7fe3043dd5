import { kindOfType } from '@/domain/assets/usualTypes';
import { derived, groupBy, mapValues, present } from '@/domain/collections';
import { annexARefOf } from '@/domain/controls/annexA';
import type { Control } from '@/domain/controls/control';
import { mayActAs } from '@/domain/permissions/grants';
import { blankValues } from '@/domain/records/descriptions';
import type { Records } from '@/domain/records/Records';
import { refOf } from '@/domain/records/titles';
import type { Kind, RecordOf, Values } from '@/domain/records/types';
import type { Wording } from '@/domain/wording/wording';
import { type Edit, edit, type WriteContext } from '@/domain/writing/edit';
import { languages } from '@/locales';
import type { Pair } from '@/locales/pair';

import { starterId } from './identity';
import type { StarterContent, StarterItem, StarterTemplate } from './starter';

/** A record that exists, or the values with which it would be created. */
export interface Offer<K extends Kind> {
  kind: K;
  id: string;
  exists: boolean;
  values: Values<K>;
}

export const offerOf = <K extends Kind>(kind: K, record: RecordOf<K>): Offer<K> => ({
  kind,
  id: record.id,
  exists: true,
  values: record as Values<K>,
});

export const adopt = <K extends Kind>({ kind, id, exists, values }: Offer<K>): Edit[] =>
  exists ? [] : [edit(kind, id, { ...values, deleted: false })];

const controlsByAnnexARef = derived((controls: readonly Control[]) => groupBy(controls, annexARefOf));

export const controlIdsFor = (annexA: readonly string[], records: Records): string[] =>
  annexA.flatMap((ref) => controlsByAnnexARef(records.all('controls')).get(ref) ?? []).map(({ id }) => id);

/** The starter content as it stands in one workspace: what is there already, and the rest in the user's language. */
export function starterOffers(
  content: StarterContent,
  { language, t }: Wording,
  { records, actor }: Pick<WriteContext, 'records' | 'actor'>,
) {
  const say = (pair?: Pair) => pair?.[languages.indexOf(language)] ?? '';
  const texts = ({ title, description }: StarterItem) => ({
    title: say(title),
    description: say(description),
  });
  const template = ({ title, type, c, i, a }: StarterTemplate) => ({
    name: say(title),
    kind: kindOfType(type),
    type: t(`assets.types.${type}`),
    c,
    i,
    a,
  });
  // Anyone but the officer may go on editing only what is their own.
  const ownerId = mayActAs(actor, 'officer') ? null : actor.id;

  const offers = <K extends Kind, Item extends StarterItem>(
    kind: K,
    items: Readonly<Record<string, Item>>,
    valuesFor: (item: Item) => Partial<Values<K>>,
  ) =>
    mapValues(items, (item, key): Offer<K> & { item: Item } => {
      const id = starterId(kind, key, item, records, actor);
      const stored = records.stored(kind).get(id);
      if (stored && !stored.deleted) return { ...offerOf(kind, stored), item };
      const isFree = (ref?: string) => ref && records.stored(kind).where('ref', ref).length === 0;
      const ref = stored ? refOf(stored) : isFree(item.ref) && item.ref;
      return {
        kind,
        id,
        exists: false,
        item,
        values: { ...blankValues(kind), ...valuesFor(item), ...(ref && { ref }) },
      };
    });

  return {
    records,
    actor,
    ownerId,
    threatsByType: content.threatsByType,
    threats: offers('threats', content.threats, texts),
    vulnerabilities: offers('vulnerabilities', content.vulnerabilities, texts),
    assetTemplates: offers('assetTemplates', content.assetTemplates, template),
    assets: offers('assets', content.assetTemplates, template),
    measures: offers('measures', content.measures, (item) => ({
      title: say(item.title),
      description: present([
        say(item.description),
        t('starter.serves', { refs: item.annexA.join(', ') }),
      ]).join('\n'),
      controlIds: controlIdsFor(item.annexA, records),
      responsibleId: ownerId,
    })),
  };
}

export type StarterOffers = ReturnType<typeof starterOffers>;
