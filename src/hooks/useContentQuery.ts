import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ContentService } from '../services/content';
import { useServices } from './useServices';

const CACHE_DURATION_MS = 60_000;

/** Loads bundled Quran content, which never goes stale. `key` must list every input of `load`. */
export function useQuranQuery<Data>(
  key: readonly unknown[],
  load: (content: ContentService) => Promise<Data>,
): UseQueryResult<Data> {
  const { content } = useServices();
  return useQuery({
    queryKey: ['quran', ...key],
    queryFn: () => load(content),
    staleTime: Infinity,
    gcTime: CACHE_DURATION_MS,
  });
}
