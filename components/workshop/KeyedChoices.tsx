import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { OnShortcut } from '@/components/ui/OnShortcut';
import { Tag } from '@/components/ui/Tag';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { digitKeys } from '@/constants/shortcuts';
import { useWidth, useWording } from '@/context/appearance';

interface Props {
  title: string;
  role: 'radio' | 'checkbox';
  choices: readonly { label: string; note: string; checked: boolean; choose: () => void }[];
  /** The digit keys choose here. */
  hasKeys: boolean;
  children?: ReactNode;
}

/** Numbered choices, each with its meaning in view. */
export function KeyedChoices({ title, role, choices, hasKeys, children }: Props) {
  const { t } = useWording();
  const showsKeys = useWidth() !== 'phone' && hasKeys && choices.length > 0;
  return (
    <Card
      title={title}
      aside={showsKeys && <Tag tone="accent" label={t('workshop.rating.pressDigit')} />}
      className={clsx('grow', hasKeys && '!border-accent')}
    >
      <View
        role={role === 'radio' ? 'radiogroup' : undefined}
        aria-label={role === 'radio' ? title : undefined}
        aria-keyshortcuts={digitKeys.join(' ')}
        className="-mx-2 gap-0.5"
      >
        {choices.map(({ label, note, checked, choose }, index) => (
          <Tap
            key={index}
            role={role}
            aria-label={`${index + 1} ${label}`}
            aria-checked={checked}
            onPress={choose}
            className={clsx(
              'min-h-14 flex-row items-center gap-3 rounded-xl p-2',
              checked ? 'bg-accent-tint' : 'web:hover:bg-field',
            )}
          >
            <View
              className={clsx(
                'min-h-8 min-w-8 items-center justify-center rounded-lg',
                checked ? 'bg-brand' : 'bg-field',
              )}
            >
              <Text variant="strong" color={checked ? 'white' : 'muted'}>
                {index + 1}
              </Text>
            </View>
            <View className="flex-1">
              <Text>{label}</Text>
              {note ? <Text variant="caption">{note}</Text> : null}
            </View>
            <Icon name="checkmark" size={18} color={checked ? 'accent' : 'transparent'} />
          </Tap>
        ))}
      </View>
      {children}
      {hasKeys &&
        digitKeys.map((key, index) => (
          <OnShortcut key={key} shortcut={key} run={() => choices[index]?.choose()} />
        ))}
    </Card>
  );
}
