import { View } from 'react-native';

import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { digitKeys } from '@/constants/shortcuts';
import { useServices } from '@/context/app';
import { useWording } from '@/context/appearance';
import { keysOf } from '@/domain/collections';

const keysFor = {
  palette: ['palette'],
  new: ['new'],
  save: ['save'],
  search: ['search'],
  undo: ['undo'],
  move: ['ArrowUp', 'ArrowDown'],
  choose: ['ArrowLeft', 'ArrowRight'],
  rate: digitKeys,
  close: ['Escape'],
  help: ['?'],
} as const;

export function ShortcutSheet({ onClose }: { onClose: () => void }) {
  const { t } = useWording();
  const { keyboard } = useServices();
  return (
    <Sheet title={t('shortcuts.title')} subtitle={t('shortcuts.basics')} light onClose={onClose}>
      <View>
        {keysOf(keysFor).map((name) => (
          <View key={name} className="min-h-11 flex-row items-center gap-1 border-t border-line py-1.5">
            <Text className="flex-1 pr-2">{t(`shortcuts.${name}`)}</Text>
            {keysFor[name].map((key) => (
              <View
                key={key}
                className="min-w-7 items-center rounded-lg border border-line bg-field px-2 py-1"
              >
                <Text variant="label">{keyboard.label(key, t('shortcuts.controlKey'))}</Text>
              </View>
            ))}
          </View>
        ))}
      </View>
    </Sheet>
  );
}
