import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useWording } from '@/context/appearance';
import type { Kind, RecordOf, Values } from '@/domain/records/types';
import { useBusy } from '@/hooks/useBusy';
import { useHasDraft } from '@/hooks/useHasDraft';
import { useShortcut } from '@/hooks/useShortcut';

import { useEditor } from './editor';
import { RecordForm } from './RecordForm';

interface Props<K extends Kind> {
  kind: K;
  /** Absent for a new record. */
  record?: RecordOf<K>;
  /** The record that this one belongs to. Each keeps a draft of its own. */
  parentId: string;
  preset: Partial<Values<K>>;
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** The fields. */
  children: ReactNode;
}

function Buttons({ hasDraft, onClose }: { hasDraft: boolean; onClose: () => void }) {
  const { t } = useWording();
  const editor = useEditor();
  const [save] = useBusy(async () => !editor.readOnly && (await editor.save()) && onClose());
  useShortcut('save', save);

  function cancel() {
    if (hasDraft) editor.discard();
    onClose();
  }

  return (
    <>
      <Button label={t('common.cancel')} onPress={cancel} />
      <Button
        variant="primary"
        label={t('common.save')}
        shortcut="save"
        disabled={editor.readOnly}
        onPress={save}
      />
    </>
  );
}

/** The form of a record that belongs to another, above that one's screen. Closing it keeps what was typed. */
export function RecordSheet<K extends Kind>({
  kind,
  record,
  parentId,
  preset,
  children,
  ...sheet
}: Props<K>) {
  const hasDraft = useHasDraft(kind, record?.id ?? parentId);
  return (
    <RecordForm kind={kind} record={record} preset={preset} draftId={parentId}>
      <Sheet {...sheet} footer={<Buttons hasDraft={hasDraft} onClose={sheet.onClose} />}>
        {children}
      </Sheet>
    </RecordForm>
  );
}
