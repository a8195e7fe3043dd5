import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { useWidth } from '@/context/appearance';

/** Any number of fields, two abreast on a tablet. */
export function Grid({ children }: { children: ReactNode }) {
  const isPhone = useWidth() === 'phone';
  return (
    <View className="-mx-2 flex-row flex-wrap gap-y-4">
      {Children.map(children, (child) => (
        <View className={isPhone ? 'w-full px-2' : 'w-1/2 px-2'}>{child}</View>
      ))}
    </View>
  );
}
