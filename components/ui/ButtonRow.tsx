import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useWidth } from '@/context/appearance';

/** Buttons side by side, and on a phone one below the other at full width. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return <View className={clsx('gap-2.5', useWidth() !== 'phone' && 'flex-row flex-wrap')}>{children}</View>;
}
