import type { View } from 'react-native';

/** On a device the drag takes the touch away from the scroll view by itself. */
export const holdScrolling = (_view: View | null, _isHeld: () => boolean): (() => void) | undefined =>
  undefined;
