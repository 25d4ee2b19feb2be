import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppError } from '../../features/errors/AppError';
import type { Group } from '../../features/groups/group';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import type { DiscoverPage } from '../../services/discover';
import { useBlockedUsersStore } from '../../store/blockedUsersStore';

const SEARCH_DELAY_MS = 300;

type DiscoverGroups = {
  query: UseInfiniteQueryResult<Group[]>;
  /** The text that `query` searches for, which lags behind the typed text. */
  searchText: string;
};

/** Skips each page that has only groups of blocked creators, so that only the last can be empty. */
async function omitBlockedCreators(
  { groups, loadNextPage }: DiscoverPage,
  blockedUserIds: string[],
): Promise<DiscoverPage> {
  const visibleGroups = groups.filter(group => !blockedUserIds.includes(group.creatorId));
  if (visibleGroups.length > 0 || !loadNextPage) return { groups: visibleGroups, loadNextPage };
  return omitBlockedCreators(await loadNextPage(), blockedUserIds);
}

/** Searches once typing pauses, keeps the previous results meanwhile, and omits blocked creators. */
export function useDiscoverGroups(typedText: string): DiscoverGroups {
  const { discover } = useServices();
  const isOnline = useIsOnline();
  const blockedUserIds = useBlockedUsersStore(state => state.userIds);
  const [searchText, setSearchText] = useState(typedText);

  useEffect(() => {
    const timer = setTimeout(() => setSearchText(typedText.trim()), SEARCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [typedText]);

  const query = useInfiniteQuery({
    queryKey: ['discover', searchText, blockedUserIds, isOnline],
    queryFn: async ({ pageParam: loadNextPage }): Promise<DiscoverPage> => {
      if (!isOnline) throw new AppError('offline');
      const page = await (loadNextPage ? loadNextPage() : discover.searchGroups(searchText));
      return omitBlockedCreators(page, blockedUserIds);
    },
    initialPageParam: null as DiscoverPage['loadNextPage'],
    getNextPageParam: page => page.loadNextPage,
    select: ({ pages }) => pages.flatMap(page => page.groups),
    // An empty placeholder would read as the result of the pending search.
    placeholderData: previous => (previous?.pages[0]?.groups.length ? previous : undefined),
    gcTime: 0,
  });
  return { query, searchText };
}
