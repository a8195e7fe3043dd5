import { MenuItem } from '@/components/ui/Menu';
import type { RecordProps } from '@/components/workbench/register';
import { useWording } from '@/context/appearance';
import { neighbourOf } from '@/domain/assets/order';
import { mayEdit } from '@/domain/permissions/grants';
import { entryOf } from '@/domain/records/types';
import { useActor } from '@/hooks/useActor';
import { useIsms } from '@/hooks/useIsms';

import { useCarryOut } from './useCarryOut';

/** Reordering for those who cannot drag. */
export function AssetMenu({ record: asset }: RecordProps<'assets'>) {
  const { t } = useWording();
  const { records } = useIsms();
  const editable = mayEdit(useActor(), entryOf('assets', asset), records);
  const carryOut = useCarryOut();

  return (['before', 'after'] as const).map((side) => {
    const neighbour = neighbourOf(asset, side, records);
    return (
      <MenuItem
        key={side}
        icon={side === 'before' ? 'arrow-up' : 'arrow-down'}
        label={t(`assets.tree.move.${side}`)}
        disabled={!editable || !neighbour}
        onPress={() => neighbour && carryOut({ type: 'move', asset, side, neighbour })}
      />
    );
  });
}
