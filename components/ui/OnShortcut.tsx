import type { Shortcut } from '@/constants/shortcuts';
import { useShortcut } from '@/hooks/useShortcut';

/** Binds a shortcut in the layer where it stands, for a component that draws a sheet from outside that layer. */
export function OnShortcut({ shortcut, run }: { shortcut: Shortcut; run: () => void }) {
  useShortcut(shortcut, run);
  return null;
}
