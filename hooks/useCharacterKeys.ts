import { useStore } from 'zustand';

import { useStores } from '@/context/app';

export const useCharacterKeys = (): boolean =>
  useStore(useStores().preferences, ({ characterKeys }) => characterKeys);
