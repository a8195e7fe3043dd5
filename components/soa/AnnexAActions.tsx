import { Button } from '@/components/ui/Button';
import { MenuItem } from '@/components/ui/Menu';
import { useWording } from '@/context/appearance';
import { annexARefs, completeAnnexA, missingAnnexARefs } from '@/domain/controls/annexA';
import { mayAdd } from '@/domain/permissions/grants';
import { useActor } from '@/hooks/useActor';
import { useIsms } from '@/hooks/useIsms';
import { useOffer } from '@/hooks/useOffer';
import { useWrite } from '@/hooks/useWrite';

function useCompleteAnnexA() {
  const { t } = useWording();
  const write = useWrite();
  const disabled = !mayAdd(useActor(), 'controls');
  const count = missingAnnexARefs(useIsms().records).length;
  if (!useOffer('annexA') || count === 0) return undefined;
  return {
    icon: 'list-outline',
    label:
      count === annexARefs.length ? t('controls.annexA.create') : t('controls.annexA.complete', { count }),
    disabled,
    onPress: () => write(completeAnnexA, t('controls.annexA.done'), t('controls.annexA.titles')),
  } as const;
}

export function AnnexAButton() {
  const action = useCompleteAnnexA();
  return action && <Button {...action} />;
}

export function AnnexAMenuItem() {
  const action = useCompleteAnnexA();
  return action && <MenuItem {...action} />;
}
