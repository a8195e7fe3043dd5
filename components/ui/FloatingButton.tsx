import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import { floating } from '@/constants/colors';

import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Tap } from './Tap';

export function FloatingButton({
  label,
  onPress,
  disabled,
}: {
  label: string;
  onPress: () => void;
  disabled?: boolean;
}) {
  return (
    <Tap
      aria-label={label}
      disabled={disabled}
      onPress={() => {
        void impactAsync(ImpactFeedbackStyle.Light);
        onPress();
      }}
      className="absolute bottom-6 right-5 h-14 w-14 items-center justify-center overflow-hidden rounded-full bg-brand web:!outline-offset-2"
      style={floating}
    >
      <Gradient />
      <Icon name="add" size={28} color="white" />
    </Tap>
  );
}
