import type { Asset } from '@/domain/assets/asset';
import { groupBy } from '@/domain/collections';
import { type ColumnOf, columnsOfPart, heading, table } from '@/domain/reports/blocks';
import { type Count, counts, fieldsFor, labelsOf } from '@/domain/reports/fromRecords';
import type { ReportDefinition, ReportSource } from '@/domain/reports/report';

import { allRequirements, lackOf, type Requirement, standings, standingTones } from '../requirements';

const texts = 'frameworks.grundschutz';

export const requirementColumns = ({ wording: { t, field } }: ReportSource): ColumnOf<Requirement>[] => [
  [field('controls', 'ref'), 0, ({ control }) => control.ref],
  [field('requirementChecks', 'controlId'), 4, ({ control }) => control.title],
  [field('assets', 'modules.section'), 'sheet', ({ control }) => control.section],
  [field('controls', 'description'), 'sheet', ({ control }) => control.description],
  [
    field('requirementChecks', 'status'),
    0,
    ({ standing }) => ({ text: t(`requirementChecks.statuses.${standing}`), tone: standingTones[standing] }),
  ],
];

export const checkResults: ReportDefinition = {
  title: `${texts}.check.title`,
  purpose: `${texts}.check.purpose`,
  form: 'table',
  clauses: ['9.1'],
  body(source) {
    const { records } = source.isms;
    const { t, label } = source.wording;
    const { column } = fieldsFor('requirementChecks', source);
    const all = allRequirements(records);
    const byAsset = [...groupBy(all, ({ asset }) => asset)];
    const noteOf = (each: Requirement) =>
      lackOf(each, records) === 'reason' ? t('requirementChecks.lacks.reason') : (each.check?.note ?? '');

    return [
      counts(all, source, [
        [`${texts}.requirements`],
        ...standings.map((standing): Count<Requirement> => [
          `requirementChecks.statuses.${standing}`,
          (each) => each.standing === standing,
        ]),
      ]),
      table(t(`${texts}.targets`), byAsset, [
        [t(`${texts}.target`), 4, ([asset]) => label('assets', asset, records)],
        ...standings.map((standing): ColumnOf<[Asset, Requirement[]]> => [
          t(`requirementChecks.statuses.${standing}`),
          1,
          ([, own]) => own.filter((each) => each.standing === standing).length,
        ]),
      ]),
      ...byAsset.flatMap(([asset, own]) => [
        heading(label('assets', asset, records)),
        table(label('assets', asset, records), own, [
          ...requirementColumns(source),
          [t('requirementChecks.fields.note'), 5, noteOf],
          [
            t('reports.evidence'),
            'labelled',
            ({ id }) => labelsOf('documents', records.where('documents', 'linkedIds', id), source),
          ],
          ...columnsOfPart(
            (each: Requirement) => each.check,
            [column('measureIds', 5), column('checkedOn', 0)],
          ),
        ]),
      ]),
    ];
  },
};
