import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface Props {
  title?: string;
  /** Stands at the end of the title's line. */
  aside?: ReactNode;
  /** On a page of cards, rather than inside a form. */
  large?: boolean;
  className?: string;
  children?: ReactNode;
}

export function Card({ title, aside, large, className, children }: Props) {
  return (
    <View
      role="group"
      aria-label={title}
      className={clsx('gap-3 rounded-2xl border border-line bg-surface p-4', className)}
    >
      {title && (
        <View className="-my-2 min-h-11 flex-row flex-wrap items-center justify-between gap-x-3">
          <Text role="heading" variant={large ? 'heading' : 'strong'} className="shrink py-3">
            {title}
          </Text>
          {aside}
        </View>
      )}
      {children}
    </View>
  );
}
