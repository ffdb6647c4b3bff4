import { QueryClient } from '@tanstack/react-query';
import { memoizePerServices } from './memoizePerServices';

const STALE_TIME_MS = 5 * 60_000;

export const getQueryClient = memoizePerServices(
  () =>
    new QueryClient({
      defaultOptions: {
        // Offline, a request must fail so that its screen can say so; the default mode would pause it.
        // Retries are the user's choice, because each attempt can take the full request timeout.
        queries: {
          networkMode: 'always',
          retry: false,
          refetchOnReconnect: true,
          staleTime: STALE_TIME_MS,
        },
        mutations: { networkMode: 'always' },
      },
    }),
);
