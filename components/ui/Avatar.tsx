import { clsx } from 'clsx';
import { View } from 'react-native';

import { Text } from './Text';
import { tintClass } from './tones';

const tones = ['accent', 'success', 'warning', 'info', 'danger'] as const;

function initialsOf(name: string): string {
  const letters = name.match(/[\p{L}\p{N}]\S*/gu)?.map(([first = '']) => first.toUpperCase()) ?? [];
  return (letters[0] ?? '') + (letters.slice(1).at(-1) ?? '');
}

export interface AvatarLook {
  large?: boolean;
  /** The name stands beside it, and a screen reader should not say it twice. */
  besideName?: boolean;
}

export function Avatar({ name, large, besideName }: AvatarLook & { name: string }) {
  const tone =
    tones[[...name].reduce((sum, letter) => sum + letter.charCodeAt(0), 0) % tones.length] ?? 'accent';
  return (
    <View
      role="img"
      aria-label={name}
      aria-hidden={besideName}
      className={clsx(
        'items-center justify-center rounded-full',
        large ? 'h-10 w-10' : 'h-7 w-7',
        tintClass[tone],
      )}
    >
      <Text
        variant={large ? 'strong' : 'tag'}
        color={tone}
        allowFontScaling={false}
        className={clsx(!large && '!text-11')}
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
}
