import { readFile } from 'node:fs/promises';

import type { Bergfried } from './Bergfried';

/** Presses a button that opens the file picker, and picks a path, or files with these names and bytes. */
export async function pickFiles(
  app: Bergfried,
  button: string,
  files: string | Record<string, Uint8Array | string>,
) {
  const [picker] = await Promise.all([app.page.waitForEvent('filechooser'), app.press(button)]);
  if (typeof files === 'string') return picker.setFiles(files);
  await picker.setFiles(
    Object.entries(files).map(([name, bytes]) => ({
      name,
      mimeType: name.endsWith('.png') ? 'image/png' : 'application/octet-stream',
      buffer: Buffer.from(bytes),
    })),
  );
}

export async function downloadFrom(app: Bergfried, button: string | RegExp) {
  const [download] = await Promise.all([
    app.page.waitForEvent('download', { timeout: 60_000 }),
    app.press(button),
  ]);
  const path = await download.path();
  return { name: download.suggestedFilename(), path, bytes: await readFile(path) };
}

export async function exportBackup(app: Bergfried) {
  await app.openModule('Settings');
  await app.press('Export backup');
  return downloadFrom(app, 'Export');
}
