import type { Gaps } from '@/domain/backup/contents';
import { dayOf } from '@/domain/calendar';
import { organisationName } from '@/domain/organisation/organisation';
import type { OnProgress } from '@/lib/pause';
import type { Services } from '@/lib/services';
import type { Workspace } from '@/store/openWorkspace';

export interface BackupOptions {
  passphrase?: string;
  onProgress?: OnProgress;
}

export async function exportBackup(
  { info, isms, history, blobs }: Workspace,
  { files, clock, newId, createCipher }: Services,
  { passphrase, onProgress }: BackupOptions,
) {
  const { writeBackup, sealBackup } = await import('@/lib/backup');
  const { records } = isms.getState();
  const exportedAt = clock.now().toISOString();
  const origin = { id: info.id, createdAt: info.createdAt, userId: info.userId, exportedAt };
  const gaps: Gaps = { missingFiles: [], unreadable: 0 };

  const parts = writeBackup(
    { origin, records, history: history.all(() => (gaps.serverOutOfReach = true)), blobs },
    { onProgress, onGaps: (found) => Object.assign(gaps, found) },
  );
  await files.save({
    name: `Bergfried ${organisationName(records)} ${dayOf(exportedAt)}.json`,
    mime: 'application/json',
    parts: passphrase ? sealBackup(parts, { passphrase, createCipher }, newId()) : parts,
  });
  return { exportedAt, gaps };
}
