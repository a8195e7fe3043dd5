import { type Asset, goals } from '@/domain/assets/asset';
import { assetList } from '@/domain/assets/list';
import { needOf } from '@/domain/assets/protection';
import { alphabetical, sortedBy } from '@/domain/lists/sorting';
import { type ColumnOf, remark, table } from '@/domain/reports/blocks';
import { counts, fieldsFor, listed, refsOf } from '@/domain/reports/fromRecords';
import type { ReportDefinition } from '@/domain/reports/report';

import { openRisksOf } from '../risks';

const texts = 'frameworks.iso27019';

export const otInventory: ReportDefinition = {
  title: `${texts}.report.title`,
  purpose: `${texts}.report.purpose`,
  form: 'table',
  list: assetList,
  clauses: ['A.5'],
  body(source) {
    const { records } = source.isms;
    const { t } = source.wording;
    const { column } = fieldsFor('assets', source);
    const assets = sortedBy(
      listed(assetList, source).filter((asset) => asset.technology === 'ot' || asset.neededForOperation),
      ({ division, zone }) => alphabetical(`${division} ${zone}`),
    );

    return [
      counts(assets, source, [
        ['assets.many'],
        [`${texts}.technologies.ot`, (asset) => asset.technology === 'ot'],
        [`${texts}.fields.neededForOperation`, (asset) => asset.neededForOperation],
        [`${texts}.fields.remoteMaintenance`, (asset) => asset.remoteMaintenance],
      ]),
      remark(t('reports.assets.legend')),
      table(t(`${texts}.report.title`), assets, [
        column('ref', 0),
        column('name', 4),
        column('type', 'beneath'),
        column('division', 2),
        column('zone', 2),
        column('technology', 1),
        column('neededForOperation', 1),
        column('remoteMaintenance', 0),
        column('ownerId', 0),
        ...goals.map((goal): ColumnOf<Asset> => [
          goal.toUpperCase(),
          0,
          (asset) => needOf(asset, goal, records).value,
        ]),
        [t('risks.many'), 2, (asset) => refsOf(openRisksOf(asset, records))],
      ]),
    ];
  },
};
