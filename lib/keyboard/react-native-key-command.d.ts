declare module 'react-native-key-command' {
  export const constants: { keyModifierCommand: number; keyModifierControl: number };
  export function addListener(
    command: { input: string; modifierFlags?: number },
    callback: () => void,
  ): () => void;
}
