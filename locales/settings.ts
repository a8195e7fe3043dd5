import type { Texts } from './pair';

export const settings = {
  appearance: ['Language, appearance and keys', 'Sprache, Darstellung und Tasten'],
  theme: ['Theme', 'Farbschema'],
  themes: { system: ['System', 'System'], light: ['Light', 'Hell'], dark: ['Dark', 'Dunkel'] },
  characterKeys: ['Use “?” and the digits as shortcuts', '„?“ und Ziffern als Tastenkürzel nutzen'],
} satisfies Texts;
