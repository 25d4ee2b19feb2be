import { useEffect } from 'react';
import { getLinkPath } from '../features/links/appLinks';
import { useServices } from '../hooks/useServices';
import { usePendingLinkStore } from '../store/pendingLinkStore';

/** Stores each opened link and pressed notification until the main navigator can follow it. */
export function useIncomingLinks(): void {
  const { links, notifications, settings } = useServices();
  useEffect(() => {
    function storeLink(url: string | null): void {
      const path = url && getLinkPath(url, settings.inviteBaseUrl);
      if (path) usePendingLinkStore.setState({ path });
    }
    void links.getInitialUrl().then(storeLink);
    void notifications.getInitialUrl().then(storeLink);
    const subscriptions = [links.subscribe(storeLink), notifications.subscribeToPresses(storeLink)];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [links, notifications, settings]);
}
