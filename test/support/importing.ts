import { Scenario } from '@/dev/Scenario';
import { type ImportRequest, type Outcome, previewImport, proposeImport } from '@/domain/import/preview';
import type { Source } from '@/domain/import/table';
import { fieldsOf } from '@/domain/records/descriptions';
import { type Kind, valueAt } from '@/domain/records/types';
import { idsIn } from '@/domain/records/values';
import { atOnce } from '@/domain/steps';
import { wordingFor } from '@/domain/wording/wording';
import { readSource } from '@/lib/spreadsheet/readSource';
import { readText } from '@/lib/spreadsheet/readText';

const wording = wordingFor('en');

export const sourceOf = (bytes: Uint8Array, name = 'file') =>
  readSource({ name, size: bytes.length, read: async () => new Uint8Array(bytes) });

/** The records of a kind, with titles in place of the ids that they link. */
export function readable({ records }: Scenario, kind: Kind) {
  const titleOf = (id: string) => {
    const entry = records.find(id);
    return (
      entry &&
      (entry.kind === 'controls' ? entry.record.ref : wording.title(entry.kind, entry.record, records))
    );
  };
  return records.all(kind).map((record) =>
    Object.fromEntries(
      fieldsOf(kind)
        .filter((field) => !field.internal)
        .map(({ name, type }) => {
          const value = valueAt(record, name);
          if (type === 'links') return [name, idsIn(value).map(titleOf)];
          return [name, type === 'link' ? (idsIn(value).map(titleOf)[0] ?? null) : value];
        }),
    ),
  );
}

/** Imports with the proposed settings, as pressing the button does. */
export function importInto(
  kind: Kind,
  content: string | Source,
  { scenario = new Scenario(), ...choices }: Partial<ImportRequest> & { scenario?: Scenario } = {},
) {
  const source = typeof content === 'string' ? readText('file', content) : content;
  const request = { ...proposeImport(kind, source, scenario.records), ...choices };
  const preview = atOnce(previewImport(request, scenario.context, wording));
  const changes = scenario.write(preview.plan.edits);
  return {
    ...preview,
    scenario,
    changes,
    layout: request.layout,
    records: readable(scenario, kind),
    counts: Object.fromEntries(
      Object.entries(preview.rows).flatMap(([outcome, { length }]) =>
        length > 0 ? [[outcome, length]] : [],
      ),
    ),
    open: preview.questions.filter(({ answer }) => answer === undefined),

    remarks: (outcome: Outcome) =>
      preview.rows[outcome].flatMap(({ line, remarks }) =>
        remarks.length > 0 ? `${line}: ${remarks.join(' ')}` : [],
      ),
  };
}
