import { Tag } from '@/components/ui/Tag';
import type { Tone } from '@/components/ui/tones';
import type { RecordProps } from '@/components/workbench/register';
import { useWording } from '@/context/appearance';
import { type ControlStanding, standingOf } from '@/domain/controls/progress';

export const standingTones: Record<ControlStanding, Tone> = {
  implemented: 'success',
  partial: 'warning',
  notStarted: 'neutral',
  undecided: 'accent',
  excluded: 'neutral',
};

export function ControlStatus({ record }: RecordProps<'controls'>) {
  const { t } = useWording();
  const standing = standingOf(record);
  return <Tag tone={standingTones[standing]} label={t(`controls.standings.${standing}`)} />;
}
