import { View } from 'react-native';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ShortList } from '@/components/ui/ShortList';
import { useWording } from '@/context/appearance';
import { linksTo } from '@/domain/records/links';
import type { Entry } from '@/domain/records/types';
import { edit } from '@/domain/writing/edit';
import { useIsms } from '@/hooks/useIsms';
import { useWrite } from '@/hooks/useWrite';

import { RecordSummary } from '../RecordLine';
import { useRegister } from '../register';

export function DeleteDialog({
  entry,
  onDeleted,
  onClose,
}: {
  entry: Entry;
  onDeleted?: () => void;
  onClose: () => void;
}) {
  const { kind, record } = entry;
  const { t, title } = useWording();
  const { records } = useIsms();
  const write = useWrite();
  const register = useRegister(kind);
  const references = [
    ...new Map(linksTo(entry, records).map((reference) => [reference.record.id, reference])).values(),
  ];

  async function remove() {
    if (
      !(await write(
        [edit(kind, record.id, { deleted: true })],
        t('detail.deleted', { kind: t(`${kind}.one`) }),
      ))
    )
      return;
    onClose();
    onDeleted?.();
  }

  return (
    <ConfirmDialog
      title={t('deletion.title', { title: title(kind, record, records) })}
      text={
        references.length > 0
          ? t('deletion.referenced', { count: references.length })
          : t('deletion.unreferenced')
      }
      icon="trash-outline"
      destructive
      confirmLabel={t('common.delete')}
      onConfirm={remove}
      onClose={onClose}
    >
      {register?.DeleteWarning && <register.DeleteWarning record={record} />}
      {references.length > 0 && (
        <ShortList
          items={references}
          keyOf={(reference) => reference.record.id}
          renderItem={(reference) => (
            <View className="flex-row">
              <RecordSummary entry={reference} note={t(`${reference.kind}.one`)} />
            </View>
          )}
        />
      )}
    </ConfirmDialog>
  );
}
