import { dayOf } from '@/domain/calendar';
import { derived, unique } from '@/domain/collections';
import { inNumberOrder } from '@/domain/lists/sorting';
import type { Isms, Records } from '@/domain/records/Records';
import { type Entry, entryOf } from '@/domain/records/types';
import { sameAt } from '@/domain/records/values';
import { scopeOf, scopeVersionsOf } from '@/domain/scope/scope';

import { fieldsAddedBy } from '../chosen';
import { belongsToConcept, conceptKinds } from './membership';

/** The records that the security concept draws on. An operator's ISMS may cover much else. */
export const conceptContents = derived((records: Records) => {
  const risks = inNumberOrder('risks', records).filter((each) => belongsToConcept.risks(each, records));
  const controls = inNumberOrder('controls', records).filter((each) =>
    belongsToConcept.controls(each, records),
  );
  const measureIds = new Set([
    ...risks.flatMap((risk) => risk.measureIds),
    ...controls.flatMap((control) => records.where('measures', 'controlIds', control.id).map(({ id }) => id)),
  ]);
  return {
    assets: inNumberOrder('assets', records).filter((each) => belongsToConcept.assets(each, records)),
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

/** What was added to the concept, edited, deleted or taken out of it after the day on which it was submitted. */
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
  const withDeleted = records.with(deletedSince);
  const contents = conceptContents(withDeleted);
  return [
    ...(hasScopeChanged(isLater, records) ? [entryOf('scope', scope)] : []),
    ...conceptKinds.flatMap((kind) => {
      const edited = [...contents[kind]].filter(isLater);
      const takenOut = withDeleted
        .all(kind)
        .filter(({ leftConceptOn }) => (leftConceptOn ?? '') > submittedOn);
      return unique([...edited, ...takenOut]).map((record) => entryOf(kind, record));
    }),
  ];
}
