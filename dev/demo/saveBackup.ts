import { writeFile } from 'node:fs/promises';

import { writeBackup } from '@/lib/backup/writeBackup';

import { memoryBlobStore } from '../memoryStorage';
import type { Scenario } from '../Scenario';

export function saveBackup({ records, history, files, actor, now }: Scenario, path: string): Promise<void> {
  const exportedAt = now.toISOString();
  const origin = { id: 'demo', createdAt: history[0]?.at ?? exportedAt, userId: actor.id, exportedAt };
  return writeFile(path, writeBackup({ origin, records, history: [history], blobs: memoryBlobStore(files) }));
}
