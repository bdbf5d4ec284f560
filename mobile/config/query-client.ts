import { DAY_MS, isFinalRefusal } from '@tallybay/domain';
import { QueryClient, onlineManager } from '@tanstack/react-query';

export const queryClient = new QueryClient({
  defaultOptions: {
    // The network state is only a hint, so requests are always tried. A mutation is never paused
    // and replayed later.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      gcTime: 7 * DAY_MS,
      retry: (failureCount, error) =>
        failureCount < 1 && onlineManager.isOnline() && !isFinalRefusal(error),
    },
    mutations: { networkMode: 'always' },
  },
});
