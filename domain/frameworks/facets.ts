import { type Facet, optionsOf, yesOrNo } from '@/domain/lists/list';
import { fieldsOf, type NamedField } from '@/domain/records/descriptions';
import { type Kind, valueAt } from '@/domain/records/types';
import { idsIn } from '@/domain/records/values';
import type { TextKey } from '@/locales';

function facetFor<K extends Kind>(field: NamedField): Facet<K> {
  const { name, framework } = field;
  const label = `frameworks.${framework}.fields.${name}` as TextKey;
  const facet: Facet<K> =
    field.type === 'flag'
      ? yesOrNo(label, (record) => valueAt(record, name) === true)
      : { label, values: optionsOf(field), of: (record) => idsIn(valueAt(record, name)) };
  return { ...facet, framework, rare: true };
}

/** A filter for each tick box and choice that a framework adds to the kind. */
export const frameworkFacets = <K extends Kind>(kind: K): Record<string, Facet<K>> =>
  Object.fromEntries(
    fieldsOf(kind)
      .filter((field) => field.framework && (field.type === 'flag' || 'options' in field))
      .map((field) => [field.name, facetFor<K>(field)]),
  );
