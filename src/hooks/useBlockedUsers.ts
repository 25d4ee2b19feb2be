import { useTranslation } from 'react-i18next';
import {
  addBlockedUser,
  blockedUsersSchema,
  MAX_BLOCKED_USER_COUNT,
  mergeBlockedUsers,
  removeBlockedUser,
  type BlockedUsers,
  type NamedUser,
} from '../features/discover/blockedUsers';
import { useBlockedUsersStore } from '../store/blockedUsersStore';
import { showToast } from '../store/toastStore';
import { usePreferenceSync, type SyncedPreference } from './usePreferenceSync';
import { useServices } from './useServices';

const BLOCKED_USERS_PREFERENCE: SyncedPreference<BlockedUsers> = {
  name: 'blockedUsers',
  store: useBlockedUsersStore,
  schema: blockedUsersSchema,
  merge: mergeBlockedUsers,
};

export function useBlockedUsersSync(): void {
  usePreferenceSync(BLOCKED_USERS_PREFERENCE);
}

export function useBlockedUsers(): BlockedUsers & {
  blockUser: (user: NamedUser) => void;
  unblockUser: (userId: string) => void;
} {
  const { t } = useTranslation('discover');
  const { clock } = useServices();
  const blocked = useBlockedUsersStore();
  return {
    ...blocked,
    blockUser: user => {
      if (blocked.userIds.length >= MAX_BLOCKED_USER_COUNT) showToast(t('blockLimit'), 'error');
      else useBlockedUsersStore.setState(addBlockedUser(blocked, user, clock.now()));
    },
    unblockUser: userId =>
      useBlockedUsersStore.setState(removeBlockedUser(blocked, userId, clock.now())),
  };
}
