import { notifications } from '@mantine/notifications';
import { QueryClient } from '@tanstack/react-query';
import { SECOND_MS } from '@veilogg/domain/format';
import { hasErrorCode } from './api-error';
import { subscribeToUserId } from './session';

// With the default `networkMode`, a request made offline waits silently instead of failing.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      staleTime: 10 * SECOND_MS,
      refetchOnReconnect: true,
      retry: (failureCount, error) => failureCount === 0 && hasErrorCode(error, 'unreachable'),
    },
    mutations: { networkMode: 'always' },
  },
});

// Neither cached data nor a toast's Retry or Undo may reach the next account.
subscribeToUserId(() => {
  queryClient.clear();
  notifications.clean();
});
