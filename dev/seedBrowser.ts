import type { Page } from '@playwright/test';

import { WorkspaceStorage } from '@/lib/storage/WorkspaceStorage';
import type { WorkspaceInfo } from '@/store/openWorkspace';

import { memoryStorage } from './memoryStorage';
import type { Scenario } from './Scenario';

/** Runs in the page, and stores the entries as AsyncStorage or the blob store would. Blobs come in Base64. */
function fillDatabase([name, store, json]: readonly [string, 'entries' | 'blobs', string]) {
  return new Promise((resolve, reject) => {
    const opening = indexedDB.open(name, 1);
    opening.onupgradeneeded = () => opening.result.createObjectStore(store);
    opening.onerror = reject;
    opening.onsuccess = () => {
      const transaction = opening.result.transaction(store, 'readwrite');
      for (const [key, value] of JSON.parse(json) as [string, string][]) {
        const stored = store === 'blobs' ? Uint8Array.from(atob(value), (byte) => byte.charCodeAt(0)) : value;
        transaction.objectStore(store).put(stored, key);
      }
      transaction.oncomplete = () => resolve(opening.result.close());
      transaction.onabort = reject;
    };
  });
}

/** Puts a scenario into a browser's storage as its standalone workspace, before the app first starts there. */
export async function seedBrowser(page: Page, origin: string, scenario: Scenario): Promise<void> {
  const { databases, openDatabase } = memoryStorage();
  const { id: userId, role } = scenario.actor;
  const info: WorkspaceInfo = {
    id: 'seeded',
    database: 'bergfried-seeded',
    mode: 'standalone',
    createdAt: scenario.now.toISOString(),
    userId,
    role,
  };
  await (await WorkspaceStorage.open(openDatabase(info.database))).save(scenario.entries, scenario.history);
  await openDatabase('bergfried').setItem('workspace', JSON.stringify(info));

  await page.route(`${origin}/seeding`, (route) => route.fulfill({ contentType: 'text/html', body: '' }), {
    times: 1,
  });
  await page.goto(`${origin}/seeding`);
  for (const [name, entries] of databases)
    await page.evaluate(fillDatabase, [name, 'entries', JSON.stringify([...entries])] as const);
  const blobs = [...scenario.files].map(([hash, bytes]) => [hash, Buffer.from(bytes).toString('base64')]);
  await page.evaluate(fillDatabase, [`${info.database}-blobs`, 'blobs', JSON.stringify(blobs)] as const);
}
