import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useShowDialog } from '@/components/ui/DialogHost';
import { Sheet } from '@/components/ui/Sheet';
import { ShortList } from '@/components/ui/ShortList';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/context/appearance';
import { entryOf } from '@/domain/records/types';
import type { Copy } from '@/domain/sync/copy';
import { problemInWords } from '@/domain/wording/errors';
import { useIsms } from '@/hooks/useIsms';
import { useOpen } from '@/hooks/useOpen';
import { useToast } from '@/hooks/useToast';
import type { Sync } from '@/store/sync/openSync';

interface Props {
  sync: Sync;
  onClose: () => void;
}

function Remedies({ sync, ids }: { sync: Sync; ids: readonly string[] }) {
  const { t } = useWording();
  const { showError } = useToast();
  const showDialog = useShowDialog();
  const report = (error: unknown) => showError(t('errors.notSaved'), error);
  const forAll = ids.length > 1;
  const look = forAll ? { className: 'grow' } : ({ variant: 'link' } as const);

  const askToDiscard = () =>
    showDialog((close) => (
      <ConfirmDialog
        title={t('refused.discard', { count: ids.length })}
        text={t('refused.discardHint')}
        icon="arrow-undo-outline"
        confirmLabel={t('common.discard')}
        destructive
        onConfirm={() => sync.discard(ids).then(close, report)}
        onClose={close}
      />
    ));
  return (
    <>
      <Button
        {...look}
        label={t(forAll ? 'refused.retryAll' : 'common.retry')}
        onPress={() => sync.retry(ids).catch(report)}
      />
      <Button {...look} label={t(forAll ? 'refused.discardAll' : 'common.discard')} onPress={askToDiscard} />
    </>
  );
}

function RefusedChange({ copy: { kind, record, queued }, sync, onClose }: Props & { copy: Copy }) {
  const wording = useWording();
  const { records } = useIsms();
  const open = useOpen();
  function openRecord() {
    onClose();
    open.record(entryOf(kind, record));
  }
  return (
    <View className="gap-0.5 pt-3">
      <Text variant="caption">{wording.t(`${kind}.one`)}</Text>
      <Text variant="strong">{wording.label(kind, record, records)}</Text>
      {queued?.refusal && <Text color="danger">{problemInWords({ ...queued.refusal, kind }, wording)}</Text>}
      <View className="-ml-2 flex-row flex-wrap gap-x-2">
        {!record.deleted && <Button variant="link" label={wording.t('refused.open')} onPress={openRecord} />}
        <Remedies sync={sync} ids={[record.id]} />
      </View>
    </View>
  );
}

export function RefusedSheet({ sync, onClose }: Props) {
  const { t } = useWording();
  const ids = useStore(sync.status, (status) => status.refused);
  return (
    <Sheet
      title={t('refused.title')}
      light
      onClose={onClose}
      footer={ids.length > 1 && <Remedies sync={sync} ids={ids} />}
    >
      <Text color="muted">{t(ids.length > 0 ? 'refused.hint' : 'refused.none')}</Text>
      <ShortList
        items={sync.refusedOf(ids)}
        keyOf={({ record }) => record.id}
        renderItem={(copy) => <RefusedChange copy={copy} sync={sync} onClose={onClose} />}
      />
    </Sheet>
  );
}
