import type { Texts } from './pair';

export const settings = {
  appearance: ['Language and appearance', 'Sprache und Darstellung'],
  theme: ['Theme', 'Farbschema'],
  themes: { system: ['System', 'System'], light: ['Light', 'Hell'], dark: ['Dark', 'Dunkel'] },
} satisfies Texts;
