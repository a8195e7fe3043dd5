import { differencesOf } from '@/domain/history/differences';
import type { HistoryEntry } from '@/domain/history/entry';
import { comparisonOf } from '@/domain/history/past';
import { nameOf } from '@/domain/organisation/user';

import { momentCell, table } from '../blocks';
import type { ReportDefinition, ReportSource } from '../report';

/** A line for each changed field, after one for the event unless that is a plain change. */
function linesOf(entry: HistoryEntry, { isms, wording }: ReportSource) {
  const { t } = wording;
  const lines = differencesOf(comparisonOf(entry), wording, isms.records).map(
    ({ label, before, after, isList }) => ({
      entry,
      what: label,
      before: isList && before ? `${t('history.sides.removed')}: ${before}` : before,
      after: isList && after ? `${t('history.sides.added')}: ${after}` : after,
    }),
  );
  if (entry.event === 'changed') return lines;
  return [{ entry, what: t(`history.events.${entry.event}`), before: '', after: '' }, ...lines];
}

export const changesReport: ReportDefinition = {
  title: 'reports.changes.title',
  purpose: 'reports.changes.purpose',
  form: 'table',
  clauses: [],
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
        [t('history.sides.before'), 3, (line) => line.before],
        [t('history.sides.after'), 3, (line) => line.after],
        [t('reports.changes.who'), 0, ({ entry }) => nameOf(entry.by, records)],
        [t('users.fields.role'), 'beneath', ({ entry }) => t(`users.roles.${entry.role}`)],
      ]),
    ];
  },
};
