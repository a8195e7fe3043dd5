import type { ColorName } from '@/constants/colors';

import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** For a button that shows and hides something. */
  expanded?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, color, expanded, disabled }: Props) {
  return (
    <Tap
      aria-label={label}
      aria-expanded={expanded}
      disabled={disabled}
      onPress={() => onPress()}
      className="h-11 w-11 items-center justify-center rounded-2xl web:hover:bg-field"
    >
      <Icon name={icon} color={expanded ? 'accent' : color} />
    </Tap>
  );
}
