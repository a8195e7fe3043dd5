import type { ComponentType } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { useShowDialog } from '@/components/ui/DialogHost';
import type { IconName } from '@/components/ui/Icon';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useStores } from '@/context/app';
import { useWording } from '@/context/appearance';
import { useWorkspace } from '@/context/workspace';
import type { Sync } from '@/store/sync/openSync';

import { ConnectSheet, CopyDialog, ReopenDialog } from './ModeDialogs';
import { MoveOffer } from './MoveOffer';
import { summaryOf } from './summary';

interface OpenerProps {
  label: string;
  icon: IconName;
  Dialog: ComponentType<{ onClose: () => void }>;
}

function Opener({ Dialog, ...button }: OpenerProps) {
  const showDialog = useShowDialog();
  return <Button {...button} onPress={() => showDialog((close) => <Dialog onClose={close} />)} />;
}

function ServerMode({ sync }: { sync: Sync }) {
  const wording = useWording();
  const { t } = wording;
  const { standalone } = useStore(useStores().launch);
  const { text } = summaryOf(useStore(sync.status), wording);
  return (
    <>
      <View>
        <Text selectable>{[t('signIn.address'), sync.session.signIn.address].join(': ')}</Text>
        <Text variant="caption">{text}</Text>
      </View>
      <MoveOffer />
      <ButtonRow>
        <Button icon="sync-outline" label={t('sync.now')} onPress={sync.run} />
        <Opener icon="swap-horizontal-outline" label={t('mode.change')} Dialog={ConnectSheet} />
        <Opener icon="copy-outline" label={t('mode.copy')} Dialog={CopyDialog} />
        {standalone && (
          <Opener icon="tablet-landscape-outline" label={t('mode.reopen')} Dialog={ReopenDialog} />
        )}
      </ButtonRow>
    </>
  );
}

export function ModeSection() {
  const { t } = useWording();
  const { sync, info } = useWorkspace();
  return (
    <Card large title={t('mode.title')} aside={<Tag tone="accent" label={t(`mode.${info.mode}`)} />}>
      {sync ? (
        <ServerMode sync={sync} />
      ) : (
        <>
          <Text color="muted">{t('mode.standaloneHint')}</Text>
          <ButtonRow>
            <Opener icon="cloud-outline" label={t('mode.connect')} Dialog={ConnectSheet} />
          </ButtonRow>
        </>
      )}
    </Card>
  );
}
