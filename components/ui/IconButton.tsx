import type { ColorName } from '@/constants/colors';

import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, color, disabled }: Props) {
  return (
    <Tap
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className="h-11 w-11 items-center justify-center rounded-2xl web:hover:bg-field"
    >
      <Icon name={icon} color={color} />
    </Tap>
  );
}
