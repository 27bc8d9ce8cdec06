import type { Page } from '@playwright/test';

/** Everything that the page's origin has stored, as names and raw bytes. */
export async function readBrowserStores(page: Page) {
  const entries = await page.evaluate(async () => {
    const settled = (request) =>
      new Promise(
        (resolve) => (request.onsuccess = () => resolve(request.result)),
      );
    const found = [
      ['cookies', document.cookie],
      ...Object.entries(localStorage),
      ...Object.entries(sessionStorage),
    ];
    for (const { name } of await indexedDB.databases()) {
      const database = await settled(indexedDB.open(name));
      for (const storeName of database.objectStoreNames) {
        const store = database.transaction(storeName).objectStore(storeName);
        const [keys, values] = await Promise.all(
          [store.getAllKeys(), store.getAll()].map(settled),
        );
        keys.forEach((key, at) =>
          found.push([`${storeName}/${key}`, values[at]]),
        );
      }
      database.close();
    }
    for (const name of await caches.keys()) {
      for (const { url } of await (await caches.open(name)).keys()) {
        found.push([`caches${new URL(url).pathname}`, '']);
      }
    }
    return found.map(([name, value]) => [
      name,
      value instanceof CryptoKey ? `extractable: ${value.extractable}` : value,
    ]);
  });
  return entries.map(([name, value]) => ({ name, bytes: Buffer.from(value) }));
}

/** How many seconds of audio the browser holds, going by the chunks' size. */
export async function storedAudioSeconds(page: Page) {
  const chunks = (await readBrowserStores(page)).filter(({ name }) =>
    name.includes('/audio/'),
  );
  return chunks.reduce((sum, { bytes }) => sum + bytes.length, 0) / 32_000;
}
