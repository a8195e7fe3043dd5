import { serve } from '@/lib/worker';

import { readBytes } from './readBytes';

/** With each row as JSON, since the page could not take in a clone of every cell between two frames. */
export async function readPacked(...input: Parameters<typeof readBytes>) {
  const source = await readBytes(...input);
  return {
    ...source,
    tables: source.tables.map(({ name, rows }) => ({ name, rows: rows.map((row) => JSON.stringify(row)) })),
  };
}

serve(readPacked);
