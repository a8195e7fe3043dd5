import { progressInWords, targetInWords, withUnit } from '@/domain/objectives/inWords';
import { objectiveList } from '@/domain/objectives/list';
import type { Objective } from '@/domain/objectives/objective';
import { latestMeasurement, progressOf, progressStates, trendOf } from '@/domain/objectives/progress';

import { dayCell, table } from '../blocks';
import { type Count, counts, fieldsFor, listed } from '../fromRecords';
import type { ReportDefinition } from '../report';
import { statusTag } from '../tags';

export const objectivesReport: ReportDefinition = {
  title: 'reports.objectives.title',
  purpose: 'reports.objectives.purpose',
  form: 'table',
  list: objectiveList,
  clauses: ['6.2', '9.1'],
  body(source) {
    const { wording } = source;
    const { records } = source.isms;
    const { t } = wording;
    const { label, column } = fieldsFor('objectives', source);
    const objectives = listed(objectiveList, source);
    const latest = (objective: Objective) =>
      latestMeasurement(objective, records) ?? { value: null, date: null };

    const amount = (value: number | null, objective: Objective) => ({
      value,
      text: withUnit(value, objective, wording),
    });

    function progressTag(objective: Objective) {
      const progress = progressOf(objective, records);
      return {
        ...statusTag('objectives.states', progress.state, wording),
        text: progressInWords(progress, wording),
      };
    }

    function trend(objective: Objective) {
      const found = trendOf(objective, records);
      return found && t(`objectives.trends.${found}`);
    }

    return [
      counts(objectives, source, [
        ['objectives.many'],
        ...progressStates.map((state): Count<Objective> => [
          `objectives.states.${state}`,
          (each) => progressOf(each, records).state === state,
        ]),
      ]),
      table(t('objectives.many'), objectives, [
        column('ref', 0),
        column('text', 5),
        column('plan', 'labelled'),
        column('metric', 2),
        column('unit', 'sheet'),
        [label('baseline'), 'labelled', (objective) => amount(objective.baseline, objective)],
        column('direction', 'sheet'),
        [label('target'), 0, (each) => ({ value: each.target, text: targetInWords(each, wording) })],
        [t('reports.objectives.latest'), 0, (objective) => amount(latest(objective).value, objective)],
        [t('reports.objectives.measuredOn'), 'beneath', (objective) => dayCell(latest(objective).date)],
        [t('objectives.progress'), 0, progressTag],
        [t('reports.objectives.trend'), 0, trend],
        column('ownerId', 0),
        column('due', 0),
      ]),
    ];
  },
};
