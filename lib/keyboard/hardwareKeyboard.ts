import { Platform } from 'react-native';
import { addListener, constants } from 'react-native-key-command';

import { commandKeys } from '@/constants/shortcuts';
import { keysOf } from '@/domain/collections';

import type { Keyboard } from './Keyboard';

const isApple = Platform.OS === 'ios';

export const hardwareKeyboard: Keyboard = {
  label: (shortcut) => (isApple ? '⌘' : 'Ctrl+') + commandKeys[shortcut].toUpperCase(),
  listen(handler) {
    const modifierFlags = isApple ? constants.keyModifierCommand : constants.keyModifierControl;
    const removers = keysOf(commandKeys).map((shortcut) =>
      addListener({ input: commandKeys[shortcut], modifierFlags }, () => handler(shortcut)),
    );
    return () => removers.forEach((remove) => remove());
  },
};
