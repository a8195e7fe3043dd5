import { present } from '@/domain/collections';
import { filtersInWords } from '@/domain/lists/inWords';
import { sortedBy } from '@/domain/lists/sorting';
import type { Isms } from '@/domain/records/Records';
import type { Acceptance } from '@/domain/risks/acceptance';
import { riskList } from '@/domain/risks/list';
import { acceptancesOf, acceptanceStanding, standingAcceptance } from '@/domain/risks/state';

import { columnsOfPart, table } from '../blocks';
import { type Count, counts, fieldsFor, listed } from '../fromRecords';
import type { ReportDefinition, ReportSource } from '../report';
import { ratingTag, statusTag } from '../tags';

function standingOf(acceptance: Acceptance, isms: Isms) {
  const risk = isms.records.get('risks', acceptance.riskId);
  return risk && standingAcceptance(risk, isms.records) === acceptance
    ? acceptanceStanding(risk, isms)
    : 'none';
}

/** Without a filter, the log keeps the signatures on risks that have since been deleted. */
function signatures(source: ReportSource): readonly Acceptance[] {
  const {
    isms: { records },
    wording,
    filters = {},
  } = source;
  return filtersInWords({ list: riskList, filters }, wording, records).length === 0
    ? records.all('acceptances')
    : listed(riskList, source).flatMap((risk) => acceptancesOf(risk, records));
}

export const acceptanceLog: ReportDefinition = {
  title: 'reports.acceptances.title',
  purpose: 'reports.acceptances.purpose',
  form: 'table',
  list: riskList,
  clauses: ['6.1', '8.3'],
  body(source) {
    const { isms, wording } = source;
    const { t } = wording;
    const { label, column } = fieldsFor('acceptances', source);
    const signed = sortedBy(signatures(source), (acceptance) => acceptance.acceptedAt, true);
    const riskOf = ({ riskId }: Acceptance) => isms.records.stored('risks').get(riskId ?? '');
    const notes = (acceptance: Acceptance) =>
      present([
        acceptance.residualScore > acceptance.threshold && t('reports.acceptances.above'),
        riskOf(acceptance)?.deleted && t('reports.acceptances.riskDeleted'),
        acceptance.recordedBeforeMove && label('recordedBeforeMove'),
      ]);

    return [
      counts(signed, source, [
        ['acceptances.many'],
        ...(['valid', 'renew', 'none'] as const).map((standing): Count<Acceptance> => [
          `acceptances.standing.${standing}`,
          (acceptance) => standingOf(acceptance, isms) === standing,
        ]),
      ]),
      table(t('acceptances.many'), signed, [
        ...columnsOfPart(riskOf, [[t('fields.ref'), 0, (risk) => risk.ref]]),
        [t('risks.one'), 3, (acceptance) => acceptance.riskTitle],
        [t('fields.note'), 'beneath', (acceptance) => notes(acceptance).join('\n')],
        [
          t('risks.firstRating'),
          0,
          ({ assessment }) => ratingTag(assessment.likelihood, assessment.impact, wording),
        ],
        [
          t('risks.residual'),
          0,
          ({ assessment }) => ratingTag(assessment.resLikelihood, assessment.resImpact, wording),
        ],
        [t('reports.acceptances.threshold'), 0, (acceptance) => acceptance.threshold],
        column('justification', 4),
        column('signerName', 0),
        column('signerRole', 'beneath'),
        column('acceptedAt', 0),
        column('validUntil', 0),
        [t('fields.status'), 0, (each) => statusTag('acceptances.standing', standingOf(each, isms), wording)],
      ]),
    ];
  },
};
