import { useContext, useEffect, useEffectEvent } from 'react';

import type { Shortcut } from '@/constants/shortcuts';
import { useStores } from '@/context/app';
import { LayerContext } from '@/context/layer';

/** Binds a shortcut for as long as the component is shown and no dialog lies above it. */
export function useShortcut(shortcut: Shortcut | undefined, handler: () => void): void {
  const { layers } = useStores();
  const layer = useContext(LayerContext);
  const onPress = useEffectEvent(handler);
  useEffect(
    () => shortcut && layers.getState().bind({ layer, shortcut, run: () => onPress() }),
    [layers, layer, shortcut],
  );
}
