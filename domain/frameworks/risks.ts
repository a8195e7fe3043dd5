import type { Asset } from '@/domain/assets/asset';
import { unique } from '@/domain/collections';
import { selection } from '@/domain/lists/list';
import { select } from '@/domain/lists/select';
import type { Isms, Records } from '@/domain/records/Records';
import type { ColumnOf } from '@/domain/reports/blocks';
import { fieldsFor, labelsOf, refsOf } from '@/domain/reports/fromRecords';
import type { ReportSource } from '@/domain/reports/report';
import { ratingTag, statusTag } from '@/domain/reports/tags';
import { riskList } from '@/domain/risks/list';
import type { Risk } from '@/domain/risks/risk';
import { isClosed, stateOf } from '@/domain/risks/state';

/** Highest first. */
export const openRisks = (isms: Isms) => select(selection(riskList, { open: 'yes', sort: 'score' }), isms);

export const assetsOf = (risk: Risk, records: Records): Asset[] =>
  records.getMany('assets', unique([risk.assetId, ...risk.furtherAssetIds]));

export const openRisksOf = ({ id }: Asset, records: Records): Risk[] =>
  unique([...records.where('risks', 'assetId', id), ...records.where('risks', 'furtherAssetIds', id)]).filter(
    (risk) => !isClosed(risk),
  );

/** The columns from which the frameworks' reports put their tables of risks together. */
export function riskColumns(source: ReportSource) {
  const { wording } = source;
  const { records } = source.isms;
  const { t } = wording;
  const { label, column } = fieldsFor('risks', source);
  return {
    ref: column('ref', 0),
    title: [t('risks.one'), 4, (risk) => wording.title('risks', risk, records)],
    assets: [t('assets.many'), 3, (risk) => labelsOf('assets', assetsOf(risk, records), source)],
    rating: [t('risks.firstRating'), 0, (risk) => ratingTag(risk.likelihood, risk.impact, wording)],
    treatment: column('treatment', 0),
    measures: [
      label('measureIds'),
      'labelled',
      (risk) => refsOf(records.getMany('measures', risk.measureIds)),
    ],
    residual: [t('risks.residual'), 0, (risk) => ratingTag(risk.resLikelihood, risk.resImpact, wording)],
    state: [label('state'), 0, (risk) => statusTag('risks.states', stateOf(risk, records), wording)],
  } satisfies Record<string, ColumnOf<Risk>>;
}
