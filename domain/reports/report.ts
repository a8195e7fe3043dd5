import { type Day, dayOf, type Instant } from '@/domain/calendar';
import { present } from '@/domain/collections';
import type { HistoryEntry } from '@/domain/history/entry';
import { filtersInWords } from '@/domain/lists/inWords';
import type { Filters, ListSpec } from '@/domain/lists/list';
import type { Signature } from '@/domain/organisation/signature';
import type { Isms } from '@/domain/records/Records';
import { refOf } from '@/domain/records/titles';
import type { Kind } from '@/domain/records/types';
import type { Wording } from '@/domain/wording/wording';
import type { TextKey } from '@/locales';

import type { Block, Fact, Report } from './model';

export type ReportFormat = 'pdf' | 'xlsx';

export interface ReportApproval extends Pick<Signature, 'signerName' | 'signerRole'> {
  version: number | null;
  approvedAt: Instant | null;
  note: string;
}

/** All that a report may depend on. An approved version prints by passing its frozen records here. */
export interface ReportSource {
  isms: Isms;
  wording: Wording;
  /** Of the definition's list. */
  filters?: Filters;
  /** The audit or review that the report is about. */
  subjectId?: string;
  /** Without one, the report is a draft. */
  approval?: ReportApproval;
  changes?: { since: Day; history: readonly HistoryEntry[] };
}

export interface ReportDefinition {
  title: TextKey;
  purpose: TextKey;
  /** A `table` lies on its side and comes as a spreadsheet too. */
  form: 'table' | 'text';
  /** The list whose filters narrow it. */
  list?: ListSpec<Kind>;
  body(source: ReportSource): readonly (Block | false)[];
}

export const formatsOf = ({ form }: ReportDefinition): ReportFormat[] =>
  form === 'table' ? ['pdf', 'xlsx'] : ['pdf'];

function approvalFacts(approval: ReportApproval | undefined, { t, instant }: Wording): Fact[] {
  if (!approval) return [[t('fields.version'), t('reports.draft')]];
  return present<Fact>([
    [t('fields.version'), String(approval.version)],
    [t('reports.approvedBy'), `${approval.signerName} (${t(`users.roles.${approval.signerRole}`)})`],
    approval.approvedAt !== null && [t('reports.approvedAt'), instant(approval.approvedAt)],
    approval.note !== '' && [t('fields.note'), approval.note],
  ]);
}

export function composeReport(definition: ReportDefinition, source: ReportSource): Report {
  const { isms, wording, approval, filters = {} } = source;
  const { t } = wording;
  const { list } = definition;
  const organisation = isms.records.get('organisation', 'organisation');
  const subject = isms.records.find(source.subjectId);
  const ref = subject ? refOf(subject.record) : '';
  const day = approval?.approvedAt ? dayOf(approval.approvedAt) : isms.today;
  const version = approval && `${t('fields.version')} ${approval.version}`;
  const filter = present([
    ...(list ? filtersInWords({ list, filters }, wording, isms.records) : []),
    source.changes && t('reports.since', { date: wording.date(source.changes.since) }),
  ]).join('\n');

  return {
    language: wording.language,
    organisation: organisation?.name ?? '',
    logo: organisation?.logo[0],
    title: t(definition.title),
    subject: subject && ref ? wording.label(subject.kind, subject.record, isms.records) : '',
    purpose: t(definition.purpose),
    about: present<Fact>([
      [t('reports.asOf'), wording.date(day)],
      ...approvalFacts(approval, wording),
      filter !== '' && [t('reports.filter'), filter],
    ]),
    edition: present([
      version ?? t('reports.draft'),
      wording.date(day),
      filter && t('reports.filtered'),
    ]).join(' · '),
    fileName: present([t(definition.title), ref, version, day]).join(' '),
    landscape: definition.form === 'table',
    blocks: present(definition.body(source)),
  };
}
