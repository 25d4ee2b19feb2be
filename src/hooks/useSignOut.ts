import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useErrorToast } from './useErrorToast';
import { useServices } from './useServices';
import { useSession } from './useSession';

const PUSH_TOKEN_TIMEOUT_MS = 2_000;

/** Signs out, also offline, and erases the account's data from this phone. */
export function useSignOut(): UseMutationResult<void, unknown, void> {
  const { auth, profiles, notifications } = useServices();
  const { userId, storage } = useSession();
  return useMutation({
    mutationFn: async () => {
      await Promise.race([
        profiles
          .updateProfile(userId, { pushToken: null })
          .catch(error => console.warn('Clearing pushToken failed.', error)),
        new Promise(resolve => setTimeout(resolve, PUSH_TOKEN_TIMEOUT_MS)),
      ]);
      await auth.signOut();
      await Promise.all([storage.erase(), notifications.dismissAll()]);
    },
    onError: useErrorToast(),
  });
}
