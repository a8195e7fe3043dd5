import { Tabs } from '@/components/ui/Tabs';
import type { RouteName } from '@/constants/routes';
import { useWording } from '@/context/appearance';
import { isKind } from '@/domain/records/descriptions';
import { useOpen } from '@/hooks/useOpen';

/** Switches between screens that share one entry in the drawer. */
export function SiblingTabs({ siblings, current }: { siblings: readonly RouteName[]; current: RouteName }) {
  const { t } = useWording();
  const open = useOpen();
  const tabs = siblings.map((name) => ({
    value: name,
    label: t(isKind(name) ? `${name}.many` : `routes.${name}`),
  }));
  return <Tabs tabs={tabs} value={current} onChange={open.screen} />;
}
