/* global BUILD_ID, BUILD_FILES */
// Keeps the web build's own files for use offline. API replies are never cached here.

const CACHE = `web-build-${BUILD_ID}`;
const PAGE = '/index.html';
const PAGE_DEADLINE_MS = 3000;

const isAppPage = (path) => path === '/' || /^\/app(\/|$)/.test(path);

async function storeBuild() {
  const cache = await caches.open(CACHE);
  await cache.addAll(
    BUILD_FILES.map((path) => new Request(path, { cache: 'no-cache' })),
  );
  await self.skipWaiting();
}

async function dropOlderBuilds() {
  const older = (await caches.keys()).filter((name) => name !== CACHE);
  await Promise.all(older.map((name) => caches.delete(name)));
  await self.clients.claim();
}

const stored = (path) =>
  caches.match(path, { cacheName: CACHE, ignoreVary: true });

/** The server's page comes first, so that a new release shows at the next load. */
async function appPage(request) {
  const reply = await Promise.race([
    fetch(request).catch(() => undefined),
    new Promise((resolve) => setTimeout(resolve, PAGE_DEADLINE_MS)),
  ]);
  return reply && reply.status < 500 ? reply : stored(PAGE);
}

self.addEventListener('install', (event) => event.waitUntil(storeBuild()));
self.addEventListener('activate', (event) =>
  event.waitUntil(dropOlderBuilds()),
);
self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== self.location.origin) return;
  if (request.mode === 'navigate' && isAppPage(pathname)) {
    event.respondWith(appPage(request));
  } else if (BUILD_FILES.includes(pathname)) {
    event.respondWith(stored(pathname).then((file) => file ?? fetch(request)));
  }
});
