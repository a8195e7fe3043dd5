import { primariesOf, secondariesOf } from '@/domain/assets/protection';
import { alphabetical, inNumberOrder, sortedBy } from '@/domain/lists/sorting';
import { facts, heading, table } from '@/domain/reports/blocks';
import { fieldsFor, labelsOf } from '@/domain/reports/fromRecords';
import type { ReportDefinition } from '@/domain/reports/report';
import { scopeOf } from '@/domain/scope/scope';

const texts = 'frameworks.grundschutz.structure';

const parts = [
  { kind: 'primary', relation: 'needs', linkedTo: secondariesOf },
  { kind: 'secondary', relation: 'serves', linkedTo: primariesOf },
] as const;

export const structureAnalysis: ReportDefinition = {
  title: `${texts}.title`,
  purpose: `${texts}.purpose`,
  form: 'table',
  clauses: ['4.3'],
  body(source) {
    const { records } = source.isms;
    const { t } = source.wording;
    const { fact } = fieldsFor('scope', source);
    const { column } = fieldsFor('assets', source);
    const assets = sortedBy(inNumberOrder('assets', records), ({ type }) => alphabetical(type) || null);

    return [
      heading(t(`${texts}.domain`)),
      facts((['statement', 'interfaces', 'exclusions'] as const).map((name) => fact(scopeOf(records), name))),
      ...parts.flatMap(({ kind, relation, linkedTo }) => [
        heading(t(`${texts}.${kind}`)),
        table(
          t(`reports.assets.${kind}`),
          assets.filter((asset) => asset.kind === kind),
          [
            column('ref', 0),
            column('name', 4),
            column('description', 'beneath'),
            column('fields', 'beneath'),
            column('type', 1),
            column('ownerId', 0),
            [t(`${texts}.${relation}`), 3, (asset) => labelsOf('assets', linkedTo(asset, records), source)],
          ],
        ),
      ]),
    ];
  },
};
