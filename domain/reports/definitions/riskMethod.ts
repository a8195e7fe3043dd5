import { frameworkFacts } from '@/domain/frameworks/printed';
import { criteriaOf } from '@/domain/risks/criteria';
import { levelOf, levels, ratingSteps } from '@/domain/risks/rating';
import { stepMeaning } from '@/domain/wording/values';

import { facts, heading, paragraph, table } from '../blocks';
import type { ReportDefinition } from '../report';
import { riskMatrix } from '../riskMatrix';

const scores = ratingSteps.flatMap((likelihood) => ratingSteps.map((impact) => likelihood * impact));

export const riskMethodReport: ReportDefinition = {
  title: 'reports.method.title',
  purpose: 'reports.method.purpose',
  form: 'text',
  approves: 'criteria',
  clauses: ['6.1'],
  body(source) {
    const { wording } = source;
    const { records } = source.isms;
    const { t } = wording;
    const { acceptThreshold: threshold, reviewMonths } = criteriaOf(records);
    const ranges = [...levels].reverse().map((level) => {
      const within = scores.filter((score) => levelOf(score) === level);
      return `${t(`risks.levels.${level}`)}: ${Math.min(...within)}–${Math.max(...within)}`;
    });
    const caption = { title: t('risks.score'), note: ranges.join(' · ') };

    return [
      ...(['likelihood', 'impact'] as const).flatMap((scale) => [
        heading(t(`criteria.fields.${scale}`)),
        table(t(`criteria.fields.${scale}`), ratingSteps, [
          [t('reports.method.step'), 0, (step) => step],
          [t('fields.name'), 1, (step) => stepMeaning(scale, step, wording, criteriaOf(records)).label],
          [
            t('reports.method.meaning'),
            5,
            (step) => stepMeaning(scale, step, wording, criteriaOf(records)).definition,
          ],
        ]),
      ]),
      ...frameworkFacts('criteria', criteriaOf(records), source),
      heading(t('reports.method.levels')),
      paragraph(t('reports.method.scoring')),
      { type: 'matrices', matrices: [riskMatrix(caption, (one, other) => String(one * other), wording)] },
      heading(t('acceptances.one')),
      facts([
        [t('criteria.fields.acceptThreshold'), String(threshold)],
        [t('reports.method.within', { threshold }), t('reports.method.signersWithin')],
        [t('reports.method.above', { threshold }), t('reports.method.signersAbove')],
        [t('reports.method.interval'), t('reports.method.months', { count: reviewMonths })],
      ]),
      paragraph(t('reports.method.validity')),
    ];
  },
};
