import { useStore } from 'zustand';

import { useWorkspace } from '@/context/workspace';

export const useActor = () => useStore(useWorkspace().actor);
