import { filesIn, filesInHistory } from '@/domain/backup/contents';
import { Failure } from '@/domain/failure';
import { eachFileOnce, type StoredFile } from '@/domain/records/files';

import type { Workspace } from './openWorkspace';

interface RemovedFiles {
  hashes: string[];
  /** Those that the history names. The others were picked and never saved. */
  named: StoredFile[];
}

/** The stored files that no record, deleted record, approved version or draft needs. */
export async function findRemovedFiles({
  storage,
  isms,
  drafts,
  history,
  blobs,
}: Workspace): Promise<RemovedFiles> {
  // A record that may yet be rescued could name any of them.
  if (storage.damaged.length > 0) throw new Failure('files.removed.damaged');
  const stored = await blobs.hashes();
  const needed = new Set(filesIn(isms.getState().records).map(({ hash }) => hash));
  const drafted = JSON.stringify(drafts.getState().drafts);
  const removed = new Set(stored.filter((hash) => !needed.has(hash) && !drafted.includes(hash)));

  const former: StoredFile[] = [];
  for await (const entries of removed.size > 0 ? history.all() : []) former.push(...filesInHistory(entries));
  return { hashes: [...removed], named: eachFileOnce(former).filter(({ hash }) => removed.has(hash)) };
}

/** Answers with how many. It looks again, since an undo may have brought one back after it was `offered`. */
export const eraseRemovedFiles = (workspace: Workspace, offered: readonly string[]): Promise<number> =>
  workspace.writer.inTurn(async () => {
    const hashes = (await findRemovedFiles(workspace)).hashes.filter((hash) => offered.includes(hash));
    await workspace.blobs.remove(hashes);
    return hashes.length;
  });
