import { useEffect } from 'react';
import { useOnForeground } from '../hooks/useOnForeground';
import { useServices } from '../hooks/useServices';
import { useSession } from '../hooks/useSession';

/** Skips the backoff delays when the connection returns or the app comes to the foreground. */
export function useReconnect(): void {
  const { network, reconnect } = useServices();
  const { pageLogQueue } = useSession();

  useOnForeground(pageLogQueue.flush);
  useEffect(
    () =>
      network.subscribe(() => {
        if (network.isOnline()) void reconnect();
      }),
    [network, reconnect],
  );
}
