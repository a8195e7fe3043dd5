import { clsx } from 'clsx';
import { View } from 'react-native';

import { barClass, type Tone } from './tones';

/** `share` runs from 0 to 1. */
export function ProgressBar({
  label,
  share,
  tone = 'accent',
}: {
  label: string;
  share: number;
  tone?: Tone;
}) {
  const percent = Math.round(share * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-field"
    >
      <View className={clsx('h-full rounded-full', barClass[tone])} style={{ width: `${percent}%` }} />
    </View>
  );
}
