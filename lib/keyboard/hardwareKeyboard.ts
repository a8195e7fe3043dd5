import { Platform, TextInput } from 'react-native';
import { addListener, constants } from 'react-native-key-command';

import { commandKeys, isPlainKey, type PlainKey, plainKeys } from '@/constants/shortcuts';
import { keysOf } from '@/domain/collections';

import type { Keyboard } from './Keyboard';

const isApple = Platform.OS === 'ios';

const nativeNames: Partial<Record<PlainKey, string | number>> = {
  ArrowUp: constants.keyInputUpArrow,
  ArrowDown: constants.keyInputDownArrow,
  ArrowLeft: constants.keyInputLeftArrow,
  ArrowRight: constants.keyInputRightArrow,
  Escape: constants.keyInputEscape,
};

export const hardwareKeyboard: Keyboard = {
  label: (shortcut, controlKey) =>
    isPlainKey(shortcut)
      ? plainKeys[shortcut]
      : (isApple ? '⌘' : `${controlKey}+`) + commandKeys[shortcut].toUpperCase(),
  listen(handler) {
    const modifierFlags = isApple ? constants.keyModifierCommand : constants.keyModifierControl;
    const removers = [
      ...keysOf(commandKeys).map((shortcut) =>
        addListener({ input: commandKeys[shortcut], modifierFlags }, () => handler(shortcut)),
      ),
      ...keysOf(plainKeys).map((key) =>
        addListener({ input: nativeNames[key] ?? key }, () => {
          const field = TextInput.State.currentlyFocusedInput();
          if (!field) handler(key);
          else if (key === 'Escape') field.blur();
        }),
      ),
    ];
    return () => removers.forEach((remove) => remove());
  },
};
