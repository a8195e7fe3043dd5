/** The letter that goes with ⌘, or with Ctrl on other systems. */
export const commandKeys = { new: 'n', save: 's', search: 'f' } as const;

export type Shortcut = keyof typeof commandKeys;
