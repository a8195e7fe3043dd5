import { useStore } from 'zustand';

import { RestoreButton } from '@/components/backup/RestoreButton';
import { StandaloneSetup } from '@/components/launch/StandaloneSetup';
import { Welcome } from '@/components/launch/Welcome';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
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
      return null;
    case 'firstLaunch':
      return (
        <Welcome>
          <StandaloneSetup />
          <RestoreButton variant="link" />
        </Welcome>
      );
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
    case 'open':
      return (
        <WorkspaceContext value={stage.workspace}>
          <Navigator key={stage.workspace.info.database} />
        </WorkspaceContext>
      );
  }
}
