import { QueryClient } from '@tanstack/react-query';

/** Queries also read bundled files, so none waits for a connection; the user retries a failure. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnWindowFocus: false,
        // The default reports only fields already read, and a deferred child reads `error` late.
        notifyOnChangeProps: 'all',
      },
      mutations: { networkMode: 'always' },
    },
  });
}
