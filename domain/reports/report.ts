import type { Approval, SubjectKind } from '@/domain/approvals/approval';
import { stillMatches } from '@/domain/approvals/standing';
import type { Clause } from '@/domain/audits/clauses';
import { type Day, dayOf } from '@/domain/calendar';
import { present } from '@/domain/collections';
import type { HistoryEntry } from '@/domain/history/entry';
import { filtersInWords } from '@/domain/lists/inWords';
import type { Filters, ListSpec } from '@/domain/lists/list';
import type { Isms } from '@/domain/records/Records';
import { refOf } from '@/domain/records/titles';
import type { Kind } from '@/domain/records/types';
import type { Wording } from '@/domain/wording/wording';
import type { TextKey } from '@/locales';

import { lastApprovalOf } from './approved';
import type { Block, Fact, Report } from './model';

export type ReportFormat = 'pdf' | 'xlsx';

/** The history from the start of a day on. */
export interface Changes {
  since: Day;
  entries: readonly HistoryEntry[];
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
  approval?: Approval;
  changes?: Changes;
}

export interface ReportDefinition {
  title: TextKey;
  purpose: TextKey;
  /** A `table` lies on its side and comes as a spreadsheet too. */
  form: 'table' | 'text';
  /** The list whose filters narrow it. */
  list?: ListSpec<Kind>;
  /** What is approved when this report is. An audit or a review has a report of its own. */
  approves?: SubjectKind;
  /** Is given the review interval's `changes`, if they can be read. */
  looksBack?: boolean;
  /** Where the audit pack's index lists it. */
  clauses: readonly Clause[];
  body(source: ReportSource): readonly (Block | false)[];
}

export const formatsOf = ({ form }: ReportDefinition): ReportFormat[] =>
  form === 'table' ? ['pdf', 'xlsx'] : ['pdf'];

function whyDraft(definition: ReportDefinition, { isms, wording: { t }, subjectId }: ReportSource): string {
  if (!definition.approves) return t('reports.drafts.extract');
  const last = lastApprovalOf(definition, isms.records, subjectId);
  if (!last) return t('reports.drafts.unapproved');
  const reason = stillMatches(last, isms.records) ? 'unreadable' : 'changed';
  return t(`reports.drafts.${reason}`, { version: last.version ?? '' });
}

function approvalFacts(definition: ReportDefinition, source: ReportSource): Fact[] {
  const { approval } = source;
  const { t, instant } = source.wording;
  if (!approval)
    return [
      [t('fields.version'), t('reports.draft')],
      [t('fields.status'), whyDraft(definition, source)],
    ];
  return present<Fact>([
    [t('fields.version'), String(approval.version)],
    [t('reports.approvedBy'), `${approval.signerName}, ${t(`users.roles.${approval.signerRole}`)}`],
    approval.approvedAt !== null && [t('reports.approvedAt'), instant(approval.approvedAt)],
    approval.note !== '' && [t('fields.note'), approval.note],
  ]);
}

function identityOf({ isms, wording, subjectId, approval }: ReportSource) {
  const subject = isms.records.find(subjectId);
  const ref = subject && refOf(subject.record);
  return {
    ref,
    subject: subject && ref ? wording.label(subject.kind, subject.record, isms.records) : '',
    version: approval && `${wording.t('fields.version')} ${approval.version}`,
    day: approval?.approvedAt ? dayOf(approval.approvedAt) : isms.today,
  };
}

export function fileNameOf({ title }: ReportDefinition, format: ReportFormat, source: ReportSource): string {
  const { ref, version, day } = identityOf(source);
  return `${present([source.wording.t(title), ref, version, day]).join(' ')}.${format}`;
}

export function composeReport(definition: ReportDefinition, source: ReportSource): Report {
  const { isms, wording, filters = {} } = source;
  const { t } = wording;
  const { list } = definition;
  const organisation = isms.records.get('organisation', 'organisation');
  const { subject, version, day } = identityOf(source);
  const filter = present([
    ...(list ? filtersInWords({ list, filters }, wording, isms.records) : []),
    !definition.looksBack &&
      source.changes &&
      t('reports.since', { date: wording.date(source.changes.since) }),
  ]).join('\n');

  return {
    language: wording.language,
    organisation: organisation?.name ?? '',
    logo: organisation?.logo[0],
    title: t(definition.title),
    subject,
    purpose: t(definition.purpose),
    about: present<Fact>([
      [t('reports.asOf'), wording.date(day)],
      ...approvalFacts(definition, source),
      filter !== '' && [t('reports.filter'), filter],
    ]),
    edition: present([
      version ?? t('reports.draft'),
      wording.date(day),
      filter && t('reports.filtered'),
    ]).join(' · '),
    landscape: definition.form === 'table',
    blocks: present(definition.body(source)),
  };
}
