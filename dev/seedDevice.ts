import type { Services } from '@/lib/services';
import { WorkspaceStorage } from '@/lib/storage/WorkspaceStorage';
import type { WorkspaceInfo } from '@/store/openWorkspace';

import type { Scenario } from './Scenario';

export const seededDatabase = 'bergfried-seeded';

/** Puts a scenario into a device's storage as its standalone workspace, before the app first starts there. */
export async function seedDevice(
  { openDatabase, openBlobStore }: Pick<Services, 'openDatabase' | 'openBlobStore'>,
  scenario: Scenario,
): Promise<void> {
  const info: WorkspaceInfo = {
    id: 'seeded',
    database: seededDatabase,
    mode: 'standalone',
    createdAt: scenario.now.toISOString(),
    userId: scenario.actor.id,
    role: scenario.actor.role,
  };
  await (await WorkspaceStorage.open(openDatabase(seededDatabase))).save(scenario.entries, scenario.history);
  for (const bytes of scenario.files.values()) await openBlobStore(seededDatabase).put(bytes);
  await openDatabase('bergfried').setItem('workspace', JSON.stringify(info));
}
