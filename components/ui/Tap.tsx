import { clsx } from 'clsx';
import type { Ref } from 'react';
import { Pressable, type PressableProps, type View } from 'react-native';

/** Anything that can be pressed: a button by default, dimmed while pressed or disabled. */
export function Tap({ className, ...props }: PressableProps & { ref?: Ref<View> }) {
  return (
    <Pressable
      role="button"
      className={clsx('active:opacity-70', props.disabled && 'opacity-50', className)}
      {...props}
    />
  );
}
