import type { ReactNode } from 'react';
import { View } from 'react-native';

/** A browser animates off the main thread, and the first screen loads without Reanimated. */
export function Rise({ className, children }: { className: string; children: ReactNode }) {
  return (
    <View pointerEvents="box-none" className={`motion-safe:animate-rise ${className}`}>
      {children}
    </View>
  );
}
