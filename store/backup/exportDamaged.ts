import { utf8 } from '@/lib/crypto/encoding';
import type { Services } from '@/lib/services';
import type { Workspace } from '@/store/openWorkspace';

/** Hands over what cannot be read, just as it is stored, so that someone can rescue records from it. */
export async function exportDamaged({ storage }: Workspace, { files }: Services): Promise<void> {
  const values = await storage.database.getMany(storage.damaged.map(({ key }) => key));
  const parts = [utf8(JSON.stringify(values, null, 2))];
  await files.save({ name: 'Bergfried damaged.json', mime: 'application/json', parts });
}
