import { cached, present } from '@/domain/collections';
import { describe, fieldsOf, kinds, named, type NamedField } from '@/domain/records/descriptions';
import { type Field, type Fields, line, links } from '@/domain/records/fields';
import { linkFieldsOf } from '@/domain/records/links';
import type { Kind } from '@/domain/records/types';
import type { Wording } from '@/domain/wording/wording';

/** What a column of a table can hold. */
export interface Target {
  /** A field's name, `group.part`, or a name of its own. */
  name: string;
  field: Field;
  label(wording: Wording): string;
  /** The link is stored on the other side, as a measure's risks are. */
  backlink?: { kind: Kind; field: string };
}

export const hasField = (kind: Kind, name: string): boolean => Object.hasOwn(describe(kind).fields, name);

export const titleFieldOf = (kind: Kind): string => describe(kind).titleField ?? '';

/** What a cell holds of each of a record's rows. */
export const partsOf = (fields: Fields): NamedField[] => named(fields).filter((part) => !part.managed);

function fieldTargets(kind: Kind, field: NamedField): Target[] {
  const parts =
    field.type === 'group'
      ? named(field.fields).map((part) => ({
          ...part,
          name: `${field.name}.${part.name}`,
          managed: field.managed ?? part.managed,
        }))
      : [field];
  return parts.map((part) => ({
    name: part.name,
    field: part,
    label: (wording) => wording.field(kind, part.name),
  }));
}

/** Only where one list is all that joins the two kinds, so that a column named after the other kind is clear. */
function backlinkTarget(kind: Kind, other: Kind): Target | undefined {
  const joining = (from: Kind, to: Kind) =>
    linkFieldsOf(from).filter(({ targets }) => targets !== 'any' && targets.includes(to));
  const [field, ...further] = joining(other, kind);
  if (field?.type !== 'links' || field.managed || further.length > 0 || joining(kind, other).length > 0)
    return undefined;
  if (kind === 'users' || describe(other).lifetime || describe(other).idOf) return undefined;
  return {
    name: `${other}:${field.name}`,
    field: links(other),
    label: ({ t }) => t(`${other}.many`),
    backlink: { kind: other, field: field.name },
  };
}

/** Everything that an export shows of a record. */
export const columnsOf = (kind: Kind): Target[] => [
  ...fieldsOf(kind).flatMap((field) => (field.internal ? [] : fieldTargets(kind, field))),
  ...present(kinds.map((other) => backlinkTarget(kind, other))),
];

/** Managed fields are left out, so an import can sign, approve or finalise nothing. */
function isImportable({ field }: Target): boolean {
  const isPlain = (part: Field) => part.type !== 'files' && part.type !== 'group';
  if (field.managed || !isPlain(field)) return false;
  return (
    field.type !== 'rows' || partsOf(field.fields).every((part) => isPlain(part) && !('targets' in part))
  );
}

const targets = new Map<Kind, Target[]>();

/** Everything that an import can fill. */
export const targetsOf = (kind: Kind): readonly Target[] =>
  cached(targets, kind, () =>
    present<Target>([
      ...columnsOf(kind).filter(isImportable),
      hasField(kind, 'ref') && {
        name: 'refAndTitle',
        field: line(),
        label: ({ t, field }) =>
          t('importing.both', { one: field(kind, 'ref'), other: field(kind, titleFieldOf(kind)) }),
      },
      kind === 'users' && { name: 'firstName', field: line(), label: ({ t }) => t('importing.firstName') },
    ]),
  );

const linkTargets = new Map<Kind, Target[]>();

export const linkTargetsOf = (kind: Kind): readonly Target[] =>
  cached(linkTargets, kind, () => targetsOf(kind).filter(({ field }) => 'targets' in field));

/** The names of a rating and of the others on its scale, such as the residual one. Any other target stands alone. */
export const namesOnScaleOf = (kind: Kind, { name, field }: Target): string[] =>
  field.type === 'rating'
    ? targetsOf(kind).flatMap((other) =>
        other.field.type === 'rating' && other.field.scale === field.scale ? other.name : [],
      )
    : [name];

export function kindsLinkedBy({ field }: Target): readonly Kind[] {
  if (!('targets' in field)) return [];
  return field.targets === 'any' ? kinds.filter((kind) => describe(kind).titleField) : field.targets;
}

/** A single link whose cell may list more, and the field that takes the rest. */
export const overflowOf = (kind: Kind, name: string): string | undefined =>
  kind === 'risks' && name === 'assetId' ? 'furtherAssetIds' : undefined;

export const isList = (kind: Kind, { name, field }: Target): boolean =>
  ['links', 'choices', 'rows'].includes(field.type) || overflowOf(kind, name) !== undefined;

export const takesSeveralColumns = (kind: Kind, target: Target): boolean =>
  isList(kind, target) || ['text', 'rating'].includes(target.field.type);
