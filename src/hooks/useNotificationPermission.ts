import { useQuery } from '@tanstack/react-query';
import { useOnForeground } from './useOnForeground';
import { useServices } from './useServices';

export type NotificationPermission = {
  /** Undefined until the system has answered. */
  isGranted: boolean | undefined;
  /** Asks the user, and opens the system settings if the permission stays denied. */
  enable: () => Promise<void>;
};

export function useNotificationPermission(): NotificationPermission {
  const { notifications, links } = useServices();
  const { data: isGranted, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: notifications.hasPermission,
  });
  useOnForeground(refetch);
  return {
    isGranted,
    enable: async () => {
      if (await notifications.requestPermission()) await refetch();
      else await links.openSystemSettings();
    },
  };
}
