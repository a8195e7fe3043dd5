import type { Shortcut } from '@/constants/shortcuts';

export interface Keyboard {
  /** The keys as this system writes them, such as ⌘S or Ctrl+S. */
  label(shortcut: Shortcut): string;
  /** The handler answers whether it used the shortcut. If not, the system keeps its own meaning. */
  listen(handler: (shortcut: Shortcut) => boolean): () => void;
}
