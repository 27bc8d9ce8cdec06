import type { WatchNetwork } from './types';

export const watchNetwork: WatchNetwork = (changed) => {
  const watching = new AbortController();
  const { signal } = watching;
  window.addEventListener('online', () => changed(true), { signal });
  window.addEventListener('offline', () => changed(false), { signal });
  return () => watching.abort();
};
