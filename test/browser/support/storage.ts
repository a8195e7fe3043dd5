import type { Page } from '@playwright/test';

import { Bergfried } from './Bergfried';

export async function newTab(app: Bergfried, path: string) {
  const tab = new Bergfried(await app.page.context().newPage(), app.origin);
  await tab.page.goto(app.origin + path);
  return tab;
}

/** Closes the page once `start` has written risks into a transaction that is still open, and opens another. */
export async function closeWhileWriting(app: Bergfried, start: () => Promise<void>, path: string) {
  await app.page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (value, key) {
      const request = put.call(this, value, key);
      const holdOpen = () => {
        document.body.dataset.writing = 'yes';
        this.count().onsuccess = holdOpen;
      };
      if (String(key).startsWith('records/risks')) holdOpen();
      return request;
    };
  });
  await start();
  await app.page.locator('body[data-writing]').waitFor();
  await app.page.close();
  return newTab(app, path);
}

/** Runs a request on one of the app's databases, behind its back. */
export const onDisk = (page: Page, database: string, method: 'get' | 'put' | 'count', ...values: string[]) =>
  page.evaluate(
    (call) =>
      new Promise((resolve, reject) => {
        const opening = indexedDB.open(call.database);
        opening.onsuccess = () => {
          const transaction = opening.result.transaction([...opening.result.objectStoreNames], 'readwrite');
          const store = transaction.objectStore(opening.result.objectStoreNames[0]!);
          const request: IDBRequest = Reflect.apply(store[call.method], store, call.values);
          transaction.oncomplete = () => resolve(request.result);
          transaction.onabort = reject;
        };
      }),
    { database, method, values },
  );

export async function filledDatabases(page: Page) {
  const names = await page.evaluate(async () => (await indexedDB.databases()).map(({ name }) => name!));
  const counts = await Promise.all(names.map((name) => onDisk(page, name, 'count')));
  return names.filter((_, index) => counts[index]).sort();
}
