import type { Asset } from '@/domain/assets/asset';
import { derived, unique } from '@/domain/collections';
import type { Control } from '@/domain/controls/control';
import { search } from '@/domain/lists/search';
import { inNumberOrder } from '@/domain/lists/sorting';
import type { Records } from '@/domain/records/Records';
import { isEmpty } from '@/domain/records/values';
import { type Edit, edit } from '@/domain/writing/edit';

import { modulesNamed } from './modules';
import { checkIdOf, type CheckStatus, checkStatuses, type RequirementCheck } from './requirementCheck';

export const standings = [...checkStatuses, 'unanswered'] as const;

export type Standing = (typeof standings)[number];

export const standingTones = {
  yes: 'success',
  partly: 'warning',
  no: 'danger',
  dispensable: 'info',
  unanswered: 'neutral',
} as const;

export interface Pair {
  id: string;
  asset: Asset;
  control: Control;
}

/** A control as it applies to one asset. It has no record until someone works on it. */
export interface Requirement extends Pair {
  check: RequirementCheck | undefined;
  standing: Standing;
}

/** Answers to the requirements of a module that was taken away stay stored, and return with it. */
export const requirementsOf = (asset: Asset, records: Records): Requirement[] =>
  modulesNamed(asset.modules, records).flatMap((module) =>
    module.requirements.map((control) => {
      const id = checkIdOf({ assetId: asset.id, controlId: control.id });
      const check = records.get('requirementChecks', id);
      return { id, asset, control, check, standing: check?.status ?? 'unanswered' };
    }),
  );

export const allRequirements = derived((records: Records) =>
  inNumberOrder('assets', records).flatMap((asset) => requirementsOf(asset, records)),
);

export const isAnswered = ({ standing }: Requirement): boolean => standing !== 'unanswered';

export const isFullyAnswered = ({ id: assetId, modules }: Asset, records: Records): boolean =>
  modulesNamed(modules, records).every(({ requirements }) =>
    requirements.every(
      ({ id }) => records.get('requirementChecks', checkIdOf({ assetId, controlId: id }))?.status,
    ),
  );

export const answeredRequirements = derived((records: Records) =>
  records
    .getMany('assets', unique(records.all('requirementChecks').map(({ assetId }) => assetId)))
    .flatMap((asset) => requirementsOf(asset, records).filter(isAnswered)),
);

export const isGap = ({ standing }: Requirement): boolean => standing === 'partly' || standing === 'no';

export const measuresFor = ({ check }: Requirement, records: Records) =>
  records.getMany('measures', check?.measureIds ?? []);

/** Flagged rather than refused, so that answering needs one key and the rest can follow. */
export function lackOf(requirement: Requirement, records: Records): 'reason' | 'measure' | undefined {
  if (requirement.standing === 'dispensable' && isEmpty(requirement.check?.note)) return 'reason';
  return isGap(requirement) && measuresFor(requirement, records).length === 0 ? 'measure' : undefined;
}

export function findRequirements(
  all: readonly Requirement[],
  query: string,
  records: Records,
): Requirement[] {
  const found = new Set(
    search(
      'controls',
      all.map(({ control }) => control),
      query,
      records,
    ),
  );
  return all.filter(({ control }) => found.has(control));
}

export const answer = ({ id, asset, control }: Pair, status: CheckStatus | null): Edit =>
  edit('requirementChecks', id, { assetId: asset.id, controlId: control.id, status, deleted: false });
