import { useCallback } from 'react';

import { useWording } from '@/context/appearance';
import { useWorkspace } from '@/context/workspace';
import { unique } from '@/domain/collections';
import type { Change } from '@/domain/writing/edit';
import type { Plan } from '@/domain/writing/plan';
import { canUndo, planUndo } from '@/domain/writing/undo';
import { isOutOfReach } from '@/lib/backend/Backend';
import type { OnProgress } from '@/lib/pause';
import type { Edits } from '@/store/writer';

import { useToast } from './useToast';

/** Undoing more than these, such as an import, takes long enough to say so. */
const noticeableChanges = 2_000;

/**
 * Writes, and tells the user how it went: `done` with a way to undo, or else the cause.
 * Answers with the changes, or with nothing if the write failed.
 */
export function useWrite() {
  const { writer, sync } = useWorkspace();
  const { t, field } = useWording();
  const toast = useToast();

  return useCallback(
    (edits: Edits | Plan, done?: string, detail?: string, onProgress?: OnProgress) => {
      const attempt = (...wanted: Parameters<typeof writer.write>) =>
        writer.write(...wanted).catch((error: unknown) => {
          toast.showError(t('errors.notSaved'), error);
          return undefined;
        });

      async function undo(changes: Change[]) {
        const plan = planUndo(changes, writer.context().records);
        if (changes.length > noticeableChanges) toast.show({ tone: 'info', title: t('detail.undoing') });
        if (!(await attempt(plan.edits))) return;
        const fields = unique(plan.kept.map((kept) => field(kept.kind, kept.field))).join(', ');
        toast.show({
          tone: fields ? 'warning' : 'info',
          title: t('detail.undone'),
          detail: fields && t('detail.keptOnUndo', { fields }),
        });
      }

      return attempt(edits, onProgress).then((changes) => {
        if (changes && done) {
          const action = canUndo(changes)
            ? { label: t('common.undo'), run: () => void undo(changes) }
            : undefined;
          const later = isOutOfReach(sync?.status.getState().error) ? t('sync.later') : undefined;
          toast.show({ tone: 'success', title: done, detail: detail ?? later, action });
        }
        return changes;
      });
    },
    [writer, sync, t, field, toast],
  );
}
