import { MenuItem } from '@/components/ui/Menu';
import { isRouteName } from '@/constants/routes';
import { useWording } from '@/context/appearance';
import { duplicateOf } from '@/domain/bulk/duplicate';
import { mayAdd } from '@/domain/permissions/grants';
import { describe } from '@/domain/records/descriptions';
import type { Entry } from '@/domain/records/types';
import { useActor } from '@/hooks/useActor';
import { useHasDraft } from '@/hooks/useHasDraft';
import { useOpen } from '@/hooks/useOpen';
import { useToast } from '@/hooks/useToast';
import { unsavedId } from '@/store/drafts';

/** Opens a copy as a new record, which exists once it is saved. */
export function DuplicateItem({ entry }: { entry: Entry }) {
  const { kind } = entry;
  const { t } = useWording();
  const actor = useActor();
  const open = useOpen();
  const toast = useToast();
  const isDraftInTheWay = useHasDraft(kind, unsavedId);
  const { lifetime, idOf } = describe(kind);
  if (!isRouteName(kind) || lifetime === 'single' || idOf) return null;

  const duplicate = () => {
    if (isDraftInTheWay)
      toast.show({ tone: 'warning', title: t('bulk.notCopied'), detail: t('bulk.draftFirst') });
    open.newRecord(kind, isDraftInTheWay ? {} : duplicateOf(entry, (title) => t('bulk.copyOf', { title })));
  };
  return (
    <MenuItem
      icon="copy-outline"
      label={t('bulk.duplicate')}
      disabled={!mayAdd(actor, kind)}
      onPress={duplicate}
    />
  );
}
