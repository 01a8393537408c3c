const BASE = process.env.EXPO_BASE_URL;

/** Lets the web build reopen without a network. Browsers allow this on HTTPS and localhost only. */
export function keepAppOffline() {
  if (!BASE || !navigator.serviceWorker) return;
  navigator.serviceWorker.register(`${BASE}/service-worker.js`).catch(() => {});
  // On a first visit the files were fetched before the worker could see them, so the page names them.
  navigator.serviceWorker.ready.then(({ active }) => {
    const observer = new PerformanceObserver((list) => active.postMessage(list.getEntries().map(({ name }) => name)));
    observer.observe({ type: 'resource', buffered: true });
  });
}
