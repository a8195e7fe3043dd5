import { date, internal } from '@/domain/records/fields';
import type { Records } from '@/domain/records/Records';
import type { RecordOf } from '@/domain/records/types';
import { scopeOf } from '@/domain/scope/scope';
import type { Change, WriteContext } from '@/domain/writing/edit';

export const conceptKinds = ['assets', 'risks', 'controls', 'measures'] as const;

type ConceptKind = (typeof conceptKinds)[number];

/** Whether a record's own values put it into the security concept. A measure also gets there through a risk. */
export const belongsToConcept: { [K in ConceptKind]: (record: RecordOf<K>, records: Records) => boolean } = {
  assets: (asset) => asset.criticalComponent,
  risks: ({ tkgConcerns, assetId, furtherAssetIds }, records) =>
    tkgConcerns.length > 0 ||
    records.getMany('assets', [assetId, ...furtherAssetIds]).some((asset) => asset.criticalComponent),
  controls: ({ catalogue }, records) => catalogue !== '' && catalogue === scopeOf(records).tkgCatalogue,
  measures: ({ controlIds }, records) =>
    records.getMany('controls', controlIds).some((control) => belongsToConcept.controls(control, records)),
};

/** Checks see no history, so a record has to remember that the concept once held it. */
export const departureFields = { leftConceptOn: internal(date()) };

export function departure<K extends ConceptKind>(
  { kind, before, after }: Change<K>,
  { records, today }: WriteContext,
) {
  const belongs = belongsToConcept[kind];
  return before && belongs(before, records) && !belongs(after, records) ? { leftConceptOn: today } : {};
}
