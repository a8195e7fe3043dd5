import type { Workspace } from '@/store/openWorkspace';

import { requiredContext } from './requiredContext';

export const [WorkspaceContext, useWorkspace] = requiredContext<Workspace>('workspace');
