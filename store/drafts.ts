import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type { Kind } from '@/domain/records/types';
import type { Draft } from '@/domain/writing/draft';
import type { Database } from '@/lib/storage/Database';

/** Stands in the address, and in a draft's key, for a record that has not been saved yet. */
export const unsavedId = 'new';

export const draftKey = (kind: Kind, id: string) => `${kind}/${id}`;

interface DraftsState {
  drafts: Readonly<Record<string, Draft | undefined>>;
  keep: (key: string, draft: Draft | undefined) => void;
}

/** What was typed into forms and not saved. It outlives leaving the form and restarting the app. */
export const createDraftsStore = (database: Database) =>
  createStore<DraftsState>()(
    persist(
      (set) => ({
        drafts: {},
        keep: (key, draft) => void set(({ drafts }) => ({ drafts: { ...drafts, [key]: draft } })),
      }),
      {
        name: 'drafts',
        version: 1,
        skipHydration: true,
        storage: createJSONStorage(() => ({
          getItem: (key) => database.getItem(key),
          removeItem: (key) => database.removeItem(key),
          // With storage full a draft lives on in memory, and it is the save that reports the cause.
          setItem: (key, value) => database.setItem(key, value).catch(() => undefined),
        })),
      },
    ),
  );
