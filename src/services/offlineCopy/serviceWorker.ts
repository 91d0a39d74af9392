// Bundled apart from the app by scripts/buildWeb.ts, which supplies BUILD.
declare const BUILD: { version: string; files: string[] };

interface WorkerEvent {
  request: Request;
  waitUntil(work: Promise<unknown>): void;
  respondWith(response: Promise<Response>): void;
}

// TypeScript's worker types cannot share a program with the page's.
declare const self: {
  location: Location;
  clients: { claim(): Promise<void> };
  skipWaiting(): Promise<void>;
  addEventListener(type: 'install' | 'activate' | 'fetch', listener: (event: WorkerEvent) => void): void;
};

const CACHE = `route-sales-${BUILD.version}`;
const BUILT_FOLDERS = /^\/(_expo|assets)\//;

/** All or nothing, so a version takes over only once it can run offline. */
async function install(): Promise<void> {
  await (await caches.open(CACHE)).addAll(BUILD.files);
  await self.skipWaiting();
}

/** The version before this one stays, since a page that is open may still need its files. */
async function activate(): Promise<void> {
  const others = (await caches.keys()).filter((name) => name.startsWith('route-sales-') && name !== CACHE);
  await Promise.all(others.slice(0, -1).map((name) => caches.delete(name)));
  await self.clients.claim();
}

async function answer(request: Request, path: string, cacheName?: string): Promise<Response> {
  return (await caches.match(path, { cacheName, ignoreVary: true })) ?? fetch(request);
}

self.addEventListener('install', (event) => event.waitUntil(install()));
self.addEventListener('activate', (event) => event.waitUntil(activate()));
self.addEventListener('fetch', (event) => {
  const { origin, pathname } = new URL(event.request.url);
  if (event.request.method !== 'GET' || origin !== self.location.origin) return;
  // The page never comes from the network first: a newer one would migrate the data beyond the copy kept here.
  if (BUILD.files.includes(pathname)) event.respondWith(answer(event.request, pathname, CACHE));
  else if (BUILT_FOLDERS.test(pathname)) event.respondWith(answer(event.request, pathname));
});

export {};
