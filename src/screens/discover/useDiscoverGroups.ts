import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppError } from '../../features/errors/AppError';
import type { Group } from '../../features/groups/group';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import type { DiscoverPage } from '../../services/discover';
import { useBlockedUsersStore } from '../../store/blockedUsersStore';

const SEARCH_DELAY_MS = 300;

/** Searches once typing pauses, keeps the previous results meanwhile, and omits blocked creators. */
export function useDiscoverGroups(typedText: string): UseInfiniteQueryResult<Group[]> {
  const { discover } = useServices();
  const isOnline = useIsOnline();
  const blockedUserIds = useBlockedUsersStore(state => state.userIds);
  const [searchText, setSearchText] = useState(typedText);

  useEffect(() => {
    const timer = setTimeout(() => setSearchText(typedText.trim()), SEARCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [typedText]);

  return useInfiniteQuery({
    queryKey: ['discover', searchText, isOnline],
    queryFn: ({ pageParam: loadNextPage }): Promise<DiscoverPage> => {
      if (!isOnline) throw new AppError('offline');
      return loadNextPage ? loadNextPage() : discover.searchGroups(searchText);
    },
    initialPageParam: null as DiscoverPage['loadNextPage'],
    getNextPageParam: page => page.loadNextPage,
    select: ({ pages }) =>
      pages.flatMap(page => page.groups).filter(group => !blockedUserIds.includes(group.creatorId)),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
