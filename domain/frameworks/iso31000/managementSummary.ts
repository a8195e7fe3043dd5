import { groupBy } from '@/domain/collections';
import type { HistoryEntry } from '@/domain/history/entry';
import { comparisonOf } from '@/domain/history/past';
import { heading, remark, table } from '@/domain/reports/blocks';
import { type Count, counts, fieldsFor } from '@/domain/reports/fromRecords';
import type { ReportDefinition } from '@/domain/reports/report';
import { criteriaOf } from '@/domain/risks/criteria';
import { levelOf, levels, scoreOf } from '@/domain/risks/rating';
import type { Risk } from '@/domain/risks/risk';
import { isAccepted } from '@/domain/risks/state';
import type { Wording } from '@/domain/wording/wording';

import { openRisks, riskColumns } from '../risks';
import { lossBandOf } from './lossBands';

const texts = 'frameworks.iso31000.report';

/** Against the earliest score that unwinding the history comes upon. */
function movementOf(risk: Risk, history: readonly HistoryEntry[], { t }: Wording): string {
  const now = scoreOf(risk) ?? 0;
  let [past, score] = [risk, now];
  for (const entry of [...history].sort((one, other) => Date.parse(other.at) - Date.parse(one.at))) {
    past = { ...past, ...comparisonOf(entry).before };
    score = scoreOf(past) ?? score;
  }
  if (score !== now) return t(`${texts}.movements.${score < now ? 'rose' : 'fell'}`, { score });
  return t(`${texts}.movements.${history.some(({ event }) => event === 'created') ? 'new' : 'same'}`);
}

export const managementSummary: ReportDefinition = {
  title: `${texts}.title`,
  purpose: `${texts}.purpose`,
  form: 'text',
  looksBack: true,
  clauses: ['9.3'],
  body(source) {
    const { isms, wording, changes } = source;
    const { t } = wording;
    const { column } = fieldsFor('risks', source);
    const { ref, title, rating, residual } = riskColumns(source);
    const risks = openRisks(isms);
    const highest = risks.filter((risk) => scoreOf(risk) !== null).slice(0, 10);
    const histories = groupBy(changes?.entries ?? [], (entry) => entry.id);
    const levelOfRisk = (risk: Risk) => {
      const score = scoreOf(risk);
      return score && levelOf(score);
    };

    return [
      counts(risks, source, [
        [`${texts}.open`],
        ...levels.map((level): Count<Risk> => [
          `risks.levels.${level}`,
          (risk) => levelOfRisk(risk) === level,
        ]),
        ['risks.unrated', (risk) => scoreOf(risk) === null],
        ['risks.states.accepted', (risk) => isAccepted(risk, isms.records)],
      ]),
      heading(t(`${texts}.highest`)),
      remark(changes ? t(`${texts}.legend`, { date: wording.date(changes.since) }) : t(`${texts}.noHistory`)),
      table(t(`${texts}.highest`), highest, [
        ref,
        title,
        column('objectiveId', 'labelled'),
        [
          t(`${texts}.loss`),
          'labelled',
          (risk) => lossBandOf(risk.impact, criteriaOf(isms.records), wording),
        ],
        rating,
        [
          t(`${texts}.movement`),
          0,
          (risk) => (changes ? movementOf(risk, histories.get(risk.id) ?? [], wording) : null),
        ],
        residual,
      ]),
    ];
  },
};
