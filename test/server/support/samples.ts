import { signatureOf } from '@/domain/organisation/signature';
import { describe } from '@/domain/records/descriptions';
import type { Field, Fields } from '@/domain/records/fields';
import type { Kind } from '@/domain/records/types';
import type { WriteContext } from '@/domain/writing/edit';

/** Values for every field that a user would fill in, made from the kind's description alone. */
export function sampleValues(kind: Kind, { records, actor, now, today, newId }: WriteContext) {
  function target(kinds: readonly Kind[] | 'any') {
    if (kinds === 'any' || kinds[0] === kind) return [];
    return kinds[0] === 'users'
      ? [actor.id]
      : records
          .all(kinds[0])
          .slice(0, 1)
          .map(({ id }) => id);
  }

  function valueOf(field: Field) {
    switch (field.type) {
      case 'line':
      case 'text':
        return `Größe ${newId()}`;
      case 'date':
        return today;
      case 'instant':
        return now;
      case 'number':
      case 'rating':
        return 1;
      case 'flag':
      case 'answer':
        return true;
      case 'choice':
        return field.options[0];
      case 'choices':
        return field.options.slice(0, 1);
      case 'link':
        return target(field.targets)[0] ?? null;
      case 'links':
        return target(field.targets);
      case 'group':
        return valuesOf(field.fields);
      case 'rows':
        return [valuesOf(field.fields)];
      case 'files':
        return [{ name: 'a.png', mime: 'image/png', size: 1, hash: 'a'.repeat(64) }];
    }
  }

  const valuesOf = (fields: Fields) =>
    Object.fromEntries(
      Object.entries(fields).map(([name, field]) => [
        name,
        field.managed && !field.required ? field.blank : valueOf(field),
      ]),
    );

  const { fields } = describe(kind);
  return { ...valuesOf(fields), ...('signerName' in fields && signatureOf(actor, records)) };
}
