import { useStore } from 'zustand';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Notice } from '@/components/ui/Notice';
import { useStores } from '@/context/app';
import { useWording } from '@/context/appearance';
import { useToast } from '@/hooks/useToast';
import type { SignOutKind } from '@/store/launch';
import type { Sync } from '@/store/sync/openSync';
import { unsentIn } from '@/store/sync/status';

export const signOutIcons = {
  here: 'log-out-outline',
  everywhere: 'globe-outline',
  erase: 'trash-outline',
} as const;

/** What becomes of the changes that the server does not have, once the user leaves it. */
export function UnsentNotice({ sync, lost }: { sync: Sync; lost?: boolean }) {
  const { t } = useWording();
  const count = useStore(sync.status, unsentIn);
  if (count === 0) return null;
  return (
    <Notice
      tone={lost ? 'danger' : 'warning'}
      text={t(lost ? 'signOut.unsentLost' : 'signOut.unsentKept', { count })}
    />
  );
}

export function SignOutDialog({
  sync,
  kind,
  onClose,
}: {
  /** Absent for someone who is signed out already. */
  sync?: Sync;
  kind: SignOutKind;
  onClose: () => void;
}) {
  const { t } = useWording();
  const { signOut } = useStores().launch.getState();
  const { showError } = useToast();
  const label = t(sync ? `signOut.${kind}` : 'signOut.eraseCopy');
  return (
    <ConfirmDialog
      title={label}
      text={t(`signOut.hints.${kind}`)}
      icon={signOutIcons[kind]}
      confirmLabel={label}
      destructive={kind === 'erase'}
      onConfirm={() => signOut(kind).catch((error: unknown) => showError(label, error))}
      onClose={onClose}
    >
      {sync ? (
        <UnsentNotice sync={sync} lost={kind === 'erase'} />
      ) : (
        <Notice tone="danger" text={t('signOut.anyUnsentLost')} />
      )}
    </ConfirmDialog>
  );
}
