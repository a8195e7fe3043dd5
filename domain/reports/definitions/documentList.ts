import { approvalStanding, latestApproval } from '@/domain/approvals/standing';
import { dayOf } from '@/domain/calendar';
import type { Document } from '@/domain/documents/document';
import { documentList, isPastReview } from '@/domain/documents/list';

import { columnsOfPart, dayCell, table } from '../blocks';
import { counts, fieldsFor, listed } from '../fromRecords';
import type { ReportDefinition } from '../report';
import { statusTag } from '../tags';

export const documentListReport: ReportDefinition = {
  title: 'reports.documents.title',
  purpose: 'reports.documents.purpose',
  form: 'table',
  list: documentList,
  clauses: ['7.5'],
  body(source) {
    const { wording } = source;
    const { records, today } = source.isms;
    const { t } = wording;
    const { column } = fieldsFor('documents', source);
    const documents = listed(documentList, source);
    const standing = (document: Document) => approvalStanding(document, records);

    return [
      counts(documents, source, [
        ['documents.many'],
        ['approvals.standings.approved', (document) => standing(document) === 'approved'],
        ['approvals.standings.changed', (document) => standing(document) === 'changed'],
        ['documents.reviewStates.overdue', (document) => isPastReview(document, today)],
      ]),
      table(t('documents.many'), documents, [
        column('ref', 0),
        column('title', 3),
        column('attachments', 'beneath'),
        column('address', 'beneath'),
        column('folder', 1),
        column('kind', 1),
        column('classification', 'labelled'),
        column('version', 0),
        column('ownerId', 0),
        [
          t('reports.documents.approval'),
          0,
          (each) => statusTag('approvals.standings', standing(each), wording),
        ],
        ...columnsOfPart(
          (document: Document) => latestApproval(document, records),
          [
            [t('reports.approvedBy'), 'beneath', (approval) => approval.signerName],
            [
              t('reports.approvedAt'),
              'beneath',
              ({ approvedAt }) => dayCell(approvedAt && dayOf(approvedAt)),
            ],
          ],
        ),
        column('reviewDate', 0),
        [
          t('list.flag'),
          'beneath',
          (each) => (isPastReview(each, today) ? t('documents.reviewStates.overdue') : null),
        ],
      ]),
    ];
  },
};
