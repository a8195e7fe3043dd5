import { type Asset, goals } from '@/domain/assets/asset';
import { openRisks, riskColumns } from '@/domain/frameworks/risks';
import { sortedBy } from '@/domain/lists/sorting';
import { keyAssets } from '@/domain/readiness/rules/risks';
import { refOf } from '@/domain/records/titles';
import { heading, table } from '@/domain/reports/blocks';
import { heatMaps } from '@/domain/reports/definitions/riskRegister';
import { fieldsFor, refsOf } from '@/domain/reports/fromRecords';
import type { Cell } from '@/domain/reports/model';
import type { ReportDefinition } from '@/domain/reports/report';

import { analysisOf } from '../needs';
import { needColumn } from './protectionNeeds';

const texts = 'frameworks.grundschutz';

export const riskAnalysis: ReportDefinition = {
  title: `${texts}.analysis.title`,
  purpose: `${texts}.analysis.purpose`,
  form: 'table',
  clauses: ['8.2'],
  body(source) {
    const { isms } = source;
    const { t } = source.wording;
    const ofAsset = fieldsFor('assets', source).column;
    const { column } = fieldsFor('risks', source);
    const { ref, title, assets, rating, treatment, measures, residual, state } = riskColumns(source);
    const risks = openRisks(isms);
    const analysis = (asset: Asset): Cell =>
      refsOf(analysisOf(asset, isms.records)) || { text: t(`${texts}.analysis.missing`), tone: 'danger' };

    return [
      ...heatMaps(risks, source),
      heading(t(`${texts}.analysis.due`)),
      table(t(`${texts}.targets`), sortedBy(keyAssets.members(isms), refOf), [
        ofAsset('ref', 0),
        ofAsset('name', 3),
        ...goals.map((goal) => needColumn(goal, 0, source)),
        [t('risks.many'), 3, analysis],
      ]),
      heading(t('risks.many')),
      table(t('risks.many'), risks, [
        ref,
        title,
        column('threatId', 'labelled'),
        measures,
        assets,
        rating,
        treatment,
        residual,
        state,
      ]),
    ];
  },
};
