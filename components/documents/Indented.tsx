import type { ReactNode } from 'react';
import { View } from 'react-native';

const step = 14;
const deepest = 5;

export function Indented({ depth, children }: { depth: number; children: ReactNode }) {
  return <View style={{ paddingLeft: Math.min(depth, deepest) * step }}>{children}</View>;
}
