import { dayOf } from '@/domain/calendar';
import { derived } from '@/domain/collections';
import { inNumberOrder } from '@/domain/lists/sorting';
import type { Isms, Records } from '@/domain/records/Records';
import { type Entry, entryOf } from '@/domain/records/types';
import { sameAt } from '@/domain/records/values';
import { scopeOf, scopeVersionsOf } from '@/domain/scope/scope';

import { fieldsAddedBy } from '../chosen';
import { assetsOf } from '../risks';

const conceptKinds = ['assets', 'risks', 'controls', 'measures'] as const;

/** The records that the security concept draws on. An operator's ISMS may cover much else. */
export const conceptContents = derived((records: Records) => {
  const { tkgCatalogue } = scopeOf(records);
  const risks = inNumberOrder('risks', records).filter(
    (risk) => risk.tkgConcerns.length > 0 || assetsOf(risk, records).some((asset) => asset.criticalComponent),
  );
  const controls = inNumberOrder('controls', records).filter(
    ({ catalogue }) => tkgCatalogue !== '' && catalogue === tkgCatalogue,
  );
  const measureIds = new Set([
    ...risks.flatMap((risk) => risk.measureIds),
    ...controls.flatMap((control) => records.where('measures', 'controlIds', control.id).map(({ id }) => id)),
  ]);
  return {
    assets: inNumberOrder('assets', records).filter((asset) => asset.criticalComponent),
    risks,
    controls,
    measures: inNumberOrder('measures', records).filter(({ id }) => measureIds.has(id)),
  };
});

/** Entering the date of submission is no change, and neither is editing a part of the scope that the concept leaves out. */
function hasScopeChanged(isLater: (record: { updatedAt: string }) => boolean, records: Records): boolean {
  const scope = scopeOf(records);
  const versions = scopeVersionsOf(records);
  const submitted =
    versions.find((version) => !isLater(version)) ??
    versions.findLast((version) => version.submittedOn === scope.submittedOn) ??
    scope;
  return ['statement', ...fieldsAddedBy('tkg', 'scope').map(({ name }) => name)].some(
    (name) => name !== 'submittedOn' && !sameAt(submitted, scope, name),
  );
}

/** What was added to the concept, edited or deleted after the day on which it was submitted. */
export function changedSinceSubmission({ records }: Isms): Entry[] {
  const scope = records.get('scope', 'scope');
  const submittedOn = scope?.submittedOn;
  if (!submittedOn) return [];
  const isLater = ({ updatedAt }: { updatedAt: string }) => dayOf(updatedAt) > submittedOn;
  const deletedSince = conceptKinds.flatMap((kind) =>
    records
      .stored(kind)
      .stored.filter((record) => record.deleted && isLater(record))
      .map((record) => entryOf(kind, { ...record, deleted: false })),
  );
  const contents = conceptContents(records.with(deletedSince));
  return [
    ...(hasScopeChanged(isLater, records) ? [entryOf('scope', scope)] : []),
    ...conceptKinds.flatMap((kind) =>
      [...contents[kind]].filter(isLater).map((record) => entryOf(kind, record)),
    ),
  ];
}
