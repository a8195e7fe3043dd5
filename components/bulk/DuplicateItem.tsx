import { MenuItem } from '@/components/ui/Menu';
import { isRouteName } from '@/constants/routes';
import { useWording } from '@/context/appearance';
import { duplicateOf } from '@/domain/bulk/duplicate';
import { mayAdd } from '@/domain/permissions/grants';
import { describe } from '@/domain/records/descriptions';
import type { Entry } from '@/domain/records/types';
import { useActor } from '@/hooks/useActor';
import { useOpenCopy } from '@/hooks/useOpenCopy';

/** Opens a copy as a new record, which exists once it is saved. */
export function DuplicateItem({ entry }: { entry: Entry }) {
  const { kind } = entry;
  const { t } = useWording();
  const actor = useActor();
  const openCopy = useOpenCopy();
  const { lifetime, idOf } = describe(kind);
  if (!isRouteName(kind) || lifetime === 'single' || idOf) return null;

  const duplicate = () =>
    openCopy(
      kind,
      duplicateOf(entry, (title) => t('bulk.copyOf', { title })),
    );
  return (
    <MenuItem
      icon="copy-outline"
      label={t('bulk.duplicate')}
      disabled={!mayAdd(actor, kind)}
      onPress={duplicate}
    />
  );
}
