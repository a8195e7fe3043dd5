declare module 'react-native-key-command' {
  export const constants: Record<`keyModifier${'Command' | 'Control'}`, number> &
    Record<`keyInput${'Up' | 'Down' | 'Left' | 'Right'}Arrow` | 'keyInputEscape', string | number>;
  export function addListener(
    command: { input: string | number; modifierFlags?: number },
    callback: () => void,
  ): () => void;
}
