import { useCallback } from 'react';

import { useShowDialog } from '@/components/ui/DialogHost';
import { useWorkspace } from '@/context/workspace';
import type { AnyValues, Kind } from '@/domain/records/types';
import type { Versions } from '@/domain/sync/merge';
import { overtaken, rebased } from '@/domain/sync/openForm';
import type { RecordDraft } from '@/store/recordDraft';

import { VersionChooser } from './VersionChooser';

/** Before a form is saved: opens the chooser if a pull changed its record. False if the user puts that off. */
export function useOvertaken(kind: Kind, id: string, draft: RecordDraft): () => Promise<boolean> {
  const { sync, writer } = useWorkspace();
  const showDialog = useShowDialog();

  return useCallback(async () => {
    const ask = (versions: Versions) =>
      new Promise<AnyValues | undefined>((resolve) =>
        showDialog((close) => {
          function answer(chosen?: AnyValues) {
            close();
            resolve(chosen);
          }
          return <VersionChooser versions={versions} onChoose={answer} onClose={() => answer()} />;
        }),
      );
    // In turn, since a pull may be storing its rows at this very moment.
    const check = () =>
      writer.inTurn(async () =>
        overtaken(kind, draft.current(), writer.context().records.stored(kind).get(id)),
      );

    for (let versions; sync && (versions = await check());) {
      const chosen = await ask(versions);
      if (!chosen) return false;
      draft.keep(rebased(kind, draft.current(), versions.theirs, chosen));
    }
    return true;
  }, [kind, id, draft, sync, writer, showDialog]);
}
