import type { Shortcut } from '@/constants/shortcuts';

export interface Keyboard {
  /** The keys as this system writes them, such as ⌘S, Ctrl+S or Strg+S. */
  label(shortcut: Shortcut, controlKey: string): string;
  /** The handler answers whether it used the shortcut. If not, the system keeps its own meaning. */
  listen(handler: (shortcut: Shortcut) => boolean): () => void;
}
