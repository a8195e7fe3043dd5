import { useShowDialog } from '@/components/ui/DialogHost';
import { useShortcut } from '@/hooks/useShortcut';

import { Palette } from './Palette';
import { ShortcutSheet } from './ShortcutSheet';

/** The keys that work on every screen. It stands before the screens, so that their own ⌘N and ⌘F win. */
export function AppShortcuts() {
  const showDialog = useShowDialog();
  const searchEverything = () => showDialog((close) => <Palette onClose={close} />);
  useShortcut('palette', searchEverything);
  useShortcut('search', searchEverything);
  useShortcut('new', () => showDialog((close) => <Palette only="create" onClose={close} />));
  useShortcut('?', () => showDialog((close) => <ShortcutSheet onClose={close} />));
  return null;
}
