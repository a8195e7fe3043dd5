/** The letter that goes with ⌘, or with Ctrl on other systems. On a device, text fields need ⌘Z for themselves. */
export const commandKeys = { new: 'n', save: 's', search: 'f', palette: 'k', undo: 'u' } as const;

/** Keys that act alone, with their signs. A text field that has the focus keeps them for itself. */
export const plainKeys = {
  ArrowUp: '↑',
  ArrowDown: '↓',
  ArrowLeft: '←',
  ArrowRight: '→',
  Escape: 'Esc',
  '?': '?',
  '1': '1',
  '2': '2',
  '3': '3',
  '4': '4',
  '5': '5',
} as const;

export type PlainKey = keyof typeof plainKeys;

export type Shortcut = keyof typeof commandKeys | PlainKey;

export const digitKeys = ['1', '2', '3', '4', '5'] as const satisfies PlainKey[];

export const isCharacterKey = (shortcut: Shortcut) => shortcut.length === 1;

export const isPlainKey = (key: string): key is PlainKey => Object.hasOwn(plainKeys, key);
