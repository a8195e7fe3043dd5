import { useStore } from 'zustand';

import { useWorkspace } from '@/context/workspace';

export const useIsms = () => useStore(useWorkspace().isms);
