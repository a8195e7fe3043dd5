import { present, unique } from '@/domain/collections';
import { sortedBy } from '@/domain/lists/sorting';
import type { Records } from '@/domain/records/Records';
import { refOf } from '@/domain/records/titles';
import { type Entry, entryOf, type FieldName, type Kind, type RecordOf } from '@/domain/records/types';

export interface Stage {
  name: 'causes' | 'risks' | 'measures' | 'controls' | 'evidence';
  entries: Entry[];
}

/** The path that an auditor follows through a risk or a control, from its cause to the evidence. */
export function chainOf(start: Entry<'risks' | 'controls'>, records: Records): Stage[] {
  const linking = <K extends Kind>(kind: K, field: FieldName<K>, targets: readonly RecordOf[]) =>
    sortedBy(unique(targets.flatMap(({ id }) => records.where(kind, field, id))), refOf);
  const linked = <K extends Kind>(kind: K, ids: readonly string[]) => records.getMany(kind, unique(ids));
  const entriesOf = <K extends Kind>(kind: K, found: RecordOf<K>[]) =>
    found.map((each) => entryOf(kind, each));

  const isRisk = start.kind === 'risks';
  const measures = isRisk
    ? linked('measures', start.record.measureIds)
    : linking('measures', 'controlIds', [start.record]);
  const risks = isRisk ? [start.record] : linking('risks', 'measureIds', measures);
  const controls = isRisk
    ? linked(
        'controls',
        measures.flatMap((each) => each.controlIds),
      )
    : [start.record];
  const causeIds = risks.flatMap((risk) => [
    risk.assetId,
    risk.threatId,
    risk.vulnerabilityId,
    ...risk.furtherAssetIds,
  ]);
  const evidence = linking(
    'documents',
    'linkedIds',
    isRisk ? [...risks, ...measures, ...controls] : [...measures, ...controls],
  );

  return [
    { name: 'causes', entries: present(unique(causeIds).map((id) => records.find(id))) },
    { name: 'risks', entries: entriesOf('risks', risks) },
    { name: 'measures', entries: entriesOf('measures', measures) },
    { name: 'controls', entries: entriesOf('controls', controls) },
    { name: 'evidence', entries: entriesOf('documents', evidence) },
  ];
}
