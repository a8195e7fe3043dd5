/** The service worker downloads the rest of the app, which should not hold up the first screen. */
const delayMs = 2_000;

/** Asks the browser to keep the records when space runs low, and the app's files for a start without a network. */
export function stayOnDevice(): void {
  // A private window refuses both or lacks them, and the app works without.
  const ask = async (request: () => Promise<unknown>) => request();
  setTimeout(
    () =>
      Promise.allSettled([
        ask(() => navigator.storage.persist()),
        ask(() => navigator.serviceWorker.register('/sw.js')),
      ]),
    delayMs,
  );
}
