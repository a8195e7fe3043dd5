import { useShowDialog } from '@/components/ui/DialogHost';
import { IconButton } from '@/components/ui/IconButton';
import { Menu, MenuItem } from '@/components/ui/Menu';
import { useWording } from '@/context/appearance';
import { mayDelete } from '@/domain/permissions/grants';
import { describe } from '@/domain/records/descriptions';
import type { Entry } from '@/domain/records/types';
import { useActor } from '@/hooks/useActor';
import { useIsms } from '@/hooks/useIsms';

import { useFrame, useRegister } from '../register';
import { DeleteDialog } from './DeleteDialog';

export function RecordActions({ entry, onDeleted }: { entry: Entry; onDeleted?: () => void }) {
  const { t } = useWording();
  const { records } = useIsms();
  const actor = useActor();
  const { recordMenus } = useFrame();
  const register = useRegister(entry.kind);
  const showDialog = useShowDialog();
  const { lifetime } = describe(entry.kind);

  return (
    <Menu
      label={t('detail.actions')}
      trigger={(open) => <IconButton icon="ellipsis-horizontal" label={t('detail.actions')} onPress={open} />}
    >
      {register?.RecordMenu && <register.RecordMenu record={entry.record} />}
      {recordMenus.map((Items, index) => (
        <Items key={index} entry={entry} />
      ))}
      {lifetime === undefined && (
        <MenuItem
          icon="trash-outline"
          destructive
          label={t('common.delete')}
          disabled={!mayDelete(actor, entry, records)}
          onPress={() =>
            showDialog((close) => <DeleteDialog entry={entry} onDeleted={onDeleted} onClose={close} />)
          }
        />
      )}
    </Menu>
  );
}
