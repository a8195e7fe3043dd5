import type { RouteName } from '@/constants/routes';
import { useWording } from '@/context/appearance';
import { useWorkspace } from '@/context/workspace';
import type { Kind, Values } from '@/domain/records/types';
import { draftKey, unsavedId } from '@/store/drafts';

import { useOpen } from './useOpen';
import { useToast } from './useToast';

/** Opens a new record with another's values. A new record that was already begun opens instead, as it was left. */
export function useOpenCopy() {
  const { t } = useWording();
  const { drafts } = useWorkspace();
  const open = useOpen();
  const toast = useToast();

  return <K extends Kind & RouteName>(kind: K, values: Partial<Values<K>>) => {
    if (!drafts.getState().drafts[draftKey(kind, unsavedId)]) return open.newRecord(kind, values);
    toast.show({ tone: 'warning', title: t('bulk.notCopied'), detail: t('bulk.draftFirst') });
    open.screen(kind, { id: unsavedId });
  };
}
