import { useStore } from 'zustand';

import { RestoreButton } from '@/components/backup/RestoreButton';
import { FirstLaunch } from '@/components/launch/FirstLaunch';
import { ServerGate } from '@/components/launch/ServerGate';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import { useStores } from '@/context/app';
import { useWording } from '@/context/appearance';
import { WorkspaceContext } from '@/context/workspace';
import { errorInWords } from '@/domain/wording/errors';

import { Navigator } from './Navigator';

/** What the app shows at each stage of opening the device's workspace. */
export function Stages() {
  const wording = useWording();
  const { t } = wording;
  const { stage, start } = useStore(useStores().launch);

  switch (stage.name) {
    case 'loading':
      return <Skeleton label={t('shell.loading')} />;
    case 'firstLaunch':
      return <FirstLaunch {...stage} />;
    case 'elsewhere':
      return (
        <EmptyState icon="browsers-outline" title={t('shell.elsewhere')} text={t('shell.elsewhereHint')}>
          <Button variant="primary" label={t('shell.takeOver')} onPress={() => start({ takeOver: true })} />
        </EmptyState>
      );
    case 'failed':
      return (
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={t('shell.cannotOpen')}
          text={errorInWords(stage.error, wording)}
        >
          <Button variant="primary" label={t('common.retry')} onPress={start} />
          <RestoreButton />
        </EmptyState>
      );
    case 'open': {
      const { info, sync } = stage.workspace;
      return (
        <WorkspaceContext key={info.database} value={stage.workspace}>
          {sync ? (
            <ServerGate sync={sync}>
              <Navigator />
            </ServerGate>
          ) : (
            <Navigator />
          )}
        </WorkspaceContext>
      );
    }
  }
}
