import { serve } from '@/lib/worker';

import { packTable } from './packedTable';
import { readBytes } from './readBytes';

export async function readPacked(...input: Parameters<typeof readBytes>) {
  const source = await readBytes(...input);
  return { ...source, tables: source.tables.map(packTable) };
}

serve(readPacked);
