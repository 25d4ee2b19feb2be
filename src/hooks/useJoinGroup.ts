import { useNavigation } from '@react-navigation/native';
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
  const navigation = useNavigation();
  return useServerAction(groups.joinGroup, {
    onSuccess: ({ groupId }) => {
      // After the user has left the screen, a replace action would remove the one now on top.
      if (navigation.isFocused()) onJoined(groupId);
      void notifications.requestPermission();
    },
    onError,
  });
}
