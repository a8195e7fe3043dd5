import { frameworkFields } from '@/domain/frameworks/fields';
import { departure, departureFields } from '@/domain/frameworks/tkg/membership';
import type { Description } from '@/domain/records/description';
import {
  choice,
  internal,
  line,
  link,
  links,
  number,
  preset,
  rating,
  required,
  rows,
  text,
} from '@/domain/records/fields';
import type { Records } from '@/domain/records/Records';
import type { RecordOf } from '@/domain/records/types';
import { sameAt } from '@/domain/records/values';
import type { Change } from '@/domain/writing/edit';

export const maxPrimaryLinks = 3;

/** Confidentiality, integrity and availability. */
export const goals = ['c', 'i', 'a'] as const;

export type Goal = (typeof goals)[number];

const need = () => preset(rating('need'), 2);
const overrideReason = () => choice('assets.overrideReasons', ['cumulation', 'distribution', 'other']);

export const assetFields = {
  ref: line(),
  name: required(line()),
  kind: preset(choice('assets.kinds', ['primary', 'secondary']), 'primary'),
  type: line(),
  ownerId: link('users'),
  primaryIds: links('assets'),
  c: need(),
  i: need(),
  a: need(),
  cOverride: rating('need'),
  cOverrideReason: overrideReason(),
  iOverride: rating('need'),
  iOverrideReason: overrideReason(),
  aOverride: rating('need'),
  aOverrideReason: overrideReason(),
  rationale: text(),
  description: text(),
  fields: rows({ name: line(), value: line() }),
  /** Fractional, so that reordering writes one record. Empty until the asset is first moved. */
  sortIndex: internal(number()),
  ...frameworkFields('assets'),
  ...departureFields,
};

export type Asset = RecordOf<'assets'>;

/** A deleted primary gives up its place when the links next change, so restoring it cannot make a fourth. */
const liveLinks = ({ before, after }: Change<'assets'>, records: Records): Partial<Asset> =>
  before && sameAt(before, after, 'primaryIds') && before.kind === after.kind
    ? {}
    : { primaryIds: after.primaryIds.filter((id) => !records.stored('assets').get(id)?.deleted) };

/** Without links the form shows no override, so one that was only begun could never be given its reason. */
const abandonedOverrides = (asset: Asset): Partial<Asset> =>
  Object.fromEntries(
    goals
      .filter((goal) => asset.primaryIds.length === 0 && asset[`${goal}OverrideReason`] === null)
      .map((goal) => [`${goal}Override`, null]),
  );

export const assets: Description<'assets'> = {
  fields: assetFields,
  numbering: { field: 'ref', prefix: 'AS' },
  titleField: 'name',
  ownerField: 'ownerId',

  settle: (change, context) => ({
    ...liveLinks(change, context.records),
    ...abandonedOverrides(change.after),
    ...departure(change, context),
  }),

  rules: ({ before, after }, records) => {
    const added = records.getMany(
      'assets',
      after.primaryIds.filter((id) => !before?.primaryIds.includes(id)),
    );
    return [
      after.kind === 'primary' && after.primaryIds.length > 0 && { field: 'kind', code: 'primaryCannotLink' },
      after.primaryIds.length > maxPrimaryLinks && { field: 'primaryIds', code: 'tooManyPrimaries' },
      added.some((asset) => asset.kind !== 'primary') && { field: 'primaryIds', code: 'notAPrimary' },
      before?.kind === 'primary' &&
        after.kind === 'secondary' &&
        records.where('assets', 'primaryIds', after.id).length > 0 && {
          field: 'kind',
          code: 'hasSecondaries',
        },
      ...goals.map(
        (goal) =>
          after[`${goal}Override`] !== null &&
          after[`${goal}OverrideReason`] === null && {
            field: `${goal}OverrideReason`,
            code: 'overrideNeedsReason' as const,
          },
      ),
    ];
  },
};
