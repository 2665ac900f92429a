import { notifyManager, QueryClient } from '@tanstack/react-query';

// The default timer would hold each result back by a frame.
notifyManager.setScheduler(queueMicrotask);

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Reads are local, so they must not pause offline, and they go stale only when written to.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
    },
  });
}
