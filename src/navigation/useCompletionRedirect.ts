import type { NavigationContainerRef, ParamListBase } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useMyGroups } from '../hooks/useGroups';
import { useSession } from '../hooks/useSession';

/** Shows a group's completion as it happens, to its closing holder and to those who are looking at it. */
export function useCompletionRedirect(navigation: NavigationContainerRef<ParamListBase>): void {
  const { userId } = useSession();
  const groups = useMyGroups().data;
  const activeGroupIds = useRef(new Set<string>());

  useEffect(() => {
    if (!groups) return;
    const openParams: { groupId?: string } | undefined = navigation.getCurrentRoute()?.params;
    const completedGroup = groups.find(
      group =>
        group.status === 'completed' &&
        activeGroupIds.current.has(group.id) &&
        (group.closingHolderId === userId || group.id === openParams?.groupId),
    );
    activeGroupIds.current = new Set(
      groups.filter(group => group.status === 'active').map(group => group.id),
    );
    if (completedGroup) navigation.navigate('Completion', { groupId: completedGroup.id });
  }, [groups, navigation, userId]);
}
