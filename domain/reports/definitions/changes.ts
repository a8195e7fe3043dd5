import { differencesOf } from '@/domain/history/differences';
import type { HistoryEntry } from '@/domain/history/entry';
import { comparisonOf } from '@/domain/history/past';
import { measurementInWords } from '@/domain/objectives/inWords';
import { nameOf } from '@/domain/organisation/user';
import { type Entry, entryOf } from '@/domain/records/types';

import { momentCell, table } from '../blocks';
import type { ReportDefinition, ReportSource } from '../report';

interface Line {
  entry: HistoryEntry;
  record: string;
  what: string;
  before: string;
  after: string;
}

/** A signature, a measurement or a version says what it holds, under the name of the record that it belongs to. */
function contentOf({ kind, record }: Entry, { isms: { records }, wording }: ReportSource): Partial<Line> {
  const { t } = wording;
  const under = (id: string | null) => {
    const parent = records.findStored(id);
    return parent && { record: wording.label(parent.kind, parent.record, records) };
  };
  switch (kind) {
    case 'approvals':
      return {
        record: t(`approvals.subjects.${record.subjectKind}`),
        ...under(record.subjectId),
        what: t('history.approved', { version: record.version ?? '' }),
        after: record.note,
      };
    case 'acceptances':
      return {
        ...under(record.riskId),
        what: t('history.accepted', { score: record.residualScore }),
        after: record.justification,
      };
    case 'measurements': {
      const objective = records.stored('objectives').get(record.objectiveId ?? '');
      return {
        ...under(record.objectiveId),
        after: objective ? measurementInWords(record, objective, wording) : '',
      };
    }
    case 'scopeVersions':
      return { ...under('scope'), after: `${t('fields.version')} ${record.version ?? ''}` };
    default:
      return {};
  }
}

/** A line for each changed field, after one for the event unless that is a plain change. */
function linesOf(entry: HistoryEntry, source: ReportSource): Line[] {
  const { wording } = source;
  const { records } = source.isms;
  const { t } = wording;
  const stored = records.stored(entry.kind).get(entry.id);
  const record = stored ? wording.label(entry.kind, stored, records) : '';
  const lines = differencesOf(comparisonOf(entry), wording, records).map(
    ({ label, before, after, isList }) => ({
      entry,
      record,
      what: label,
      before: isList && before ? `${t('history.sides.removed')}: ${before}` : before,
      after: isList && after ? `${t('history.sides.added')}: ${after}` : after,
    }),
  );
  if (entry.event === 'changed') return lines;
  const content = entry.event === 'created' && stored && contentOf(entryOf(entry.kind, stored), source);
  return [
    { entry, record, what: t(`history.events.${entry.event}`), before: '', after: '', ...content },
    ...lines,
  ];
}

export const changesReport: ReportDefinition = {
  title: 'reports.changes.title',
  purpose: 'reports.changes.purpose',
  form: 'table',
  clauses: [],
  body(source) {
    if (!source.changes) return [];
    const { t } = source.wording;
    const { records } = source.isms;
    const lines = [...source.changes.entries]
      .sort((one, other) => Date.parse(other.at) - Date.parse(one.at))
      .flatMap((entry) => linesOf(entry, source));

    return [
      table(t('reports.changes.title'), lines, [
        [t('reports.changes.when'), 0, ({ entry }) => momentCell(entry.at)],
        [t('reports.changes.record'), 3, (line) => line.record],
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
