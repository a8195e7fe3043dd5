import { Button } from '@/components/ui/Button';
import { useShowDialog } from '@/components/ui/DialogHost';
import { MenuItem } from '@/components/ui/Menu';
import { useWording } from '@/context/appearance';
import type { Selection } from '@/domain/lists/list';
import { mayAdd } from '@/domain/permissions/grants';
import type { Kind } from '@/domain/records/types';
import { isStarterKind } from '@/domain/starter/starter';
import { useActor } from '@/hooks/useActor';

import { StarterSheet } from './StarterSheet';

function useStarterAction(kind: Kind) {
  const { t } = useWording();
  const actor = useActor();
  const showDialog = useShowDialog();
  if (!isStarterKind(kind)) return undefined;
  return {
    icon: 'library-outline',
    label: t(`starter.offer.${kind}`),
    disabled: !mayAdd(actor, kind),
    onPress: () => showDialog((close) => <StarterSheet kind={kind} onClose={close} />),
  } as const;
}

export function StarterButton({ kind }: { kind: Kind }) {
  const action = useStarterAction(kind);
  return action && <Button {...action} />;
}

export function StarterMenuItem({ selection }: { selection: Selection }) {
  const action = useStarterAction(selection.list.kind);
  return action && <MenuItem {...action} />;
}
