import { commandKeys, isPlainKey, plainKeys, type Shortcut } from '@/constants/shortcuts';
import { keysOf } from '@/domain/collections';

import type { Keyboard } from './Keyboard';

const isApple = /Mac|iPad|iPhone/.test(navigator.userAgent);

/** Desktop browsers keep ⌘N for a new window, so ⌘E makes a new entry as well. */
const browserKeys = { ...commandKeys, new: 'e' };

const isTyping = ({ target }: KeyboardEvent) =>
  target instanceof Element && target.matches('input, textarea');

function shortcutFor(event: KeyboardEvent): Shortcut | undefined {
  // A digit that is held a moment too long would answer the next question too.
  if (event.altKey || (event.repeat && /^\d$/.test(event.key))) return undefined;
  // Shift is let through here, because some layouts need it for digits.
  if (!event.metaKey && !event.ctrlKey)
    return isPlainKey(event.key) && !isTyping(event) ? event.key : undefined;
  if (event.shiftKey) return undefined;
  const key = event.key.toLowerCase();
  return keysOf(commandKeys).find(
    (shortcut) => commandKeys[shortcut] === key || browserKeys[shortcut] === key,
  );
}

export const hardwareKeyboard: Keyboard = {
  label: (shortcut) =>
    isPlainKey(shortcut)
      ? plainKeys[shortcut]
      : (isApple ? '⌘' : 'Ctrl+') + browserKeys[shortcut].toUpperCase(),
  listen(handler) {
    const onKeyDown = (event: KeyboardEvent) => {
      const shortcut = shortcutFor(event);
      if (shortcut && handler(shortcut)) event.preventDefault();
    };
    // Text fields stop key events from bubbling.
    document.addEventListener('keydown', onKeyDown, { capture: true });
    return () => document.removeEventListener('keydown', onKeyDown, { capture: true });
  },
};
