import type { UseMutationResult } from '@tanstack/react-query';
import type { JoinGroupInput } from '../features/groups/groupRequests';
import { useServerAction } from './useServerAction';
import { useServices } from './useServices';

/** Joins a group, then asks for the permission to show its notifications. */
export function useJoinGroup(
  onJoined: (groupId: string) => void,
  onError?: (error: unknown) => void,
): UseMutationResult<{ groupId: string }, unknown, JoinGroupInput> {
  const { groups, notifications } = useServices();
  return useServerAction(groups.joinGroup, {
    onSuccess: ({ groupId }) => {
      onJoined(groupId);
      void notifications.requestPermission();
    },
    onError,
  });
}
