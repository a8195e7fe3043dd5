import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { tintClass, type Tone, toneColor, toneIcon } from './tones';

interface Props {
  text: string;
  tone?: Tone;
  icon?: IconName;
  /** A link button. */
  action?: ReactNode;
}

export function Notice({ text, tone = 'info', icon = toneIcon[tone], action }: Props) {
  useAnnouncement(tone === 'danger' ? text : undefined);
  return (
    <View
      role={tone === 'danger' || tone === 'warning' ? 'alert' : 'status'}
      className={clsx(
        'flex-row flex-wrap items-center justify-end gap-x-3 rounded-2xl px-4',
        tintClass[tone],
      )}
    >
      <View className="shrink grow basis-52 flex-row items-center gap-3 py-3">
        <Icon name={icon} color={toneColor(tone)} />
        <Text color={toneColor(tone)} className="flex-1 !text-13">
          {text}
        </Text>
      </View>
      {action}
    </View>
  );
}
