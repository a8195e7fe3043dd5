import { useContext } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '@/context/app';
import { useColors, useWidth, useWording } from '@/context/appearance';
import { LayerContext } from '@/context/layer';
import { present } from '@/domain/collections';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useShortcut } from '@/hooks/useShortcut';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Snack } from './Snack';
import { Tap } from './Tap';
import { Text } from './Text';
import { toneIcon } from './tones';

/** Clear of a form's buttons, and on a phone of the floating button too. */
const lift = { phone: 84, tablet: 72, desk: 72 };

/** Every layer holds one, and the top layer's shows: a dialog would cover any other. */
export function Toast() {
  const { toast, layers } = useStores();
  const { message, serial, dismiss } = useStore(toast);
  const layer = useContext(LayerContext);
  const isOnTop = useStore(layers, ({ stack }) => stack.at(-1) === layer);
  const { t } = useWording();
  const colors = useColors();
  const width = useWidth();

  function act() {
    dismiss();
    message?.action?.run();
  }
  useShortcut(message?.action?.label === t('common.undo') ? 'undo' : undefined, act);
  useAnnouncement(isOnTop ? present([message?.title, message?.detail]).join('. ') : undefined);
  if (!message || !isOnTop) return null;

  const { tone, title, detail, action } = message;
  return (
    <Snack
      key={serial}
      color={colors[`${tone}-tint`]}
      bottom={lift[width]}
      durationMs={tone === 'danger' || tone === 'warning' ? 12_000 : 6_000}
      onDismiss={dismiss}
    >
      <View className="flex-row items-center">
        <View className="h-11 w-11 items-center justify-center rounded-xl bg-surface">
          <Icon name={toneIcon[tone]} size={22} color={tone} />
        </View>
        <View className="flex-1 pl-3">
          <Text variant="strong">{title}</Text>
          {detail ? (
            <Text variant="caption" color="muted">
              {detail}
            </Text>
          ) : null}
        </View>
        {action && (
          <Tap className="min-h-11 justify-center rounded-xl px-3" onPress={act}>
            <Text variant="label">{action.label}</Text>
          </Tap>
        )}
        <IconButton icon="close" label={t('common.dismiss')} onPress={dismiss} />
      </View>
    </Snack>
  );
}
