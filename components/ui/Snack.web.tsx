import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { floating } from '@/constants/colors';

import type { SnackProps } from './Snack';

/** Paper's snackbar asks for a native animation driver, and would leave from under the pointer or the focus. */
export function Snack({ color, bottom, durationMs, onDismiss, children }: SnackProps) {
  const [isHeld, setHeld] = useState(false);
  useEffect(() => {
    if (isHeld) return;
    const timer = setTimeout(onDismiss, durationMs);
    return () => clearTimeout(timer);
  }, [isHeld, onDismiss, durationMs]);

  return (
    <View pointerEvents="box-none" className="absolute inset-x-3 items-center pb-2" style={{ bottom }}>
      <View
        role="alert"
        onPointerMove={() => setHeld(true)}
        onPointerLeave={() => setHeld(false)}
        onFocus={() => setHeld(true)}
        onBlur={() => setHeld(false)}
        className="w-full max-w-[27.5rem] rounded-2xl p-2.5 motion-safe:animate-rise"
        style={{ backgroundColor: color, ...floating }}
      >
        {children}
      </View>
    </View>
  );
}
