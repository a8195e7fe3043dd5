import { UnsentNotice } from '@/components/account/SignOutDialog';
import { SignInForm } from '@/components/launch/SignInForm';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useStores } from '@/context/app';
import { useWording } from '@/context/appearance';
import { useWorkspace } from '@/context/workspace';

import { LongStepDialog } from './LongStepDialog';

interface Props {
  onClose: () => void;
}

export function ConnectSheet({ onClose }: Props) {
  const { t } = useWording();
  const { sync } = useWorkspace();
  return (
    <Sheet title={t(sync ? 'mode.change' : 'mode.connect')} size="small" onClose={onClose}>
      <Text color="muted">{t(sync ? 'mode.changeHint' : 'mode.connectHint')}</Text>
      {sync && <UnsentNotice sync={sync} />}
      <SignInForm last={sync?.session.signIn} onSignedIn={onClose} />
    </Sheet>
  );
}

export function CopyDialog({ onClose }: Props) {
  const { t } = useWording();
  const workspace = useWorkspace();
  const { launch, modeChanges } = useStores();
  const replaces = launch.getState().standalone !== undefined;
  return (
    <LongStepDialog
      title={t('mode.copy')}
      text={t('mode.copyHint')}
      icon="copy-outline"
      destructive={replaces}
      done={t('mode.copied')}
      run={(onProgress) => modeChanges.copyToStandalone(workspace, onProgress)}
      onClose={onClose}
    >
      {replaces && <Notice tone="danger" text={t('mode.copyReplaces')} />}
      {workspace.sync && <UnsentNotice sync={workspace.sync} />}
    </LongStepDialog>
  );
}

export function ReopenDialog({ onClose }: Props) {
  const { t } = useWording();
  const { sync } = useWorkspace();
  const { leaveServer } = useStores().launch.getState();
  return (
    <ConfirmDialog
      title={t('mode.reopen')}
      text={t('mode.reopenHint')}
      icon="tablet-landscape-outline"
      confirmLabel={t('mode.reopen')}
      onConfirm={leaveServer}
      onClose={onClose}
    >
      {sync && <UnsentNotice sync={sync} />}
    </ConfirmDialog>
  );
}
