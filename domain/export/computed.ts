import { isActionOverdue } from '@/domain/actions/action';
import { goals } from '@/domain/assets/asset';
import { needOf } from '@/domain/assets/protection';
import { isMeasureOverdue } from '@/domain/measures/measure';
import type { Isms } from '@/domain/records/Records';
import type { Kind, RecordOf } from '@/domain/records/types';
import { levelOf, residualScoreOf, scoreOf } from '@/domain/risks/rating';
import { stateOf } from '@/domain/risks/state';
import { answerOf } from '@/domain/wording/values';
import type { Wording } from '@/domain/wording/wording';

import type { Cell } from './sheet';

export interface Column<K extends Kind> {
  label: string;
  cell(record: RecordOf<K>): Cell;
}

/** What the screens show and no field stores. An import works these out anew. */
export function computedColumns<K extends Kind>(
  kind: K,
  { records, today }: Isms,
  { t, field }: Wording,
): Column<K>[] {
  const level = (score: number | null) => (score === null ? null : t(`risks.levels.${levelOf(score)}`));
  const yesOrNo = (value: boolean) => t(`answers.${answerOf(value)}`);
  const overdue = t('measures.statuses.overdue');

  const columns: { [Each in Kind]?: Column<Each>[] } = {
    risks: [
      { label: t('risks.score'), cell: scoreOf },
      { label: t('risks.level'), cell: (risk) => level(scoreOf(risk)) },
      { label: t('exporting.residualScore'), cell: residualScoreOf },
      { label: t('risks.residualLevel'), cell: (risk) => level(residualScoreOf(risk)) },
      { label: t('risks.fields.state'), cell: (risk) => t(`risks.states.${stateOf(risk, records)}`) },
    ],
    assets: goals.map((goal) => ({
      label: t('exporting.withInheritance', { goal: field('assets', goal) }),
      cell: (asset) => needOf(asset, goal, records).value,
    })),
    measures: [{ label: overdue, cell: (measure) => yesOrNo(isMeasureOverdue(measure, today)) }],
    actions: [{ label: overdue, cell: (action) => yesOrNo(isActionOverdue(action, today)) }],
  };
  return columns[kind] ?? [];
}
