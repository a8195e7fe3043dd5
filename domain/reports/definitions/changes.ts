import type { HistoryEntry } from '@/domain/history/entry';
import { nameOf } from '@/domain/organisation/user';
import { fieldsOf } from '@/domain/records/descriptions';
import { valueInWords } from '@/domain/wording/values';

import { momentCell, table } from '../blocks';
import type { ReportDefinition, ReportSource } from '../report';

/** A line for each changed field, or else one for the event. */
function linesOf(entry: HistoryEntry, { isms, wording }: ReportSource) {
  const lines = fieldsOf(entry.kind).flatMap((field) => {
    const values = entry.fields[field.name];
    if (!values) return [];
    const [before = '', after = ''] = values.map((value) =>
      valueInWords(field, value, wording, isms.records),
    );
    return { entry, what: wording.field(entry.kind, field.name), before, after };
  });
  return entry.event === 'changed'
    ? lines
    : [{ entry, what: wording.t(`reports.changes.events.${entry.event}`), before: '', after: '' }, ...lines];
}

export const changesReport: ReportDefinition = {
  title: 'reports.changes.title',
  purpose: 'reports.changes.purpose',
  form: 'table',
  clauses: ['6.3'],
  body(source) {
    if (!source.changes) return [];
    const { t, label } = source.wording;
    const { records } = source.isms;
    const lines = [...source.changes.entries]
      .sort((one, other) => Date.parse(other.at) - Date.parse(one.at))
      .flatMap((entry) => linesOf(entry, source));

    function recordOf({ kind, id }: HistoryEntry) {
      const record = records.stored(kind).get(id);
      return record ? label(kind, record, records) : null;
    }

    return [
      table(t('reports.changes.title'), lines, [
        [t('reports.changes.when'), 0, ({ entry }) => momentCell(entry.at)],
        [t('reports.changes.record'), 3, ({ entry }) => recordOf(entry)],
        [t('fields.kind'), 'beneath', ({ entry }) => t(`${entry.kind}.one`)],
        [t('reports.changes.what'), 1, (line) => line.what],
        [t('reports.changes.before'), 3, (line) => line.before],
        [t('reports.changes.after'), 3, (line) => line.after],
        [t('reports.changes.who'), 0, ({ entry }) => nameOf(entry.by, records)],
        [t('users.fields.role'), 'beneath', ({ entry }) => t(`users.roles.${entry.role}`)],
      ]),
    ];
  },
};
