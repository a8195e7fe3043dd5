import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { RestoreButton } from '@/components/backup/RestoreButton';
import { RestorePreview } from '@/components/backup/RestorePreview';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { useShowDialog } from '@/components/ui/DialogHost';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useStores } from '@/context/app';
import { useWording } from '@/context/appearance';
import { isUnused } from '@/domain/api/move';
import { present } from '@/domain/collections';
import { organisationName } from '@/domain/organisation/organisation';
import { nameOf } from '@/domain/organisation/user';
import { mayActAs } from '@/domain/permissions/grants';
import { useActor } from '@/hooks/useActor';
import { useIsms } from '@/hooks/useIsms';
import { useToast } from '@/hooks/useToast';
import type { BackupContents } from '@/lib/backup/readBackup';
import type { WorkspaceInfo } from '@/store/openWorkspace';
import type { MoveSource } from '@/store/sync/changeMode';
import type { Sync } from '@/store/sync/openSync';

import { inServerMode } from './inServerMode';
import { LongStepDialog } from './LongStepDialog';

interface Props {
  sync: Sync;
  source: MoveSource;
  backup?: BackupContents;
  onClose: () => void;
}

function MoveDialog({ sync, source, backup, onClose }: Props) {
  const { info, records } = source;
  const { t } = useWording();
  const { moveToServer } = useStores().modeChanges;
  const own = useIsms().records;
  const name = nameOf(info.userId, records);
  const myName = nameOf(useActor().id, own);
  const [isMe, setIsMe] = useState(!backup || name === myName);
  const names = { source: organisationName(records), target: organisationName(own) };

  return (
    <LongStepDialog
      title={t(backup ? 'mode.moveBackup' : 'mode.move')}
      text={t('mode.moveHint', { ...names, address: sync.session.signIn.address })}
      icon="cloud-upload-outline"
      done={t('mode.moved')}
      run={(onProgress) => moveToServer(source, sync, { userId: isMe ? info.userId : undefined, onProgress })}
      onClose={onClose}
    >
      <Text color="muted">
        {present([t('mode.moveSignatures'), !backup && t('mode.moveErases')]).join(' ')}
      </Text>
      {backup && <RestorePreview backup={backup} />}
      <Checkbox label={t('mode.sameAs', { name })} value={isMe} onChange={setIsMe} />
    </LongStepDialog>
  );
}

/** For the officer of an organisation that has no records yet. */
export const MoveOffer = inServerMode(function MoveOffer({ sync }) {
  const { t } = useWording();
  const { readForMove } = useStores().modeChanges;
  const showDialog = useShowDialog();
  const { showError } = useToast();
  const standalone = useStore(useStores().launch, (launch) => launch.standalone);
  const [actor, { records }] = [useActor(), useIsms()];
  if (!mayActAs(actor, 'officer') || !isUnused(records)) return null;

  async function ask(info: WorkspaceInfo) {
    const source = await readForMove(info);
    showDialog((close) => <MoveDialog sync={sync} source={source} onClose={close} />);
  }

  const actions = (
    <View className="max-w-full flex-row flex-wrap justify-end">
      {standalone && (
        <Button
          variant="link"
          icon="cloud-upload-outline"
          label={t('mode.move')}
          onPress={() => ask(standalone).catch((error: unknown) => showError(t('shell.cannotOpen'), error))}
        />
      )}
      <RestoreButton
        variant="link"
        label={t('mode.moveBackup')}
        whenChecked={(restore, close) => (
          <MoveDialog sync={sync} source={restore} backup={restore} onClose={close} />
        )}
      />
    </View>
  );
  return <Notice tone="accent" text={t('mode.empty')} action={actions} />;
});
