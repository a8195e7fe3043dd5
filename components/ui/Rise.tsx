import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

/** Lets its content slide up into place. Reanimated leaves that out when the system asks for less motion. */
export function Rise({ className, children }: { className: string; children: ReactNode }) {
  const offset = useSharedValue(24);
  useEffect(() => offset.set(withTiming(0, { duration: 140 })), [offset]);
  const style = useAnimatedStyle(() => ({ flex: 1, transform: [{ translateY: offset.get() }] }));
  return (
    <Animated.View pointerEvents="box-none" style={style}>
      <View pointerEvents="box-none" className={className}>
        {children}
      </View>
    </Animated.View>
  );
}
