import type { Page } from '@playwright/test';

import { memoryStorage } from './memoryStorage';
import type { Scenario } from './Scenario';
import { seedDevice, seededDatabase } from './seedDevice';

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

export async function seedBrowser(page: Page, origin: string, scenario: Scenario): Promise<void> {
  const device = memoryStorage();
  await seedDevice(device, scenario);

  await page.route(`${origin}/seeding`, (route) => route.fulfill({ contentType: 'text/html', body: '' }), {
    times: 1,
  });
  await page.goto(`${origin}/seeding`);
  for (const [name, entries] of device.databases)
    await page.evaluate(fillDatabase, [name, 'entries', JSON.stringify([...entries])] as const);
  const blobs = [...scenario.files].map(([hash, bytes]) => [hash, Buffer.from(bytes).toString('base64')]);
  await page.evaluate(fillDatabase, [`${seededDatabase}-blobs`, 'blobs', JSON.stringify(blobs)] as const);
}
