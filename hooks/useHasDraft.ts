import { useStore } from 'zustand';

import { useWorkspace } from '@/context/workspace';
import type { Kind } from '@/domain/records/types';
import { draftKey } from '@/store/drafts';

export const useHasDraft = (kind: Kind, id: string): boolean =>
  useStore(useWorkspace().drafts, ({ drafts }) => drafts[draftKey(kind, id)] !== undefined);
