import { keysOf } from '@/domain/collections';
import { heading, table } from '@/domain/reports/blocks';
import { fieldsFor, listed } from '@/domain/reports/fromRecords';
import type { ReportDefinition } from '@/domain/reports/report';
import { riskList } from '@/domain/risks/list';

import { riskColumns } from '../risks';

export const scenarioReport: ReportDefinition = {
  title: 'frameworks.iso27005.report.title',
  purpose: 'frameworks.iso27005.report.purpose',
  form: 'table',
  list: riskList,
  clauses: ['6.1', '8.2'],
  body(source) {
    const { column } = fieldsFor('risks', source);
    const { ref, title, assets, rating, state } = riskColumns(source);
    const risks = listed(riskList, source);
    const causes = {
      eventBased: [column('riskSource', 3), column('consequence', 4)],
      assetBased: [
        column('threatId', 5),
        column('vulnerabilityId', 'labelled'),
        column('riskSource', 'labelled'),
        column('consequence', 'labelled'),
      ],
    };

    return keysOf(causes).flatMap((approach) => {
      const name = source.wording.t(`frameworks.iso27005.report.${approach}`);
      const found = risks.filter((risk) => risk.approach === approach);
      return [
        heading(name),
        table(name, found, [
          ref,
          title,
          ...causes[approach],
          assets,
          column('affectedGoals', 2),
          rating,
          state,
        ]),
      ];
    });
  },
};
