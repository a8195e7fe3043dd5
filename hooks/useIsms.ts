import { useStore } from 'zustand';

import { useWorkspace } from '@/context/workspace';
import type { Records } from '@/domain/records/Records';

export const useIsms = () => useStore(useWorkspace().isms);

/** One thing from the records, so that a save redraws the component only if that has changed. */
export function useFromRecords<Value>(read: (records: Records) => Value): Value {
  return useStore(useWorkspace().isms, ({ records }) => read(records));
}
