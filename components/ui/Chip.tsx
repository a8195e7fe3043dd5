import { clsx } from 'clsx';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

interface Props {
  label: string;
  onPress: () => void;
  selected?: boolean;
  role?: 'button' | 'checkbox' | 'radio';
  trailingIcon?: IconName;
  disabled?: boolean;
}

export function Chip({ label, onPress, selected = false, role = 'button', trailingIcon, disabled }: Props) {
  const color = selected ? 'accent' : 'muted';
  return (
    <Tap
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      onPress={onPress}
      className="min-h-11 max-w-full justify-center rounded-full py-1"
    >
      <View
        className={clsx(
          'min-h-9 flex-row items-center gap-1 rounded-full border px-3.5',
          selected ? 'border-accent bg-accent-tint' : 'border-line',
        )}
      >
        <Text color={color} className="shrink !text-13">
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </Tap>
  );
}
