import { groupBy } from '@/domain/collections';
import type { Control } from '@/domain/controls/control';
import { controlList } from '@/domain/controls/list';
import { tallyControls } from '@/domain/controls/progress';
import type { Records } from '@/domain/records/Records';

import { type ColumnOf, columnsOfPart, figures, heading, table } from '../blocks';
import { fieldsFor, labelsOf, listed, refsOf } from '../fromRecords';
import type { ReportDefinition, ReportSource } from '../report';
import { statusTag } from '../tags';

const measuresOf = (control: Control, records: Records) =>
  records.where('measures', 'controlIds', control.id);

/** The documents linked to a control or to one of its measures. */
export const evidenceOfControl = (control: Control, records: Records) =>
  [control, ...measuresOf(control, records)].flatMap(({ id }) => records.where('documents', 'linkedIds', id));

function totals(controls: readonly Control[], { wording: { t, number } }: ReportSource) {
  const tally = tallyControls(controls);
  return figures([
    [t('controls.many'), number(controls.length)],
    [t('controls.fields.applicable'), number(controls.length - tally.excluded - tally.undecided)],
    [t('controls.statuses.implemented'), number(tally.implemented)],
    [t('controls.statuses.partial'), number(tally.partial)],
    [t('controls.statuses.notStarted'), number(tally.notStarted)],
    [t('controls.standings.excluded'), number(tally.excluded)],
    [t('answers.undecided'), number(tally.undecided)],
  ]);
}

function columns(source: ReportSource): ColumnOf<Control>[] {
  const { records } = source.isms;
  const { t } = source.wording;
  const { column } = fieldsFor('controls', source);
  const risksOf = (control: Control) =>
    measuresOf(control, records).flatMap(({ id }) => records.where('risks', 'measureIds', id));

  return [
    column('ref', 0),
    column('title', 5),
    column('section', 'sheet'),
    column('applicable', 0),
    column('justification', 5),
    ...columnsOfPart(
      (control: Control) => (control.applicable ? control : undefined),
      [
        column('inclusionReasons', 'labelled'),
        [
          t('fields.status'),
          0,
          ({ implStatus }) => statusTag('controls.statuses', implStatus, source.wording),
        ],
      ],
    ),
    [t('measures.many'), 5, (control) => labelsOf('measures', measuresOf(control, records), source)],
    [t('risks.many'), 1, (control) => refsOf(risksOf(control))],
    [
      t('reports.evidence'),
      2,
      (control) => labelsOf('documents', evidenceOfControl(control, records), source),
    ],
  ];
}

export const soaReport: ReportDefinition = {
  title: 'controls.title',
  purpose: 'reports.soa.purpose',
  form: 'table',
  list: controlList,
  approves: 'controls',
  clauses: ['6.1', 'A.5', 'A.6', 'A.7', 'A.8'],
  body(source) {
    const shown = listed(controlList, source);
    const unnamed = source.wording.t('controls.many');
    if (shown.length === 0) return [table(unnamed, shown, columns(source))];
    return [...groupBy(shown, (control) => control.catalogue)].flatMap(([catalogue, controls]) => [
      heading(catalogue || unnamed),
      totals(controls, source),
      table(catalogue || unnamed, controls, columns(source)),
    ]);
  },
};
