import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';

import { useShowDialog } from '@/components/ui/DialogHost';
import { VersionChooser } from '@/components/workbench/conflict/VersionChooser';
import { useStores } from '@/context/app';
import { useWording } from '@/context/appearance';
import type { AnyValues } from '@/domain/records/types';
import { useToast } from '@/hooks/useToast';
import type { Sync } from '@/store/sync/openSync';

import { inServerMode } from './inServerMode';

/** The conflicts, one after the other. */
export function ConflictSheet({ sync, onClose }: { sync: Sync; onClose: () => void }) {
  'use no memo'; // `conflictOf` answers differently for the same id once a colleague has saved again.
  const { t } = useWording();
  const toast = useToast();
  const ids = useStore(sync.status, (status) => status.conflict);
  const conflict = ids[0] === undefined ? undefined : sync.conflictOf(ids[0]);
  useEffect(() => {
    if (!conflict) onClose();
  });
  if (!conflict) return null;

  const choose = (values: AnyValues) =>
    sync.resolve(conflict, values).then(
      () => toast.show({ tone: 'success', title: t('conflicts.resolved') }),
      (error: unknown) => toast.showError(t('errors.notSaved'), error),
    );
  return (
    <VersionChooser
      key={conflict.row.rev}
      versions={conflict}
      note={ids.length > 1 ? t('sync.conflict', { count: ids.length }) : undefined}
      onChoose={choose}
      onClose={onClose}
    />
  );
}

/** Opens the chooser for each new conflict, as soon as no other dialog is in the way. */
export const ConflictWatch = inServerMode(function ConflictWatch({ sync }) {
  const showDialog = useShowDialog();
  const ids = useStore(sync.status, (status) => status.conflict);
  const isCovered = useStore(useStores().layers, ({ stack }) => stack.length > 1);
  const offered = useRef(new Set<string>());

  useEffect(() => {
    if (isCovered) return;
    if (ids.some((id) => !offered.current.has(id)))
      showDialog((close) => <ConflictSheet sync={sync} onClose={close} />);
    offered.current = new Set(ids);
  }, [ids, isCovered, showDialog, sync]);
  return null;
});
