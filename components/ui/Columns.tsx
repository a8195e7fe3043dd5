import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

/** Side by side where each child gets `minWidth`, and one below the other where not. */
export function Columns({ minWidth = 240, children }: { minWidth?: number; children: ReactNode }) {
  return (
    <View className="flex-row flex-wrap gap-4">
      {Children.map(
        children,
        (child) =>
          child && (
            <View className="shrink grow" style={{ flexBasis: minWidth }}>
              {child}
            </View>
          ),
      )}
    </View>
  );
}
