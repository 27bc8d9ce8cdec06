/* global self, caches */

// Keeps the app's own files, so that it opens with no connection. It never
// touches a call to the API: those hold patient data.

const CACHE = 'app';
const PAGE = '/index.html';
const WORKLET = '/captureWorklet.js';
const NAMED_BY_CONTENT = /^\/(_expo\/static|assets)\//;

async function fromCache(path) {
  return caches.match(path, { ignoreVary: true });
}

/** A proxy answers 5xx while the server is down. */
async function newest(request, path) {
  const response = await fetch(request).catch(() => Response.error());
  const failed = response.type === 'error' || response.status >= 500;
  return (failed && (await fromCache(path))) || response;
}

/** Stores the files that a page is running, and drops an older build's. */
async function keep(addresses) {
  const files = addresses
    .map((address) => new URL(address).pathname)
    .filter((path) => NAMED_BY_CONTENT.test(path));
  const paths = new Set([PAGE, WORKLET, ...files]);
  const cache = await caches.open(CACHE);
  await cache.addAll([...paths]);
  for (const request of await cache.keys()) {
    const { pathname } = new URL(request.url);
    if (pathname.endsWith('.js') && !paths.has(pathname)) {
      await cache.delete(request);
    }
  }
}

self.addEventListener('install', () => self.skipWaiting());

self.addEventListener('activate', (event) =>
  event.waitUntil(self.clients.claim()),
);

self.addEventListener('message', (event) => event.waitUntil(keep(event.data)));

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { pathname } = new URL(request.url);
  if (request.mode === 'navigate') {
    event.respondWith(newest(request, PAGE));
  } else if (pathname === WORKLET || NAMED_BY_CONTENT.test(pathname)) {
    // The worklet too, so that recording starts at once on the worst link.
    event.respondWith(
      fromCache(pathname).then((kept) => kept ?? fetch(request)),
    );
  }
});
