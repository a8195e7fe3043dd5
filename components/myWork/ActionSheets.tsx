import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { NoteSheet } from '@/components/ui/NoteSheet';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useWording } from '@/context/appearance';
import type { Action } from '@/domain/actions/action';
import { edit } from '@/domain/writing/edit';
import { useIsms } from '@/hooks/useIsms';
import { useWrite } from '@/hooks/useWrite';

interface Props {
  action: Action;
  onClose: () => void;
}

/** A corrective action cannot be finished without its root cause. */
export function RootCauseSheet({ action, onClose }: Props) {
  const { t, field, hint, label } = useWording();
  const write = useWrite();
  return (
    <NoteSheet
      title={t('myWork.finish')}
      subtitle={label('actions', action, useIsms().records)}
      label={field('actions', 'rootCause')}
      placeholder={hint('actions', 'rootCause')}
      confirmLabel={t('myWork.finish')}
      onConfirm={(rootCause) =>
        write([edit('actions', action.id, { rootCause, status: 'done' })], t('myWork.finished'))
      }
      onClose={onClose}
    />
  );
}

export function VerifySheet({ action, onClose }: Props) {
  const { t, label } = useWording();
  const write = useWrite();
  const [note, setNote] = useState(action.note);
  const answer = (effective: boolean) => async () => {
    const verified = edit('actions', action.id, { status: 'verified', effective, note });
    if (await write([verified], t('myWork.verified'))) onClose();
  };
  return (
    <Sheet
      title={t('actions.check')}
      subtitle={label('actions', action, useIsms().records)}
      size="small"
      onClose={onClose}
      footer={
        <>
          <Button label={t('myWork.ineffective')} onPress={answer(false)} />
          <Button variant="primary" label={t('myWork.effective')} onPress={answer(true)} />
        </>
      }
    >
      <TextField
        label={t('fields.note')}
        placeholder={t('myWork.howVerified')}
        multiline
        value={note}
        onChange={setNote}
      />
    </Sheet>
  );
}
