import { QueryClient } from '@tanstack/react-query';

export const queryClient = new QueryClient({
  defaultOptions: {
    // By default a call waits, unseen, for as long as the device is offline.
    // Failing at once lets the screen say so.
    queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Options for a query that is kept on disk, encrypted, for use offline. */
export const PERSISTED = { meta: { persist: true }, gcTime: Infinity };
