import { type Asset, type Goal, goals } from '@/domain/assets/asset';
import { highestNeed, needOf } from '@/domain/assets/protection';
import { present } from '@/domain/collections';
import { inNumberOrder } from '@/domain/lists/sorting';
import { type ColumnOf, remark, table } from '@/domain/reports/blocks';
import { type Count, counts, fieldsFor } from '@/domain/reports/fromRecords';
import type { Column } from '@/domain/reports/model';
import type { ReportDefinition, ReportSource } from '@/domain/reports/report';

import { categories, categoryOf, lacksRationale, rationaleOf } from '../needs';

const texts = 'frameworks.grundschutz';
const tones = { normal: 'neutral', high: 'warning', veryHigh: 'danger' } as const;

export const needColumn = (
  goal: Goal,
  place: Column['place'],
  { isms, wording: { t } }: ReportSource,
): ColumnOf<Asset> => [
  t(`assets.fields.${goal}`),
  place,
  (asset) => {
    const category = categoryOf(needOf(asset, goal, isms.records).value);
    return { text: t(`${texts}.categories.${category}`), tone: tones[category] };
  },
];

function reasonFor(asset: Asset, goal: Goal, { isms: { records }, wording }: ReportSource): string {
  const { t, label, option } = wording;
  const need = needOf(asset, goal, records);
  return present([
    need.origin === 'inherited' &&
      t(`${texts}.needs.inherited`, { from: label('assets', need.from, records) }),
    need.origin === 'override' && option('assets.overrideReasons', asset[`${goal}OverrideReason`] ?? 'other'),
    lacksRationale(asset, goal, records) ? t(`${texts}.needs.missing`) : rationaleOf(asset, goal),
  ]).join('\n');
}

export const protectionNeeds: ReportDefinition = {
  title: `${texts}.needs.title`,
  purpose: `${texts}.needs.purpose`,
  form: 'table',
  clauses: ['6.1'],
  body(source) {
    const { records } = source.isms;
    const { t } = source.wording;
    const { label, column } = fieldsFor('assets', source);
    const assets = inNumberOrder('assets', records);

    return [
      counts(assets, source, [
        [`${texts}.targets`],
        ...categories.map((category): Count<Asset> => [
          `${texts}.categories.${category}`,
          (asset) => categoryOf(highestNeed(asset, records)) === category,
        ]),
      ]),
      remark(t(`${texts}.needs.legend`)),
      table(t(`${texts}.targets`), assets, [
        column('ref', 0),
        column('name', 2),
        column('type', 'beneath'),
        ...goals.flatMap((goal): ColumnOf<Asset>[] => [
          needColumn(goal, 3, source),
          [label(`${goal}Rationale`), 'beneath', (asset) => reasonFor(asset, goal, source)],
        ]),
      ]),
    ];
  },
};
