import { present } from '@/domain/collections';
import { isFilled } from '@/domain/records/values';
import { factsFor, factsOf } from '@/domain/reviews/facts';
import { actionOf, isFinalised, reviewInputNames } from '@/domain/reviews/review';

import { facts, heading, paragraph, subheading, table } from '../blocks';
import { fieldsFor } from '../fromRecords';
import type { ReportDefinition } from '../report';
import { actionsInWords } from './actionLog';

export const reviewMinutes: ReportDefinition = {
  title: 'reports.minutes.title',
  purpose: 'reports.minutes.purpose',
  form: 'text',
  approves: 'reviews',
  clauses: ['5.1', '9.3'],
  body(source) {
    const { isms, wording } = source;
    const { records } = isms;
    const { t } = wording;
    const review = records.get('reviews', source.subjectId);
    if (!review) return [];
    const { label, fact } = fieldsFor('reviews', source);
    const known = factsOf(review, isms);
    const period = present([known.since, review.date]).map(wording.date).join(' – ');
    const attendees = records
      .getMany('users', review.attendees)
      .map((person) => `${person.displayName} (${person.function || t(`users.roles.${person.role}`)})`);
    const decisions = review.decisions.filter((decision) => isFilled(decision.text));

    const inputs = reviewInputNames.flatMap((input, index) => {
      const name = wording.field('reviews', `inputs.${input}`);
      const figures = factsFor(input, known);
      return [
        subheading(`${index + 1}. ${name}`),
        paragraph(review.inputs[input]),
        figures.length > 0 &&
          table(name, figures, [
            [label('facts'), 1, (figure) => t(`reviews.figures.${figure.name}`)],
            [t('reports.minutes.current'), 0, (figure) => figure.current],
            [t('reports.minutes.previous'), 0, (figure) => figure.previous],
          ]),
      ];
    });

    return [
      heading(t('reviews.one')),
      facts([
        fact(review, 'date'),
        [
          t('reports.minutes.period'),
          known.since ? period : t('reports.minutes.firstPeriod', { date: period }),
        ],
        [label('attendees'), attendees.join('\n')],
        isFinalised(review) ? fact(review, 'finalisedAt') : [t('fields.status'), t('reviews.statuses.open')],
        isFinalised(review) && fact(review, 'finalisedBy'),
      ]),
      heading(label('inputs')),
      ...inputs,
      heading(label('decisions')),
      table(label('decisions'), decisions, [
        [t('fields.ref'), 0, (decision) => decisions.indexOf(decision) + 1],
        [wording.field('reviews', 'decisions.text'), 3, (decision) => decision.text],
        [
          t('actions.fields.text'),
          2,
          (decision) => actionsInWords(present([actionOf(decision, review.id, records)]), source),
        ],
      ]),
    ];
  },
};
