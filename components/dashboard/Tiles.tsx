import { View } from 'react-native';

import { Columns } from '@/components/ui/Columns';
import { type IconName, IconTile } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/components/ui/tones';
import { useWording } from '@/context/appearance';
import { countOf, type Figure, figures, overdueFigures, totalOf } from '@/domain/dashboard/figures';
import { metCount, readinessInSteps } from '@/domain/readiness/results';
import { useInSlices } from '@/hooks/useInSlices';
import { useIsms } from '@/hooks/useIsms';
import { useOpen } from '@/hooks/useOpen';

import { useOpenSum } from './Breakdown';

interface TileProps {
  icon: IconName;
  tone: Tone;
  label: string;
  value: string;
  onPress: () => void;
}

function Tile({ icon, tone, label, value, onPress }: TileProps) {
  return (
    <Tap
      aria-label={`${label}: ${value}`}
      onPress={onPress}
      className="grow flex-row flex-wrap items-center gap-x-3 gap-y-2 rounded-2xl border border-line bg-surface py-3.5 pl-4 pr-0.5 web:hover:border-accent"
    >
      <IconTile name={icon} tone={tone} />
      <View className="shrink grow basis-28">
        <Text variant="title">{value}</Text>
        <Text variant="caption">{label}</Text>
      </View>
    </Tap>
  );
}

function ReadinessTile() {
  const { t } = useWording();
  const isms = useIsms();
  const open = useOpen();
  const results = useInSlices(readinessInSteps, isms);
  return (
    <Tile
      icon="ribbon-outline"
      tone="accent"
      label={t('dashboard.checksMet')}
      value={results ? `${metCount(results)} / ${results.length}` : '…'}
      onPress={() => open.screen('readiness')}
    />
  );
}

export function Tiles() {
  const { t, number } = useWording();
  const isms = useIsms();
  const open = useOpen();
  const openSum = useOpenSum();
  const counted = (figure: Figure) => number(countOf(figure, isms));
  return (
    <Columns minWidth={420}>
      <Columns minWidth={130}>
        <Tile
          icon="warning-outline"
          tone="danger"
          label={t('dashboard.figures.highRisks')}
          value={counted('highRisks')}
          onPress={() => open.list(figures.highRisks)}
        />
        <Tile
          icon="alarm-outline"
          tone="warning"
          label={t('dashboard.overdue')}
          value={number(totalOf(overdueFigures, isms))}
          onPress={() => openSum(t('dashboard.overdue'), overdueFigures)}
        />
      </Columns>
      <Columns minWidth={130}>
        <Tile
          icon="shield-checkmark-outline"
          tone="success"
          label={t('dashboard.figures.implementedControls')}
          value={`${counted('implementedControls')} / ${counted('applicableControls')}`}
          onPress={() => open.list(figures.implementedControls)}
        />
        <ReadinessTile />
      </Columns>
    </Columns>
  );
}
