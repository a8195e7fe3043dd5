import { clsx } from 'clsx';
import { View } from 'react-native';

import { useShowDialog } from '@/components/ui/DialogHost';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { isRouteName, routes } from '@/constants/routes';
import { useWording } from '@/context/appearance';
import type { Stage } from '@/domain/connections/chain';
import type { Box } from '@/domain/connections/layout';
import { refOf } from '@/domain/records/titles';
import type { Entry } from '@/domain/records/types';
import { useIsms } from '@/hooks/useIsms';
import { useOpen } from '@/hooks/useOpen';

import { RecordLines } from './RecordLines';

const shape = 'min-h-14 grow items-center justify-center gap-0.5 rounded-2xl border px-1.5 py-2';

interface Props {
  stage: Stage;
  box: Box;
  /** The records that have a box of their own. Evidence names those that it is linked to. */
  drawn: readonly Entry[];
  isStart: boolean;
}

export function ChainBox({ stage, box, drawn, isStart }: Props) {
  const { t, title, label } = useWording();
  const { records } = useIsms();
  const open = useOpen();
  const showDialog = useShowDialog();
  const [entry] = box;

  if (!entry) {
    return (
      <View className={clsx(shape, 'border-dashed border-faint')}>
        <Text variant="caption" className="text-center">
          {t(`connections.gaps.${stage.name}`)}
        </Text>
      </View>
    );
  }

  if (box.length > 1) {
    const showAll = (close: () => void) => (
      <Sheet title={t(`connections.stages.${stage.name}`)} light onClose={close}>
        <RecordLines entries={stage.entries} first={20} namesKinds={stage.name === 'causes'} />
      </Sheet>
    );
    return (
      <Tap onPress={() => showDialog(showAll)} className={clsx(shape, 'border-line web:hover:border-accent')}>
        <Text variant="label" color="accent" className="text-center">
          {t('connections.more', { count: box.length })}
        </Text>
      </Tap>
    );
  }

  const { kind, record } = entry;
  const proven = drawn.filter((other) => kind === 'documents' && record.linkedIds.includes(other.record.id));
  return (
    <Tap
      role="link"
      aria-label={`${t(`${kind}.one`)}: ${label(kind, record, records)}`}
      onPress={() => open.record(entry)}
      className={clsx(
        shape,
        isStart ? 'border-accent bg-accent-tint' : 'border-field bg-field web:hover:border-accent',
      )}
    >
      <View className="max-w-full flex-row flex-wrap items-center justify-center gap-x-1">
        {isRouteName(kind) && <Icon name={routes[kind].icon} size={14} color="accent" />}
        <Text variant="tag" color="accent" className="!text-11">
          {refOf(record) || t(`${kind}.one`)}
        </Text>
      </View>
      <Text variant="caption" color="ink" numberOfLines={3} className="max-w-full text-center">
        {title(kind, record, records)}
      </Text>
      {proven.length > 0 && (
        <Text variant="caption" className="text-center !text-11">
          {t('connections.evidenceFor', { refs: proven.map((other) => refOf(other.record)).join(', ') })}
        </Text>
      )}
    </Tap>
  );
}
