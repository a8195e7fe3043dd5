import { type ReactNode, useMemo } from 'react';

import { Button } from '@/components/ui/Button';
import { OnShortcut } from '@/components/ui/OnShortcut';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { RegisterKind } from '@/components/workbench/register';
import { useWording } from '@/context/appearance';
import { useWorkspace } from '@/context/workspace';
import { previewBulk } from '@/domain/bulk/preview';
import type { Batch } from '@/domain/bulk/steps';
import type { Records } from '@/domain/records/Records';
import type { Edit } from '@/domain/writing/edit';
import { useBusy } from '@/hooks/useBusy';
import { useIsms } from '@/hooks/useIsms';
import { useWrite } from '@/hooks/useWrite';

import { Consequences } from './Consequences';

export interface Ticked {
  kind: RegisterKind;
  ids: readonly string[];
  onDone: () => void;
}

interface Props extends Ticked {
  step: 'change' | 'delete';
  title: string;
  editsFor: (batch: Batch, records: Records) => Edit[];
  onClose: () => void;
  children?: ReactNode;
}

/** Says what a bulk edit would do while it is being filled in, and then does it in one write. */
export function BulkSheet({ kind, ids, step, title, editsFor, onDone, onClose, children }: Props) {
  const { t } = useWording();
  const { records } = useIsms();
  const { writer } = useWorkspace();
  const write = useWrite();
  const wanted = useMemo(
    () => editsFor({ kind, chosen: records.getMany(kind, ids) }, records),
    [editsFor, kind, ids, records],
  );
  const preview = useMemo(() => previewBulk(wanted, writer.context()), [wanted, writer]);
  const count = preview.edits.length;

  async function apply() {
    if (count === 0 || !(await write(preview.edits, t(`bulk.${step}.done`, { count })))) return;
    onClose();
    onDone();
  }
  const [applyOnce] = useBusy(apply);

  return (
    <Sheet
      title={title}
      subtitle={t(`${kind}.count`, { count: ids.length })}
      onClose={onClose}
      footer={
        <>
          <Button label={t('common.cancel')} onPress={onClose} />
          <Button
            variant={step === 'delete' ? 'danger' : 'primary'}
            label={t(`bulk.${step}.confirm`, { count })}
            disabled={count === 0}
            onPress={applyOnce}
          />
        </>
      }
    >
      {children}
      <Consequences {...preview} />
      {wanted.length > preview.refused.length && (
        <Text variant="caption">{t(count > 0 ? 'bulk.oneStep' : 'bulk.nothingToChange')}</Text>
      )}
      {step === 'change' && <OnShortcut shortcut="save" run={applyOnce} />}
    </Sheet>
  );
}
