import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type IconName, IconTile } from './Icon';
import { Text } from './Text';
import type { Tone } from './tones';

interface Props {
  icon: IconName;
  title: string;
  text?: string;
  tone?: Tone;
  /** The buttons that lead on. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, tone, children }: Props) {
  return (
    <View className="grow items-center justify-center gap-2 p-6">
      <IconTile name={icon} tone={tone} large />
      <Text role="heading" variant="strong" className="mt-1 text-center">
        {title}
      </Text>
      {text ? (
        <Text color="faint" className="max-w-[22.5rem] text-center !text-13">
          {text}
        </Text>
      ) : null}
      {children && <View className="mt-3 max-w-full gap-2">{children}</View>}
    </View>
  );
}
