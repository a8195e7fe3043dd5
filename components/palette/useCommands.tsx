import { useShowDialog } from '@/components/ui/DialogHost';
import type { IconName } from '@/components/ui/Icon';
import { useFrame } from '@/components/workbench/register';
import { routes } from '@/constants/routes';
import { useWording } from '@/context/appearance';
import { useWorkspace } from '@/context/workspace';
import { keysOf, present } from '@/domain/collections';
import { mayAdd } from '@/domain/permissions/grants';
import { useActor } from '@/hooks/useActor';
import { useRouteFilter } from '@/hooks/useOffer';
import { useOpen } from '@/hooks/useOpen';
import { unsavedId } from '@/store/drafts';

import { ShortcutSheet } from './ShortcutSheet';

export interface Command {
  group: 'goTo' | 'create' | 'run';
  label: string;
  icon: IconName;
  run: () => unknown;
}

export function useCommands(): Command[] {
  const { t } = useWording();
  const { registers } = useFrame();
  const { sync } = useWorkspace();
  const actor = useActor();
  const open = useOpen();
  const isAvailable = useRouteFilter();
  const showDialog = useShowDialog();

  return present<Command>([
    ...keysOf(routes)
      .filter(isAvailable)
      .map((name): Command => ({
        group: 'goTo',
        label: t(`routes.${name}`),
        icon: routes[name].icon,
        run: () => open.screen(name),
      })),
    ...keysOf(registers)
      .filter((kind) => mayAdd(actor, kind))
      .map((kind): Command => ({
        group: 'create',
        label: t(`${kind}.new`),
        icon: 'add',
        run: () => open.screen(kind, { id: unsavedId }),
      })),
    sync && { group: 'run', label: t('sync.now'), icon: 'sync-outline', run: sync.run },
    {
      group: 'run',
      label: t('shortcuts.title'),
      icon: 'keypad-outline',
      run: () => showDialog((close) => <ShortcutSheet onClose={close} />),
    },
  ]);
}
