import type { Texts } from './pair';

export const history = {
  tab: ['History', 'Verlauf'],
} satisfies Texts;
