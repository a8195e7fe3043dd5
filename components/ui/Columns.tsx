import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { useTextScale } from '@/context/appearance';

/** Side by side where each child gets `minWidth`, and one below the other where not. */
export function Columns({ minWidth = 240, children }: { minWidth?: number; children: ReactNode }) {
  const flexBasis = minWidth * useTextScale();
  return (
    <View className="flex-row flex-wrap gap-4">
      {Children.map(
        children,
        (child) =>
          child && (
            <View className="shrink grow" style={{ flexBasis }}>
              {child}
            </View>
          ),
      )}
    </View>
  );
}
