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
import { useFetched } from '@/hooks/useFetched';
import { useHasPainted } from '@/hooks/useHasPainted';

/** The modules are half of the download. The first launch shows without them, and fetches them meanwhile. */
function useModules() {
  const { stage, hasFoundWorkspace = false } = useStore(useStores().launch);
  const isWanted = useHasPainted(stage.name !== 'loading') || hasFoundWorkspace;
  // React's `lazy` would keep the skeleton up for 300 ms, however soon they arrive.
  return useFetched(async () => (isWanted ? import('./Navigator') : undefined), isWanted);
}

/** What the app shows at each stage of opening the device's workspace. */
export function Stages() {
  const wording = useWording();
  const { t } = wording;
  const { stage, start } = useStore(useStores().launch);
  const modules = useModules();

  const loading = <Skeleton label={t('shell.loading')} />;
  const failure = (error: unknown, retry: () => unknown) => (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('shell.cannotOpen')}
      text={errorInWords(error, wording)}
    >
      <Button variant="primary" label={t('common.retry')} onPress={retry} />
      {stage.name === 'failed' && <RestoreButton />}
    </EmptyState>
  );

  switch (stage.name) {
    case 'loading':
      return loading;
    case 'firstLaunch':
      return <FirstLaunch {...stage} />;
    case 'elsewhere':
      return (
        <EmptyState icon="browsers-outline" title={t('shell.elsewhere')} text={t('shell.elsewhereHint')}>
          <Button variant="primary" label={t('shell.takeOver')} onPress={() => start({ takeOver: true })} />
        </EmptyState>
      );
    case 'failed':
      return failure(stage.error, start);
    case 'open': {
      if (!modules.value) return modules.error ? failure(modules.error, modules.reload) : loading;
      const { Navigator } = modules.value;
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
