import type { Shortcut } from '@/constants/shortcuts';
import { useServices } from '@/context/app';
import { useWidth, useWording } from '@/context/appearance';

import { Text, type TextColor } from './Text';

export function ShortcutHint({ shortcut, color }: { shortcut: Shortcut; color?: TextColor }) {
  const { keyboard } = useServices();
  const { t } = useWording();
  if (useWidth() !== 'desk') return null;
  return (
    <Text aria-hidden variant="caption" color={color}>
      {keyboard.label(shortcut, t('shortcuts.controlKey'))}
    </Text>
  );
}
