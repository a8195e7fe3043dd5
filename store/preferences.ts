import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type { Database } from '@/lib/storage/Database';
import type { Language } from '@/locales';

export const themes = ['system', 'light', 'dark'] as const;

export interface Preferences {
  language: Language;
  theme: (typeof themes)[number];
  /** Whether "?" and the digits are shortcuts. Speech input would set them off by mistake. */
  characterKeys: boolean;
}

export const createPreferencesStore = (device: Database, systemLanguage: string | null) =>
  createStore<Preferences>()(
    persist(
      (): Preferences => ({
        language: systemLanguage === 'de' ? 'de' : 'en',
        theme: 'system',
        characterKeys: true,
      }),
      {
        name: 'preferences',
        version: 1,
        storage: createJSONStorage(() => device),
        skipHydration: true,
      },
    ),
  );
