import { Icon } from './Icon';
import type { InputProps } from './Labelled';
import { Tap } from './Tap';
import { Text } from './Text';

export function CheckMark({ checked }: { checked: boolean }) {
  return (
    <Icon name={checked ? 'checkbox' : 'square-outline'} size={22} color={checked ? 'accent' : 'faint'} />
  );
}

export function Checkbox({ label, value, onChange, readOnly }: InputProps<boolean>) {
  return (
    <Tap
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      disabled={readOnly}
      onPress={() => onChange(!value)}
      className="min-h-11 flex-row items-center gap-3 rounded-xl px-1"
    >
      <CheckMark checked={value} />
      <Text className="flex-1">{label}</Text>
    </Tap>
  );
}
