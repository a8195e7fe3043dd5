import { type ReactNode, useEffect, useId, useState } from 'react';
import { Modal, View } from 'react-native';

import { useStores } from '@/context/app';
import { LayerContext } from '@/context/layer';
import { rememberFocus } from '@/lib/keyboard/focus';

import { OnShortcut } from './OnShortcut';
import { Toast } from './Toast';

interface Props {
  label: string;
  dimmed: boolean;
  onClose: () => void;
  /** Left out where a stray tap could lose typed text. */
  onPressOutside?: () => void;
  children: ReactNode;
}

/** A layer above the screen. It holds the focus, closes on Escape and Back, and suspends the shortcuts below. */
export function Overlay({ label, dimmed, onClose, onPressOutside, children }: Props) {
  const layer = useId();
  const { layers, toast } = useStores();
  useEffect(() => layers.getState().push(layer), [layers, layer]);
  // While rendering, since a field in the layer takes the focus before any effect runs.
  const [giveFocusBack] = useState(rememberFocus);
  useEffect(() => giveFocusBack, [giveFocusBack]);
  useEffect(() => {
    // An earlier confirmation would follow into the sheet, and on a phone cover its fields.
    const { message, dismiss } = toast.getState();
    if (dimmed && message?.tone === 'success') dismiss();
  }, [toast, dimmed]);

  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <LayerContext value={layer}>
        <View
          className={dimmed ? 'absolute inset-0 bg-scrim' : 'absolute inset-0'}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onPressOutside}
        />
        {children}
        <Toast />
        <OnShortcut shortcut="Escape" run={onClose} />
      </LayerContext>
    </Modal>
  );
}
