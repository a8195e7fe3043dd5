import { clsx } from 'clsx';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Tag } from '@/components/ui/Tag';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/context/appearance';
import { keysOf } from '@/domain/collections';
import { fieldOf } from '@/domain/records/descriptions';
import type { Kind } from '@/domain/records/types';
import type { Difference, Side } from '@/domain/sync/merge';
import { valueInWords } from '@/domain/wording/values';
import { useIsms } from '@/hooks/useIsms';

const longValue = 16;

interface SideProps {
  side: Side;
  words: string;
  /** Long values go one below the other on a phone, where half the width would break their words. */
  isLong: boolean;
  checked: boolean;
  onPress: () => void;
}

function SideCard({ side, words, isLong, checked, onPress }: SideProps) {
  const { t } = useWording();
  const [name, value] = [t(`conflicts.sides.${side}`), words || t('conflicts.empty')];
  return (
    <Tap
      role="radio"
      aria-label={`${name}: ${value}`}
      aria-checked={checked}
      onPress={onPress}
      className={clsx(
        'shrink grow gap-1 rounded-2xl border p-3',
        isLong ? 'basis-52' : 'basis-32',
        checked ? 'border-accent bg-accent-tint' : 'border-field bg-field',
      )}
    >
      <View className="flex-row items-center gap-1.5">
        <Icon
          name={checked ? 'radio-button-on' : 'radio-button-off'}
          size={18}
          color={checked ? 'accent' : 'faint'}
        />
        <Text variant="tag" color={checked ? 'accent' : 'faint'}>
          {name}
        </Text>
      </View>
      <Text color={words ? 'ink' : 'faint'}>{value}</Text>
    </Tap>
  );
}

interface Props {
  kind: Kind;
  difference: Difference;
  chosen: Side;
  onChoose: (side: Side) => void;
}

export function FieldChoice({ kind, difference: { name, values, contested }, chosen, onChoose }: Props) {
  const wording = useWording();
  const { t } = wording;
  const { records } = useIsms();
  const label = name === 'deleted' ? t(`${kind}.one`) : wording.field(kind, name);
  function inWords(value: unknown) {
    if (name === 'deleted') return t(value ? 'conflicts.deleted' : 'conflicts.kept');
    return valueInWords(fieldOf(kind, name), value, wording, records);
  }
  const isLong = Object.values(values).some((value) => inWords(value).length > longValue);

  return (
    <View className="gap-1.5">
      <View className="min-h-6 flex-row flex-wrap items-center gap-2 px-1">
        <Text variant="label">{label}</Text>
        {contested && <Tag tone="warning" label={t('conflicts.contested')} />}
      </View>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {keysOf(values).map((side) => (
          <SideCard
            key={side}
            side={side}
            words={inWords(values[side])}
            isLong={isLong}
            checked={side === chosen}
            onPress={() => onChoose(side)}
          />
        ))}
      </View>
    </View>
  );
}
