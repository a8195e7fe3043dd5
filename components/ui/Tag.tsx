import { clsx } from 'clsx';
import { View } from 'react-native';

import { Text } from './Text';
import { solidClass, tintClass, type Tone, toneColor } from './tones';

/** A status: a dot and a word on a tint, never colour alone. */
export function Tag({ label, tone = 'neutral' }: { label: string; tone?: Tone }) {
  return (
    <View
      className={clsx('max-w-full flex-row items-center gap-1.5 rounded-lg px-2 py-[3px]', tintClass[tone])}
    >
      <View className={clsx('h-1.5 w-1.5 rounded-full', solidClass[tone])} />
      <Text variant="tag" color={toneColor(tone)} className="shrink">
        {label}
      </Text>
    </View>
  );
}
