import { sortedBy } from '@/domain/lists/sorting';
import type { Measure } from '@/domain/measures/measure';
import { columnsOfPart, figures, heading, table } from '@/domain/reports/blocks';
import { progressColumns } from '@/domain/reports/definitions/treatmentPlan';
import { fieldsFor, refsOf } from '@/domain/reports/fromRecords';
import type { Cell } from '@/domain/reports/model';
import type { ReportDefinition } from '@/domain/reports/report';
import { isClosed } from '@/domain/risks/state';

import { allRequirements, isGap, measuresFor, type Requirement } from '../requirements';
import { requirementColumns } from './checkResults';

const texts = 'frameworks.grundschutz';

type Step = Requirement & { measure?: Measure };

export const implementationPlan: ReportDefinition = {
  title: `${texts}.plan.title`,
  purpose: `${texts}.plan.purpose`,
  form: 'table',
  clauses: ['8.3'],
  body(source) {
    const { records } = source.isms;
    const { t, label, number } = source.wording;
    const { column } = fieldsFor('measures', source);
    const gaps = allRequirements(records).filter(isGap);
    const steps = gaps.flatMap((gap): Step[] => {
      const measures = measuresFor(gap, records);
      return measures.length > 0 ? measures.map((measure) => ({ ...gap, measure })) : [gap];
    });
    const risksOf = ({ id }: Measure) =>
      records.where('risks', 'measureIds', id).filter((risk) => !isClosed(risk));
    const treatments = records
      .all('measures')
      .filter((each) => each.status !== 'done' && risksOf(each).length > 0);
    const measureOf = ({ measure }: Step): Cell =>
      measure
        ? label('measures', measure, records)
        : { text: t('requirementChecks.lacks.measure'), tone: 'danger' };

    return [
      figures([
        [t(`${texts}.plan.gaps`), number(gaps.length)],
        [t(`${texts}.plan.unplanned`), number(steps.filter(({ measure }) => !measure).length)],
        [t(`${texts}.plan.fromRisks`), number(treatments.length)],
      ]),
      heading(t(`${texts}.plan.gaps`)),
      table(
        t(`${texts}.requirements`),
        sortedBy(steps, ({ measure }) => (measure && measure.status !== 'done' ? measure.due : null)),
        [
          ...requirementColumns(source),
          [t(`${texts}.target`), 3, ({ asset }) => label('assets', asset, records)],
          [t('measures.one'), 8, measureOf],
          ...columnsOfPart((step: Step) => step.measure, progressColumns(source)),
        ],
      ),
      heading(t(`${texts}.plan.fromRisks`)),
      table(
        t('measures.many'),
        sortedBy(treatments, ({ due }) => due),
        [
          column('ref', 0),
          column('title', 4),
          [t('risks.many'), 2, (measure) => refsOf(risksOf(measure))],
          ...progressColumns(source),
        ],
      ),
    ];
  },
};
