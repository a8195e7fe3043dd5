import { View } from 'react-native';

import { useWording } from '@/context/appearance';

const lineWidths = ['70%', '45%', '60%'] as const;

/** Holds the place of something that is still loading. */
export function Skeleton({ label }: { label?: string }) {
  const { t } = useWording();
  return (
    <View role="progressbar" aria-label={label ?? t('common.loading')} className="max-w-[600px] gap-5 p-6">
      {lineWidths.map((width) => (
        <View key={width} className="flex-row items-center gap-3">
          <View className="h-10 w-10 rounded-xl bg-field" />
          <View className="flex-1 gap-2">
            <View className="h-3.5 rounded-full bg-field" style={{ width }} />
            <View className="h-2.5 w-1/4 rounded-full bg-field" />
          </View>
        </View>
      ))}
    </View>
  );
}
