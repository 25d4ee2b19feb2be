import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { AlertBlocker } from '../../features/alerts/alertBlockers';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useOnForeground } from '../../hooks/useOnForeground';
import { useServices } from '../../hooks/useServices';

type AlertBlockers = {
  query: UseQueryResult<AlertBlocker[]>;
  /** Opens the system's dialog or settings page for `blocker`. */
  resolveBlocker: (blocker: AlertBlocker) => void;
};

export function useAlertBlockers(): AlertBlockers {
  const { alerts } = useServices();
  const showError = useErrorToast();
  const query = useQuery({
    queryKey: ['alertBlockers'],
    queryFn: alerts.getBlockers,
    staleTime: 0,
  });
  useOnForeground(query.refetch);
  return {
    query,
    resolveBlocker: blocker =>
      void alerts.openBlockerSettings(blocker).then(() => query.refetch(), showError),
  };
}
