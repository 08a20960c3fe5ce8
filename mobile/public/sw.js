/* global RELEASE -- `{ id, files }`, written above this line by scripts/export.mjs */
const PREFIX = 'app-release-';
const CACHE = PREFIX + RELEASE.id;
const { scope } = self.registration;

self.addEventListener('install', (event) => {
  const requests = RELEASE.files.map((file) => new Request(scope + file, { cache: 'no-cache' }));
  event.waitUntil(
    caches
      .open(CACHE)
      .then((cache) => cache.addAll(requests))
      .then(() => self.skipWaiting()),
  );
});

self.addEventListener('activate', (event) => {
  event.waitUntil(dropOldReleases().then(() => self.clients.claim()));
});

self.addEventListener('fetch', (event) => {
  const { request } = event;
  // The API is outside the scope, so its replies never pass through here.
  if (request.method !== 'GET' || !request.url.startsWith(scope)) return;
  event.respondWith(request.mode === 'navigate' ? page(request) : file(request));
});

/** The release before this one stays, because an open tab may still ask for its lazy screens. */
async function dropOldReleases() {
  const older = (await caches.keys()).filter((name) => name.startsWith(PREFIX) && name !== CACHE);
  await Promise.all(older.slice(0, -1).map((name) => caches.delete(name)));
}

/** Never waits on the network. The browser fetches a new release meanwhile, for the next opening. */
async function page(request) {
  const kept = await caches.match(`${scope}index.html`, { cacheName: CACHE, ignoreVary: true });
  return kept ?? fetch(request);
}

async function file(request) {
  const options = { ignoreVary: true };
  return (
    (await caches.match(request, { ...options, cacheName: CACHE })) ??
    (await caches.match(request, options)) ??
    fetch(request)
  );
}
