import type { ReactNode } from 'react';
import { Snackbar } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

export interface SnackProps {
  color: string;
  /** From the foot of the screen. */
  bottom: number;
  durationMs: number;
  onDismiss: () => void;
  children: ReactNode;
}

/** The card that a toast comes and goes in. */
export function Snack({ color, bottom, durationMs, onDismiss, children }: SnackProps) {
  return (
    <Snackbar
      visible
      role="alert"
      accessibilityLiveRegion="none"
      duration={durationMs}
      onDismiss={onDismiss}
      // Once it is given a theme, Paper no longer asks the system about motion.
      theme={{ animation: { scale: useReducedMotion() ? 0 : 1 } }}
      wrapperStyle={{ alignItems: 'center', bottom, paddingHorizontal: 12 }}
      style={{ width: '100%', maxWidth: 440, borderRadius: 16, backgroundColor: color }}
      contentStyle={{ marginHorizontal: 10, marginVertical: 10 }}
    >
      {children}
    </Snackbar>
  );
}
