import type { View } from 'react-native';

const takeovers = ['touchmove', 'contextmenu'];

/** A browser takes a finger for scrolling or for its own menu, and so ends the drag, unless it is told not to. */
export function holdScrolling(view: View | null, isHeld: () => boolean): (() => void) | undefined {
  if (!(view instanceof HTMLElement)) return undefined;
  const keepFinger = (event: Event) => isHeld() && event.cancelable && event.preventDefault();
  for (const name of takeovers) view.addEventListener(name, keepFinger, { passive: false });
  return () => takeovers.forEach((name) => view.removeEventListener(name, keepFinger));
}
