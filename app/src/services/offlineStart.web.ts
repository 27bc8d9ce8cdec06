/** Has the service worker keep the app's files, each time one is loaded. */
async function keepFiles(): Promise<void> {
  await navigator.serviceWorker.register('/serviceWorker.js');
  const registration = await navigator.serviceWorker.ready;
  const files = new Set<string>();
  new PerformanceObserver((list) => {
    const before = files.size;
    for (const entry of list.getEntries() as PerformanceResourceTiming[]) {
      if (entry.initiatorType !== 'xmlhttprequest') files.add(entry.name);
    }
    if (files.size > before) registration.active?.postMessage([...files]);
  }).observe({ type: 'resource', buffered: true });
}

export function prepareOfflineStart(): void {
  // A private window may have no service workers. All else still works.
  if (!__DEV__) keepFiles().catch(() => {});
}
