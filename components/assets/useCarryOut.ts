import { useWording } from '@/context/appearance';
import { type Drop, dropEdits } from '@/domain/assets/drop';
import { assetList } from '@/domain/assets/list';
import { sortNameOf } from '@/domain/lists/select';
import { useParams } from '@/hooks/useParams';
import { useToast } from '@/hooks/useToast';
import { useWrite } from '@/hooks/useWrite';

import { useRefuseLink } from './useRefuseLink';

/** Links, unlinks or moves an asset, or says why not. */
export function useCarryOut() {
  const { t } = useWording();
  const [filters] = useParams();
  const write = useWrite();
  const toast = useToast();
  const refuseLink = useRefuseLink();
  const isInOwnOrder = sortNameOf({ list: assetList, filters }) === 'own';

  return (drop: Drop) => {
    if (drop.type === 'refuse') refuseLink();
    else if (drop.type !== 'move') {
      const names = { asset: drop.asset.name, primary: drop.primary.name };
      void write(({ records }) => dropEdits(drop, records), t(`assets.tree.done.${drop.type}`, names));
    } else if (isInOwnOrder) void write(({ records }) => dropEdits(drop, records));
    else
      toast.show({ tone: 'info', title: t('assets.tree.notMoved'), detail: t('assets.tree.notMovedHint') });
  };
}
