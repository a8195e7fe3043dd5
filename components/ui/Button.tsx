import { clsx } from 'clsx';
import { ActivityIndicator } from 'react-native';

import type { Shortcut } from '@/constants/shortcuts';
import { useColors } from '@/context/appearance';
import { useBusy } from '@/hooks/useBusy';

import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { ShortcutHint } from './ShortcutHint';
import { Tap } from './Tap';
import { Text } from './Text';

const looks = {
  primary: { box: 'overflow-hidden bg-brand px-[1.125rem] web:!outline-offset-2', color: 'white' },
  outlined: { box: 'border border-line bg-surface px-4', color: 'ink' },
  danger: { box: 'bg-danger-tint px-[1.125rem]', color: 'danger' },
  link: { box: 'px-2', color: 'accent' },
} as const;

export interface ButtonProps {
  label: string;
  /** While a promise from here is pending, the button shows that and ignores further presses. */
  onPress: () => unknown;
  /** One `primary` per pane. */
  variant?: keyof typeof looks;
  icon?: IconName;
  disabled?: boolean;
  /** For assistive technology, where the visible label is shortened. */
  name?: string;
  shortcut?: Shortcut;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'outlined',
  icon,
  disabled,
  name,
  shortcut,
  className,
}: ButtonProps) {
  const { box, color } = looks[variant];
  const colors = useColors();
  const [press, busy] = useBusy(onPress);
  const isLink = variant === 'link';
  return (
    <Tap
      aria-label={name ?? label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => press()}
      className={clsx(
        'min-h-11 max-w-full flex-row items-center justify-center rounded-2xl py-1.5',
        label && (isLink ? 'gap-1' : 'gap-2'),
        box,
        className,
      )}
    >
      {variant === 'primary' && <Gradient />}
      {icon &&
        (busy ? (
          <ActivityIndicator aria-hidden color={colors[color]} />
        ) : (
          <Icon name={icon} color={color} size={isLink ? 16 : 20} />
        ))}
      <Text
        variant={isLink ? 'label' : 'strong'}
        color={color}
        className={clsx('shrink', busy && 'opacity-70')}
      >
        {label}
      </Text>
      {shortcut && <ShortcutHint shortcut={shortcut} color={color} />}
    </Tap>
  );
}
