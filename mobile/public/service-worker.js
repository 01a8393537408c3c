// Keeps a copy of the app's own page and files. The API lies outside this worker's scope and is never cached.
const CACHE = 'lotwarden-app';
const PAGE = self.registration.scope;
const PAGE_DEADLINE_MS = 3000;

// These names hold a hash of their content, so a copy is never out of date.
const isAppFile = (url) => url.startsWith(`${PAGE}_expo/`) || url.startsWith(`${PAGE}assets/`);

/** The script that the app fetches behind its first screen. Only the first scripts know its name. */
async function laterScripts(cache, files) {
  const texts = await Promise.all(files.map(async (url) => (await cache.match(url, { ignoreVary: true })).text()));
  const paths = texts.flatMap((text) => text.match(/_expo\/static\/js\/web\/later-\w+\.js/g) ?? []);
  return [...new Set(paths)].map((path) => PAGE + path);
}

/** Fetches the page. A new release replaces the copy only once its scripts are in hand. */
async function renewPage() {
  const response = await fetch(PAGE, { cache: 'no-cache' });
  if (!response.ok || response.redirected) throw new Error('The page is not available');
  const cache = await caches.open(CACHE);
  const html = await response.clone().text();
  if (html === (await (await cache.match(PAGE))?.text())) return response;

  const files = [...html.matchAll(/(?:src|href)="([^"]+)"/g)].map(([, path]) => new URL(path, PAGE).href);
  const first = [...new Set(files.filter(isAppFile))];
  await cache.addAll(first);
  const later = await laterScripts(cache, first);
  await cache.addAll(later);
  const current = [...first, ...later];
  await cache.put(PAGE, response.clone());
  const outdated = (await cache.keys()).filter(({ url }) => url.includes('/_expo/') && !current.includes(url));
  await Promise.all(outdated.map((request) => cache.delete(request)));
  return response;
}

async function openPage(event) {
  const renewed = renewPage().catch(() => null);
  event.waitUntil(renewed);
  const copy = await caches.match(PAGE);
  if (!copy) return fetch(event.request);
  const deadline = new Promise((resolve) => setTimeout(resolve, PAGE_DEADLINE_MS));
  return (await Promise.race([renewed, deadline])) ?? copy;
}

async function openFile(url) {
  const cache = await caches.open(CACHE);
  const copy = await cache.match(url, { ignoreVary: true });
  if (copy) return copy;
  const response = await fetch(url);
  if (response.ok && !response.redirected) await cache.put(url, response.clone()).catch(() => {});
  return response;
}

self.addEventListener('install', (event) => event.waitUntil(renewPage().then(() => self.skipWaiting())));

self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('message', (event) => {
  event.waitUntil(Promise.allSettled(event.data.filter(isAppFile).map(openFile)));
});

self.addEventListener('fetch', (event) => {
  const { mode, method, url } = event.request;
  if (method !== 'GET') return;
  if (isAppFile(url)) event.respondWith(openFile(url));
  else if (mode === 'navigate' && url.startsWith(PAGE)) event.respondWith(openPage(event));
});
