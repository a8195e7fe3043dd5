import { Tag } from '@/components/ui/Tag';
import type { Tone } from '@/components/ui/tones';
import type { RecordProps } from '@/components/workbench/register';
import { useWording } from '@/context/appearance';
import { type Level, levelOf } from '@/domain/risks/rating';
import type { RiskState } from '@/domain/risks/risk';
import { stateOf } from '@/domain/risks/state';
import { useIsms } from '@/hooks/useIsms';

const levelTones: Record<Level, Tone> = { low: 'success', medium: 'warning', high: 'danger' };

const stateTones: Record<RiskState, Tone> = {
  identified: 'neutral',
  assessed: 'accent',
  inTreatment: 'info',
  accepted: 'success',
  closed: 'neutral',
};

export function ScoreTag({ score }: { score: number | null }) {
  const { t } = useWording();
  if (score === null) return <Tag label={t('risks.unrated')} />;
  const level = levelOf(score);
  return <Tag tone={levelTones[level]} label={`${score} ${t(`risks.levels.${level}`)}`} />;
}

export function RiskStateTag({ record }: RecordProps<'risks'>) {
  const { t } = useWording();
  const state = stateOf(record, useIsms().records);
  return <Tag tone={stateTones[state]} label={t(`risks.states.${state}`)} />;
}
