import Ionicons from '@expo/vector-icons/Ionicons';
import { clsx } from 'clsx';
import { View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { useColors, useTextScale } from '@/context/appearance';

import { tintClass, type Tone, toneColor } from './tones';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Beyond this, an icon would outgrow its button. */
const largestScale = 1.4;

export function Icon({
  name,
  size = 20,
  color = 'muted',
}: {
  name: IconName;
  size?: number;
  color?: ColorName;
}) {
  const scale = Math.min(useTextScale(), largestScale);
  return <Ionicons aria-hidden name={name} size={size * scale} color={useColors()[color]} />;
}

export function IconTile({ name, tone = 'accent', large }: { name: IconName; tone?: Tone; large?: boolean }) {
  return (
    <View
      className={clsx(
        'items-center justify-center',
        large ? 'h-14 w-14 rounded-2xl' : 'h-10 w-10 rounded-xl',
        tintClass[tone],
      )}
    >
      <Icon name={name} size={large ? 28 : 20} color={toneColor(tone)} />
    </View>
  );
}
