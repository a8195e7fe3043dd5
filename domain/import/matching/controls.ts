import { groupBy } from '@/domain/collections';
import { annexARefs, mayBeAnnexA } from '@/domain/controls/annexA';
import type { Control } from '@/domain/controls/control';
import { type Edit, edit } from '@/domain/writing/edit';

import { annexSpelling, refKey } from '../identifiers';
import { type Item, type Job, textIn } from '../job';
import { annexCatalogueIn } from '../links/placeholders';
import { areRelated, shareOf } from '../words';
import { Pairing } from './Pairing';

/** Annex A for its identifiers, the catalogue that already holds most of the rows, or else a new one. */
export function proposeCatalogue(
  items: readonly Item[],
  sourceName: string,
  { records, layout }: Job,
): string {
  if (layout.columns.includes('catalogue')) return '';
  // A few bare numbers whose titles contradict those of Annex A belong to some other catalogue.
  function isOfAnnexA({ values }: Item): boolean {
    const ref = annexSpelling(textIn(values, 'ref'));
    if (!ref || ref === values.ref || items.length >= annexARefs.length) return ref !== undefined;
    return records
      .where('controls', 'ref', ref)
      .every(({ title }) => areRelated(title, textIn(values, 'title')));
  }
  if (shareOf(items, isOfAnnexA) > 0.8) return annexCatalogueIn(records);

  const namesakes = items.flatMap(({ values }) => {
    const [externalId, title] = [textIn(values, 'externalId'), textIn(values, 'title')];
    const same = externalId ? records.where('controls', 'externalId', externalId) : [];
    if (same.length > 0) return same;
    const ref = textIn(values, 'ref');
    // Many catalogues have a control 1.1, so a bare number needs the title to agree.
    const agrees = (other: string) => (/^[\d.]+$/.test(ref) ? other === title : areRelated(other, title));
    return records
      .where('controls', 'ref', ref)
      .filter((control) => !title || !control.title || agrees(control.title));
  });
  const [likeliest] = [...groupBy(namesakes, (control) => control.catalogue)]
    .filter(([catalogue, held]) => catalogue && held.length >= items.length / 2)
    .sort(([, one], [, other]) => other.length - one.length);
  return likeliest?.[0] ?? sourceName;
}

const catalogueOf = (values: object) => textIn(values, 'catalogue');
const annexRefOf = (values: object) => annexSpelling(textIn(values, 'ref'), catalogueOf(values));
const identifierOf = (values: object) => annexRefOf(values) ?? refKey(textIn(values, 'ref'));
const placeOf = (values: object) => `${catalogueOf(values)}\n${identifierOf(values)}`;

export interface Edition {
  /** Controls of the catalogue that the file no longer lists. They stay, with their decisions. */
  gone: Control[];
  /** These free the identifiers that the new edition gives to other controls. */
  edits: Edit[];
}

/** Finds the control that each row updates: by its external id, which outlasts renumbering, or its identifier. */
export function matchControls(items: readonly Item[], { records, wording, today }: Job): Edition {
  const controls = records.all('controls');
  const pairing = new Pairing(items);
  const externalIdOf = (values: object) => textIn(values, 'externalId');

  pairing.pair(controls, {
    key: (values) => externalIdOf(values) && `${catalogueOf(values)}\n${externalIdOf(values)}`,
  });
  const idsAreStable = items.some((item) => item.existing);
  pairing.pair(controls, {
    key: placeOf,
    fits: ({ values }, control) => !(idsAreStable && externalIdOf(values) && control.externalId),
  });
  // Identifiers that were only linked or listed so far join the catalogue that gives them a title.
  pairing.pair(controls, {
    key: identifierOf,
    fits: ({ values }, { title, catalogue }) =>
      (!title || title === values.title) &&
      (!catalogue || (mayBeAnnexA(catalogue) && annexRefOf(values) !== undefined)),
  });

  const spelledInFull = new Set(
    controls.filter((control) => annexRefOf(control) === control.ref).map(catalogueOf),
  );
  for (const { values, existing } of items) {
    const annexRef = annexRefOf(values);
    const isBareNumber = `A.${textIn(values, 'ref')}` === annexRef;
    if (existing && identifierOf(existing) === identifierOf(values)) values.ref = textIn(existing, 'ref');
    else if (annexRef && (spelledInFull.has(catalogueOf(values)) || !isBareNumber)) values.ref = annexRef;
  }

  const catalogues = new Set(items.flatMap(({ values, existing }) => (existing ? catalogueOf(values) : [])));
  const gone = controls.filter((control) => pairing.isFree(control) && catalogues.has(control.catalogue));
  const taken = new Set(items.map(({ values }) => placeOf(values)));
  return {
    gone,
    edits: gone
      .filter((control) => taken.has(placeOf(control)))
      .map(({ id, ref }) =>
        edit('controls', id, { ref: wording.t('importing.formerRef', { ref, day: today }) }),
      ),
  };
}
