import { commandKeys, isPlainKey, plainKeys, type Shortcut } from '@/constants/shortcuts';
import { keysOf } from '@/domain/collections';

import type { Keyboard } from './Keyboard';
import { narrowTabStops, pressInWidget } from './widgetKeys';

type Handler = (shortcut: Shortcut) => boolean;

const isApple = /Mac|iPad|iPhone/.test(navigator.userAgent);

/** Desktop browsers keep ⌘N for a new window, so ⌘E makes a new entry as well. */
const browserKeys = { ...commandKeys, new: 'e', undo: 'z' };

const isTextField = (element: Element) => element.matches('input, textarea');

function pressCommand({ key, shiftKey }: KeyboardEvent, focused: HTMLElement, handler: Handler): boolean {
  const letter = key.toLowerCase();
  const shortcut = keysOf(commandKeys).find((name) =>
    [commandKeys[name], browserKeys[name]].includes(letter),
  );
  if (!shortcut || shiftKey || (shortcut === 'undo' && isTextField(focused))) return false;
  // With nothing to save, the browser would offer to save the page.
  return handler(shortcut) || shortcut === 'save';
}

function pressAlone({ key, repeat }: KeyboardEvent, focused: HTMLElement, handler: Handler): boolean {
  if (key === 'Tab') narrowTabStops();
  // A dialog closes itself, once the key is let go.
  if (key === 'Escape' && document.querySelector('[aria-modal]')) return false;
  if (isTextField(focused)) {
    if (key === 'Escape') focused.blur();
    return focused.role === 'searchbox' && (key === 'ArrowUp' || key === 'ArrowDown') && handler(key);
  }
  // A digit that is held a moment too long would answer the next question too.
  if (repeat && !key.startsWith('Arrow')) return false;
  return pressInWidget(focused, key) || (isPlainKey(key) && handler(key));
}

export const hardwareKeyboard: Keyboard = {
  label: (shortcut, controlKey) =>
    isPlainKey(shortcut)
      ? plainKeys[shortcut]
      : (isApple ? '⌘' : `${controlKey}+`) + browserKeys[shortcut].toUpperCase(),
  listen(handler) {
    const onKeyDown = (event: KeyboardEvent) => {
      if (event.altKey || event.isComposing || !(event.target instanceof HTMLElement)) return;
      const press = event.metaKey || event.ctrlKey ? pressCommand : pressAlone;
      if (press(event, event.target, handler)) event.preventDefault();
    };
    // Text fields stop key events from bubbling.
    document.addEventListener('keydown', onKeyDown, { capture: true });
    return () => document.removeEventListener('keydown', onKeyDown, { capture: true });
  },
};
