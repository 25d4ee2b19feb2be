import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ReciterId } from '../features/recitation/reciters';
import type { SurahSizes } from '../features/recitation/surahIndex';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';

/** The sizes of a reciter's files on the host. Waits for a connection. */
export function useSurahSizes(reciterId: ReciterId): UseQueryResult<SurahSizes> {
  const { media } = useServices();
  return useQuery({
    queryKey: ['surahSizes', reciterId],
    queryFn: () => media.loadSizes(reciterId),
    enabled: useIsOnline(),
    staleTime: Infinity,
  });
}
