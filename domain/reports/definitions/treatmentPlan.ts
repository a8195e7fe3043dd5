import { unique } from '@/domain/collections';
import { measureList } from '@/domain/measures/list';
import { type Measure, measureStatus, measureStatuses } from '@/domain/measures/measure';
import { riskList } from '@/domain/risks/list';
import type { Risk } from '@/domain/risks/risk';
import { isClosed } from '@/domain/risks/state';

import { type ColumnOf, columnsOfPart, remark, table } from '../blocks';
import { type Count, counts, fieldsFor, labelsOf, listed, refsOf } from '../fromRecords';
import type { ReportDefinition, ReportSource } from '../report';
import { ratingTag, statusTag } from '../tags';

interface Step {
  risk: Risk;
  measure?: Measure;
}

const measureCounts = (measures: readonly Measure[], source: ReportSource) =>
  counts(measures, source, [
    ['measures.many'],
    ...[...measureStatuses, 'overdue' as const].map((status): Count<Measure> => [
      `measures.statuses.${status}`,
      (measure) => measureStatus(measure, source.isms.today) === status,
    ]),
  ]);

const controlsColumn = ({ isms, wording }: ReportSource): ColumnOf<Measure> => [
  wording.field('measures', 'controlIds'),
  1,
  (measure) => refsOf(isms.records.getMany('controls', measure.controlIds)),
];

export function progressColumns(source: ReportSource): ColumnOf<Measure>[] {
  const { isms, wording } = source;
  const { label, column } = fieldsFor('measures', source);
  return [
    column('responsibleId', 0),
    column('due', 0),
    [
      label('status'),
      0,
      (measure) => statusTag('measures.statuses', measureStatus(measure, isms.today), wording),
    ],
    column('completedOn', 'beneath'),
  ];
}

export const treatmentPlan: ReportDefinition = {
  title: 'reports.treatment.title',
  purpose: 'reports.treatment.purpose',
  form: 'table',
  list: riskList,
  clauses: ['6.1', '8.3'],
  body(source) {
    const { wording } = source;
    const { records } = source.isms;
    const { t } = wording;
    const { column } = fieldsFor('risks', source);
    const steps = listed(riskList, source)
      .filter((risk) => !isClosed(risk))
      .flatMap((risk): Step[] => {
        const measures = records.getMany('measures', risk.measureIds);
        return measures.length > 0 ? measures.map((measure) => ({ risk, measure })) : [{ risk }];
      });

    const ofRisk = columnsOfPart(
      (step: Step) => step.risk,
      [
        column('ref', 0),
        [t('risks.one'), 4, (risk) => wording.title('risks', risk, records)],
        [t('risks.firstRating'), 0, (risk) => ratingTag(risk.likelihood, risk.impact, wording)],
        column('treatment', 0),
      ],
    );
    const ofMeasure = columnsOfPart(
      (step: Step) => step.measure,
      [
        [t('measures.one'), 4, (measure) => wording.label('measures', measure, records)],
        controlsColumn(source),
        ...progressColumns(source),
      ],
    );

    return [
      measureCounts(unique(steps.flatMap((step) => step.measure ?? [])), source),
      remark(t('reports.treatment.legend')),
      {
        ...table(t('reports.treatment.title'), steps, [...ofRisk, ...ofMeasure]),
        groupColumns: ofRisk.length,
      },
    ];
  },
};

/** The same work seen from the measures, so that those without a risk appear too. */
export const measurePlan: ReportDefinition = {
  title: 'reports.measures.title',
  purpose: 'reports.measures.purpose',
  form: 'table',
  list: measureList,
  clauses: ['8.1', '8.3'],
  body(source) {
    const { t } = source.wording;
    const { column } = fieldsFor('measures', source);
    const measures = listed(measureList, source);
    const risksOf = ({ id }: Measure) => source.isms.records.where('risks', 'measureIds', id);
    return [
      measureCounts(measures, source),
      table(t('measures.many'), measures, [
        column('ref', 0),
        column('title', 4),
        column('recurrence', 'labelled'),
        [t('risks.many'), 4, (measure) => labelsOf('risks', risksOf(measure), source)],
        controlsColumn(source),
        ...progressColumns(source),
      ]),
    ];
  },
};
