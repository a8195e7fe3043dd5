import { Button } from '@/components/ui/Button';
import { MenuItem } from '@/components/ui/Menu';
import { routes } from '@/constants/routes';
import { useWording } from '@/context/appearance';
import type { Entry } from '@/domain/records/types';
import { useOffer } from '@/hooks/useOffer';
import { useOpen } from '@/hooks/useOpen';

function useOpenCheck(asset?: string) {
  const { t } = useWording();
  const open = useOpen();
  return (
    useOffer('requirementChecks') && {
      icon: routes.requirementChecks.icon,
      label: t('requirementChecks.open'),
      onPress: () => open.screen('requirementChecks', { asset }),
    }
  );
}

export function OpenCheckButton({ assetId }: { assetId?: string }) {
  const action = useOpenCheck(assetId);
  return action && <Button {...action} />;
}

export function OpenCheckItem({ entry: { kind, record } }: { entry: Entry }) {
  const action = useOpenCheck(record.id);
  return kind === 'assets' && action && <MenuItem {...action} />;
}
