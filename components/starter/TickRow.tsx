import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CheckMark } from '@/components/ui/Checkbox';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { present } from '@/domain/collections';

interface Props {
  title: string;
  caption: readonly (string | false | undefined)[];
  checked: boolean;
  disabled?: boolean;
  onPress: () => void;
  /** At the row's end, or below the text where that would get too narrow. */
  children?: ReactNode;
}

export function TickRow({ title, caption, checked, disabled, onPress, children }: Props) {
  const facts = present(caption).join(' · ');
  return (
    <Tap
      role="checkbox"
      aria-checked={checked}
      disabled={disabled}
      onPress={onPress}
      className="min-h-14 shrink grow flex-row items-center gap-3 rounded-xl px-2 py-2 web:hover:bg-field"
    >
      <CheckMark checked={checked} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <View className="shrink grow basis-40">
          <Text>{title}</Text>
          {facts ? <Text variant="caption">{facts}</Text> : null}
        </View>
        {children}
      </View>
    </Tap>
  );
}
