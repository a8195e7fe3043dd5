import type { ComponentType } from 'react';

import { useWorkspace } from '@/context/workspace';
import type { Sync } from '@/store/sync/openSync';

/** A component that shows nothing in standalone mode. */
export const inServerMode = (Content: ComponentType<{ sync: Sync }>) =>
  function InServerMode() {
    const { sync } = useWorkspace();
    return sync ? <Content sync={sync} /> : null;
  };
