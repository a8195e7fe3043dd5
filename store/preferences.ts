import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type { Database } from '@/lib/storage/Database';
import type { Language } from '@/locales';

export const themes = ['system', 'light', 'dark'] as const;

export interface Preferences {
  language: Language;
  theme: (typeof themes)[number];
}

export const createPreferencesStore = (device: Database, systemLanguage: string | null) =>
  createStore<Preferences>()(
    persist((): Preferences => ({ language: systemLanguage === 'de' ? 'de' : 'en', theme: 'system' }), {
      name: 'preferences',
      version: 1,
      storage: createJSONStorage(() => device),
      skipHydration: true,
    }),
  );
