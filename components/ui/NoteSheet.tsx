import { type ReactNode, useState } from 'react';

import { useWording } from '@/context/appearance';
import { isEmpty } from '@/domain/records/values';
import { useBusy } from '@/hooks/useBusy';

import { Button } from './Button';
import { OnShortcut } from './OnShortcut';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

interface Props {
  title: string;
  subtitle?: string;
  label: string;
  placeholder?: string;
  confirmLabel: string;
  optional?: boolean;
  /** The step is not open to the user. The children say why. */
  blocked?: boolean;
  /** The sheet stays open, with its text, unless this answers with something. */
  onConfirm: (note: string) => Promise<unknown>;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks for the reason that goes with a step, such as closing or signing. */
export function NoteSheet({
  title,
  subtitle,
  label,
  placeholder,
  confirmLabel,
  optional,
  blocked,
  onConfirm,
  onClose,
  children,
}: Props) {
  const { t } = useWording();
  const [note, setNote] = useState('');
  const [tried, setTried] = useState(false);
  const missing = !optional && isEmpty(note);
  const [confirm] = useBusy(async () => {
    if (blocked) return;
    setTried(true);
    if (!missing && (await onConfirm(note))) onClose();
  });

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      onClose={onClose}
      footer={
        <>
          <Button label={t('common.cancel')} onPress={onClose} />
          <Button label={confirmLabel} variant="primary" disabled={blocked} onPress={confirm} />
        </>
      }
    >
      {children}
      {!blocked && (
        <TextField
          label={label}
          placeholder={placeholder}
          multiline
          autoFocus
          value={note}
          onChange={setNote}
          error={tried && missing ? t('problems.required') : undefined}
        />
      )}
      <OnShortcut shortcut="save" run={confirm} />
    </Sheet>
  );
}
