import { type LayoutRectangle, View } from 'react-native';

export function Underline({ x, width }: LayoutRectangle) {
  return (
    <View className="absolute bottom-0 h-0.5 bg-accent transition-[left,width]" style={{ left: x, width }} />
  );
}
