import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useContext } from 'react';
import { useErrorToast } from './useErrorToast';
import { ProfileContext } from './useProfile';
import { useServices } from './useServices';
import { useSession } from './useSession';

const PUSH_TOKEN_TIMEOUT_MS = 2_000;

/** Signs out, also offline, and erases the account's data from this phone. */
export function useSignOut(): UseMutationResult<void, unknown, void> {
  const { auth, profiles, notifications, push } = useServices();
  const { userId, storage } = useSession();
  const profile = useContext(ProfileContext);

  /** The profile may hold the token of the account's other phone, which stays signed in. */
  async function clearOwnPushToken(): Promise<void> {
    if (profile?.pushToken !== (await push.register())) return;
    await profiles.updateProfile(userId, { pushToken: null });
  }

  return useMutation({
    mutationFn: async () => {
      await Promise.race([
        clearOwnPushToken().catch(error => console.warn('Clearing pushToken failed.', error)),
        new Promise(resolve => setTimeout(resolve, PUSH_TOKEN_TIMEOUT_MS)),
      ]);
      await auth.signOut();
      await Promise.all([storage.erase(), notifications.dismissAll()]);
    },
    onError: useErrorToast(),
  });
}
