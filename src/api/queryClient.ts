import { QueryClient } from '@tanstack/react-query';

export const QUERY_CACHE_MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;

/** Caches the online resources of the active session. A call fails at once when offline. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: false,
      gcTime: QUERY_CACHE_MAX_AGE_MS,
    },
    mutations: { networkMode: 'always' },
  },
});
