import { groupBy } from '@/domain/collections';
import { criteriaOf } from '@/domain/risks/criteria';
import { cellName, riskFlags, riskList } from '@/domain/risks/list';
import { type Risk, riskStates } from '@/domain/risks/risk';
import { isClosed, stateOf } from '@/domain/risks/state';
import type { TextKey } from '@/locales';

import { heading, remark, table } from '../blocks';
import { type Count, counts, fieldsFor, listed } from '../fromRecords';
import type { Block } from '../model';
import type { ReportDefinition, ReportSource } from '../report';
import { riskMatrix } from '../riskMatrix';
import { ratingTag, statusTag } from '../tags';

export function heatMaps(risks: readonly Risk[], { isms, wording }: ReportSource): Block[] {
  const { t, number } = wording;
  const live = risks.filter((risk) => !isClosed(risk));

  function heatMap(title: TextKey, cellOf: (risk: Risk) => string | null) {
    const cells = groupBy(live, cellOf);
    const note = `${t('risks.unrated')}: ${number(cells.get(null)?.length ?? 0)}`;
    const countAt = (likelihood: number, impact: number) => {
      const found = cells.get(cellName(likelihood, impact));
      return found ? number(found.length) : '';
    };
    return riskMatrix({ title: t(title), note }, countAt, wording);
  }

  const matrices = [
    heatMap('risks.firstRating', (risk) => cellName(risk.likelihood, risk.impact)),
    heatMap('risks.residual', (risk) => cellName(risk.resLikelihood, risk.resImpact)),
  ];
  return [
    { type: 'matrices', matrices },
    remark(t('reports.risks.legend', { threshold: criteriaOf(isms.records).acceptThreshold })),
  ];
}

export const riskRegisterReport: ReportDefinition = {
  title: 'reports.risks.title',
  purpose: 'reports.risks.purpose',
  form: 'table',
  list: riskList,
  clauses: ['6.1', '8.2'],
  body(source) {
    const { isms, wording } = source;
    const { records } = isms;
    const { t } = wording;
    const { label, column } = fieldsFor('risks', source);
    const risks = listed(riskList, source);
    const flags = (risk: Risk) => riskFlags(risk, isms).map((flag) => t(`risks.flags.${flag}`));

    return [
      counts(risks, source, [
        ['risks.many'],
        ...riskStates.map((state): Count<Risk> => [
          `risks.states.${state}`,
          (risk) => stateOf(risk, records) === state,
        ]),
      ]),
      ...heatMaps(risks, source),
      heading(t('risks.many')),
      table(t('risks.many'), risks, [
        column('ref', 0),
        [t('risks.one'), 5, (risk) => wording.title('risks', risk, records)],
        column('description', 'sheet'),
        column('assetId', 2),
        column('furtherAssetIds', 'beneath'),
        column('threatId', 8),
        column('vulnerabilityId', 'labelled'),
        column('ownerId', 0),
        column('likelihood', 'sheet'),
        column('impact', 'sheet'),
        [t('risks.firstRating'), 0, (risk) => ratingTag(risk.likelihood, risk.impact, wording)],
        column('treatment', 0),
        column('measureIds', 'sheet'),
        column('resLikelihood', 'sheet'),
        column('resImpact', 'sheet'),
        [t('risks.residual'), 0, (risk) => ratingTag(risk.resLikelihood, risk.resImpact, wording)],
        [label('state'), 0, (risk) => statusTag('risks.states', stateOf(risk, records), wording)],
        [t('list.flag'), 'beneath', (risk) => flags(risk).join('\n')],
        column('closedReason', 'sheet'),
        column('assessedOn', 0),
      ]),
    ];
  },
};
