import { AccessibilityInfo, TextInput, type View } from 'react-native';

/** Lets a screen reader begin at the heading of what has just opened. */
export function startFocusAt(heading: View | null): void {
  if (heading && !TextInput.State.currentlyFocusedInput())
    AccessibilityInfo.sendAccessibilityEvent(heading, 'focus');
}

/** On a device, the system gives the focus back when a dialog closes. */
export const rememberFocus = (): (() => void) | undefined => undefined;

/** On a device, the system moves the focus on when its row goes. */
export const rememberRow = (): (() => void) | undefined => undefined;
