import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ContentService } from '../services/content';
import { useServices } from './useServices';

/**
 * Loads bundled content, which never goes stale. `key` must list every input of `load`. The result
 * is cached only while a mounted component uses it, so memory does not grow with the pages read.
 */
export function useContentQuery<Data>(
  key: readonly unknown[],
  load: (content: ContentService) => Promise<Data>,
  { isEnabled = true } = {},
): UseQueryResult<Data> {
  const { content } = useServices();
  return useQuery({
    queryKey: ['content', ...key],
    queryFn: () => load(content),
    enabled: isEnabled,
    staleTime: Infinity,
    gcTime: 0,
  });
}
