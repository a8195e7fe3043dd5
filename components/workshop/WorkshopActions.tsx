import { Button } from '@/components/ui/Button';
import { MenuItem } from '@/components/ui/Menu';
import { routes } from '@/constants/routes';
import { useWording } from '@/context/appearance';
import type { Selection } from '@/domain/lists/list';
import { mayAdd } from '@/domain/permissions/grants';
import type { Entry, Kind } from '@/domain/records/types';
import { useActor } from '@/hooks/useActor';
import { useOpen } from '@/hooks/useOpen';

const leadsToWorkshop = (kind: Kind) => kind === 'risks' || kind === 'assets';

function useWorkshopAction(assetId?: string) {
  const { t } = useWording();
  const open = useOpen();
  return {
    icon: routes.workshop.icon,
    label: t('routes.workshop'),
    disabled: !mayAdd(useActor(), 'risks'),
    onPress: () => open.screen('workshop', assetId ? { step: 'threats', assets: assetId } : {}),
  };
}

export function WorkshopButton({ kind }: { kind: Kind }) {
  const action = useWorkshopAction();
  return leadsToWorkshop(kind) && <Button {...action} />;
}

export function WorkshopListItem({ selection }: { selection: Selection }) {
  const action = useWorkshopAction();
  return leadsToWorkshop(selection.list.kind) && <MenuItem {...action} />;
}

export function WorkshopRecordItem({ entry }: { entry: Entry }) {
  const action = useWorkshopAction(entry.record.id);
  return entry.kind === 'assets' && <MenuItem {...action} />;
}
