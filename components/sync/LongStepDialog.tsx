import { type ComponentProps, useState } from 'react';

import { useProgress } from '@/components/backup/useProgress';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useWording } from '@/context/appearance';
import { errorInWords } from '@/domain/wording/errors';
import { useBusy } from '@/hooks/useBusy';
import { useToast } from '@/hooks/useToast';

type Props = Omit<ComponentProps<typeof ConfirmDialog>, 'onConfirm' | 'confirmLabel'> & {
  run: (onProgress: (share: number) => void) => Promise<void>;
  done: string;
};

/** Asks before a step that takes a while, then shows its progress. Closing it stops the step. */
export function LongStepDialog({ run, done, children, ...dialog }: Props) {
  const wording = useWording();
  const toast = useToast();
  const { share, onProgress } = useProgress();
  const [failure, setFailure] = useState('');

  const [start, busy] = useBusy(async () => {
    setFailure('');
    try {
      await run(onProgress);
      dialog.onClose();
      toast.show({ tone: 'success', title: done });
    } catch (error) {
      setFailure(errorInWords(error, wording));
    }
  });
  return (
    <ConfirmDialog {...dialog} confirmLabel={dialog.title} disabled={busy} onConfirm={start}>
      {children}
      {busy && <ProgressBar label={dialog.title} share={share} />}
      {failure ? <Notice tone="danger" text={failure} /> : null}
    </ConfirmDialog>
  );
}
