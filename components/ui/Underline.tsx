import type { LayoutRectangle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useColors } from '@/context/appearance';

const slide = { duration: 160 };

/** Slides to the chosen tab. */
export function Underline({ x, width }: LayoutRectangle) {
  const { accent } = useColors();
  const position = useAnimatedStyle(() => ({ left: withTiming(x, slide), width: withTiming(width, slide) }));
  return (
    <Animated.View
      style={[{ position: 'absolute', bottom: 0, height: 2, backgroundColor: accent }, position]}
    />
  );
}
