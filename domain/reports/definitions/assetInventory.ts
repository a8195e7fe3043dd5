import { type Asset, type Goal, goals } from '@/domain/assets/asset';
import { assetList } from '@/domain/assets/list';
import { isOrphaned, needOf, primariesOf } from '@/domain/assets/protection';
import { groupBy } from '@/domain/collections';

import { type ColumnOf, remark, table } from '../blocks';
import { counts, fieldsFor, labelsOf, listed } from '../fromRecords';
import type { ReportDefinition, ReportSource } from '../report';

/** Such as "C, I: inherited from AS-001 Customer data", with a line for each different origin. */
function origins(asset: Asset, { isms: { records }, wording: { t, label, option } }: ReportSource): string {
  function originOf(goal: Goal) {
    const need = needOf(asset, goal, records);
    return t(`reports.assets.origins.${need.origin}`, {
      from: need.origin === 'inherited' ? label('assets', need.from, records) : '',
      reason: option('assets.overrideReasons', asset[`${goal}OverrideReason`] ?? 'other'),
    });
  }
  return [...groupBy(goals, originOf)]
    .map(([origin, alike]) => `${alike.join(', ').toUpperCase()}: ${origin}`)
    .join('\n');
}

export const assetInventory: ReportDefinition = {
  title: 'reports.assets.title',
  purpose: 'reports.assets.purpose',
  form: 'table',
  list: assetList,
  clauses: ['6.1', 'A.5'],
  body(source) {
    const { records } = source.isms;
    const { t } = source.wording;
    const { label, column } = fieldsFor('assets', source);
    const assets = listed(assetList, source);
    const need = (goal: Goal): ColumnOf<Asset> => [
      goal.toUpperCase(),
      0,
      (asset) => needOf(asset, goal, records).value,
    ];

    return [
      counts(assets, source, [
        ['assets.many'],
        ['reports.assets.primary', (asset) => asset.kind === 'primary'],
        ['reports.assets.secondary', (asset) => asset.kind === 'secondary'],
        ['assets.flags.orphaned', (asset) => isOrphaned(asset, records)],
      ]),
      remark(t('reports.assets.legend')),
      table(t('assets.many'), assets, [
        column('ref', 0),
        column('name', 4),
        column('description', 'beneath'),
        column('kind', 0),
        column('type', 'beneath'),
        column('ownerId', 0),
        [label('primaryIds'), 3, (asset) => labelsOf('assets', primariesOf(asset, records), source)],
        ...goals.map(need),
        [t('reports.assets.origin'), 4, (asset) => origins(asset, source)],
        column('rationale', 'beneath'),
      ]),
    ];
  },
};
